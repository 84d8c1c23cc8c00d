import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from '..';

export function QrCamera({ onText, onUnavailable }: QrCameraProps) {
  const [permission] = useCameraPermissions({ request: true });
  const isRefused = permission?.granted === false;

  useEffect(() => {
    if (isRefused) onUnavailable();
  }, [isRefused, onUnavailable]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // Android tidies `data`, such as by dropping a URL's scheme; `raw` is the exact text.
      onBarcodeScanned={({ raw, data }) => onText(raw ?? data)}
      onMountError={onUnavailable}
    />
  );
}
