import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { camera } from '../../device/camera';
import { emitAppState } from './appStateEvents';

const mockPhone = { picture: null, cacheFiles: new Set(), bytesPerPixel: 0, encodedSizes: [] };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      async takePictureAsync({ pictureRef }) {
        if (!pictureRef) mockPhone.cacheFiles.add('full-size.jpg');
        return mockPhone.picture;
      },
    }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.delete = () => mockPhone.cacheFiles.delete(uri);
  },
}));

jest.mock('expo-image-manipulator', () => {
  function manipulate(picture) {
    let scale;
    async function saveAsync() {
      const size = { width: picture.width * scale, height: picture.height * scale };
      const uri = `${mockPhone.encodedSizes.push(size)}.jpg`;
      mockPhone.cacheFiles.add(uri);
      const bytes = Buffer.alloc(size.width * size.height * mockPhone.bytesPerPixel);
      return { uri, base64: bytes.toString('base64') };
    }
    return {
      resize({ width, height }) {
        scale = width ? width / picture.width : height / picture.height;
      },
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

describe('PhotoView', () => {
  function capturePhoto({ width = 4000, height = 3000, bytesPerPixel = 0.1 } = {}) {
    const picture = { width, height, release: jest.fn() };
    Object.assign(mockPhone, { picture, bytesPerPixel, cacheFiles: new Set(), encodedSizes: [] });
    const ref = createRef();
    render(<camera.PhotoView ref={ref} />);
    return ref.current.capturePhoto();
  }

  test('compresses a detailed 12-megapixel picture until it fits 400 KB', async () => {
    const base64 = await capturePhoto({ bytesPerPixel: 0.5 });

    expect(Buffer.from(base64, 'base64').length).toBeLessThanOrEqual(400_000);
  });

  test('asks only Android for a smaller picture', () => {
    render(<camera.PhotoView />);

    const expectedSize = Platform.select({ android: '2048x1536', ios: undefined });
    expect(screen.getByTestId('camera').props.pictureSize).toBe(expectedSize);
  });

  test('limits the height of a portrait picture', async () => {
    await capturePhoto({ width: 3000, height: 4000 });

    expect(mockPhone.encodedSizes).toEqual([{ width: 1200, height: 1600 }]);
  });

  test('does not enlarge a small picture', async () => {
    await capturePhoto({ width: 640, height: 480 });

    expect(mockPhone.encodedSizes).toEqual([{ width: 640, height: 480 }]);
  });

  test('leaves no picture in the cache directory', async () => {
    await capturePhoto({ bytesPerPixel: 0.5 });

    expect([...mockPhone.cacheFiles]).toEqual([]);
  });

  test('releases the full-size picture when compression fails', async () => {
    await expect(capturePhoto({ bytesPerPixel: 2 })).rejects.toThrow('exceeds 400000 bytes');

    expect(mockPhone.picture.release).toHaveBeenCalled();
  });
});

describe.each(['PhotoView', 'BarcodeView'])('%s', (viewName) => {
  test('reports a camera that cannot start', () => {
    const CameraComponent = camera[viewName];
    const onError = jest.fn();
    render(<CameraComponent onError={onError} />);

    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });
});

describe('BarcodeView', () => {
  /** Shows each text to the camera `intervalMs` apart, and returns the texts that were scanned. */
  function showBarcodes(texts, intervalMs) {
    const scannedTexts = [];
    render(<camera.BarcodeView onScan={(text) => scannedTexts.push(text)} />);
    for (const data of texts) {
      fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
      jest.advanceTimersByTime(intervalMs);
    }
    return scannedTexts;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('scans a barcode once while it stays in view', () => {
    expect(showBarcodes(Array(20).fill('IK1'), 500)).toEqual(['IK1']);
  });

  test('scans each of two barcodes in one view once', () => {
    expect(showBarcodes(['IK1', 'IK2', 'IK1', 'IK2'], 100)).toEqual(['IK1', 'IK2']);
  });

  test('scans a barcode again after it was out of view', () => {
    expect(showBarcodes(['IK1', 'IK1'], 2000)).toEqual(['IK1', 'IK1']);
  });
});

describe('usePermission', () => {
  function renderPermission(permission, refreshPermission = jest.fn()) {
    useCameraPermissions.mockReturnValue([permission, jest.fn(), refreshPermission]);
    return renderHook(camera.usePermission).result.current;
  }

  test('is loading until the system answers', () => {
    expect(renderPermission(null).status).toBe('loading');
  });

  test('reports a permission that is denied for good', () => {
    const permission = { status: 'denied', canAskAgain: false };

    expect(renderPermission(permission)).toMatchObject(permission);
  });

  test('is undetermined after a one-time grant has expired', () => {
    expect(renderPermission({ status: 'denied', canAskAgain: true }).status).toBe('undetermined');
  });

  test('is denied after the agent refuses the prompt', async () => {
    useCameraPermissions.mockReturnValue([{ status: 'denied', canAskAgain: true }, jest.fn()]);
    const { result } = renderHook(camera.usePermission);

    await act(result.current.requestPermission);

    expect(result.current.status).toBe('denied');
  });

  test('reads the permission again when the app returns from Settings', () => {
    const refreshPermission = jest.fn();
    renderPermission({ status: 'denied' }, refreshPermission);

    act(() => ['background', 'active'].forEach(emitAppState));

    expect(refreshPermission).toHaveBeenCalledTimes(1);
  });
});
