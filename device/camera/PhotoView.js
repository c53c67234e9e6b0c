import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { compressPhoto } from './compressPhoto';

// Android otherwise decodes the sensor's largest picture, 48 MB at 12 megapixels, and then a rotated
// copy. It falls back to the nearest supported size. iOS accepts only its own presets.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

/**
 * The back camera's live picture. It runs while mounted and takes no children. After `onReady`,
 * `ref.current.capturePhoto()` resolves to the base64 of a JPEG of at most 400 KB.
 */
export function PhotoView({ ref, style, onReady, onError, isTorchOn = false }) {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // `pictureRef` keeps the full-size picture in memory instead of writing it to the cache.
      const picture = await cameraRef.current.takePictureAsync({ pictureRef: true });
      try {
        return await compressPhoto(picture);
      } finally {
        picture.release();
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
