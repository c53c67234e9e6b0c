import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { createObservable } from '../../utils/observable';

/** The base64 that `capturePhoto` returns: the first bytes of a JPEG. */
export const PHOTO_BASE64 = '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

/**
 * Returns the camera `service`, and `controls` that play the agent and the system. The mounted
 * views have the test ids `photo-view` and `barcode-view`.
 *
 * @param options.permission The initial status: 'granted', 'undetermined' or 'denied' (for good).
 * @param options.promptAnswer The status after the system's prompt.
 */
export function createCameraStandIn({ permission = 'granted', promptAnswer = 'granted' } = {}) {
  const status = createObservable(permission);
  const capturePhoto = jest.fn(async () => PHOTO_BASE64);
  const openSettings = jest.fn(async () => {});
  const requestPermission = jest.fn(async () => {
    if (status.getValue() === 'undetermined') status.setValue(promptAnswer);
  });

  function usePermission() {
    const currentStatus = useSyncExternalStore(status.subscribe, status.getValue);
    return { status: currentStatus, canAskAgain: currentStatus !== 'denied', requestPermission };
  }

  function PhotoView({ ref, onReady, ...props }) {
    const notifyReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => {
      notifyReady();
    }, []);
    return <View testID="photo-view" {...props} />;
  }

  function BarcodeView(props) {
    return <View testID="barcode-view" {...props} />;
  }

  return {
    service: { usePermission, PhotoView, BarcodeView, openSettings },
    controls: {
      capturePhoto,
      openSettings,
      requestPermission,
      setPermission: (nextStatus) => act(() => status.setValue(nextStatus)),
      async scanBarcode(text) {
        const view = await screen.findByTestId('barcode-view', { includeHiddenElements: true });
        await act(async () => view.props.onScan(text));
      },
      failToStart(testId) {
        const view = screen.getByTestId(testId, { includeHiddenElements: true });
        fireEvent(view, 'error', new Error('Camera is in use'));
      },
    },
  };
}
