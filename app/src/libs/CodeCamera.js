import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

const QR_ONLY = { barcodeTypes: ['qr'] };

export const hasTorch = true;
export const openCameraSettings = () => Linking.openSettings();

/**
 * Fills its parent with the back camera and calls `onCode(text)` for as long as a QR code is in view.
 * `onTrouble` gets 'denied' or 'missing', and null once the camera works.
 */
export function CodeCamera({ torch, onCode, onTrouble }) {
  const [permission, , readAgain] = useCameraPermissions({ get: false, request: true });
  const granted = permission?.granted;

  useEffect(() => {
    if (granted !== undefined) onTrouble(granted ? null : 'denied');
  }, [granted, onTrouble]);

  // The person may be coming back from Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && readAgain());
    return () => subscription.remove();
  }, [readAgain]);

  if (!granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => onTrouble('missing')}
    />
  );
}
