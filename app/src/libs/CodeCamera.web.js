import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import readerFile from 'zxing-wasm/reader/zxing_reader.wasm';

const BETWEEN_LOOKS_MS = 150;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

// The reader would otherwise fetch this file from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerFile).uri } });

export const hasTorch = false;
export const openCameraSettings = null;

async function readCodes(video, isOn, onCode) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  while (isOn()) {
    const { videoWidth: width, videoHeight: height } = video;
    if (width > 0) {
      Object.assign(canvas, { width, height });
      context.drawImage(video, 0, 0);
      const frame = context.getImageData(0, 0, width, height);
      const [code] = await readBarcodes(frame, { formats: ['QRCode'], maxNumberOfSymbols: 1 });
      if (code && isOn()) onCode(code.text);
    }
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_LOOKS_MS));
  }
}

export function CodeCamera({ onCode, onTrouble }) {
  const video = useRef(null);
  const report = useEffectEvent(onCode);

  useEffect(() => {
    let [isOn, stream] = [true, undefined];
    const release = () => stream?.getTracks().forEach((track) => track.stop());
    async function run() {
      // Over plain HTTP a browser offers no mediaDevices at all.
      stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: 1280 },
      });
      if (!isOn) return;
      video.current.srcObject = stream;
      onTrouble(null);
      await readCodes(
        video.current,
        () => isOn,
        (text) => report(text),
      );
    }
    run()
      .catch((error) => isOn && onTrouble(error.name === 'NotAllowedError' ? 'denied' : 'missing'))
      .finally(release);
    return () => {
      isOn = false;
      release();
    };
  }, [onTrouble]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={FILL} />;
}
