import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { compressPhoto } from './compressPhoto';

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
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
