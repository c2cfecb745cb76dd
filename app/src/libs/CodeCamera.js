import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

const QR_ONLY = { barcodeTypes: ['qr'] };
// iOS reports this as an error, after it has started the camera again by itself.
const RECOVERED = 'Camera session was reset';

export const hasTorch = true;
export const openCameraSettings = () => Linking.openSettings();

/**
 * Fills its parent with the back camera and calls `onCode(text)` for as long as a QR code is in view.
 * `onTrouble` gets 'denied' or 'missing', and null once the camera works.
 */
export function CodeCamera({ torch, onCode, onTrouble }) {
  const [permission, , readAgain] = useCameraPermissions({ get: false, request: true });
  const granted = permission?.granted;
  const failed = useRef(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (granted !== undefined) onTrouble(granted ? null : 'denied');
  }, [granted, attempt, onTrouble]);

  // The person may be coming back from Settings, or from another app that held the camera.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      readAgain();
      if (failed.current) setAttempt((count) => count + 1);
      failed.current = false;
    });
    return () => subscription.remove();
  }, [readAgain]);

  function reportFailure({ message }) {
    if (message === RECOVERED) return;
    failed.current = true;
    onTrouble('missing');
  }

  if (!granted) return null;
  return (
    <CameraView
      key={attempt}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={reportFailure}
    />
  );
}
