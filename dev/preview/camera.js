// The permission is the browser's real one. The pictures are drawn, so the preview needs no
// webcam and never stores a real document.
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { drawIdCard, drawKitLabel } from './specimens';

const STATUS_BY_BROWSER_STATE = { prompt: 'undetermined', granted: 'granted', denied: 'denied' };

/** Dispatch `new CustomEvent('preview-barcode', { detail: text })` on `window` to scan `text`. */
const BARCODE_EVENT = 'preview-barcode';

function usePermission() {
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    const controller = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then((permission) => {
      const updateStatus = () => setStatus(STATUS_BY_BROWSER_STATE[permission.state]);
      permission.addEventListener('change', updateStatus, { signal: controller.signal });
      updateStatus();
    });
    return () => controller.abort();
  }, []);

  async function requestPermission() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach((track) => track.stop());
      setStatus('granted');
    } catch (error) {
      setStatus(error.name === 'NotAllowedError' ? 'denied' : 'granted');
    }
  }

  return { status, canAskAgain: status !== 'denied', requestPermission };
}

function Viewfinder({ style, uri, children }) {
  return (
    <View style={[styles.viewfinder, style]}>
      <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

function PhotoView({ ref, style, onReady }) {
  const [uri] = useState(drawIdCard);
  const notifyReady = useEffectEvent(() => onReady?.());

  useImperativeHandle(ref, () => ({ capturePhoto: async () => uri.split(',')[1] }));
  useEffect(() => {
    notifyReady();
  }, []);

  return <Viewfinder style={style} uri={uri} />;
}

function BarcodeView({ style, onScan }) {
  const [uri] = useState(drawKitLabel);
  const handleBarcode = useEffectEvent((event) => onScan(event.detail));

  useEffect(() => {
    const listener = (event) => handleBarcode(event);
    window.addEventListener(BARCODE_EVENT, listener);
    return () => window.removeEventListener(BARCODE_EVENT, listener);
  }, []);

  function promptForBarcode() {
    const text = window.prompt('The preview has no scanner. Type the number on the barcode:');
    if (text) onScan(text);
  }

  return (
    <Viewfinder style={style} uri={uri}>
      <button aria-label="Simulate a scan" onClick={promptForBarcode} style={SCAN_BUTTON_STYLE} />
    </Viewfinder>
  );
}

export const camera = {
  usePermission,
  PhotoView,
  BarcodeView,
  openSettings: async () => window.alert("Allow the camera in the browser's site settings."),
};

const SCAN_BUTTON_STYLE = { position: 'absolute', inset: 0, opacity: 0, cursor: 'pointer' };

const styles = StyleSheet.create({
  viewfinder: { backgroundColor: '#2B3440', overflow: 'hidden' },
});
