import { CameraView } from 'expo-camera';
import { useRef } from 'react';

const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'code93', 'ean13', 'itf14', 'qr', 'datamatrix'],
};
const RESCAN_INTERVAL_MS = 2000;

/**
 * A barcode scanner. It runs while mounted and takes no children. The camera reports a barcode in
 * every frame; `onScan(text)` repeats only after that barcode was out of view for two seconds.
 */
export function BarcodeView({ style, onScan, onError, isTorchOn = false }) {
  const lastSeenAtByText = useRef(new Map());

  function handleBarcode({ data: text }) {
    const lastSeenAt = lastSeenAtByText.current.get(text) ?? -Infinity;
    lastSeenAtByText.current.set(text, Date.now());
    if (text && Date.now() - lastSeenAt >= RESCAN_INTERVAL_MS) onScan(text);
  }

  return (
    <CameraView
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
