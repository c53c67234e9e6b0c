import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_BYTES = 400_000;

// Tried in order. The last one fits even when the picture is pure noise.
const COMPRESSION_LEVELS = [
  { maxEdge: 1600, quality: 0.7 },
  { maxEdge: 1280, quality: 0.6 },
  { maxEdge: 1024, quality: 0.5 },
  { maxEdge: 720, quality: 0.4 },
];

async function encodeJpeg(picture, { maxEdge, quality }) {
  const longEdge = picture.width >= picture.height ? 'width' : 'height';
  const context = ImageManipulator.manipulate(picture);
  let image;
  try {
    context.resize({ [longEdge]: Math.min(picture[longEdge], maxEdge) });
    image = await context.renderAsync();
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    // `saveAsync` always writes an unencrypted copy to the cache directory.
    new File(uri).delete();
    return base64;
  } finally {
    image?.release();
    context.release();
  }
}

/**
 * Returns `picture` as the base64 of a JPEG of at most MAX_PHOTO_BYTES.
 *
 * @param {import('expo-camera').PictureRef} picture
 */
export async function compressPhoto(picture) {
  for (const level of COMPRESSION_LEVELS) {
    const base64 = await encodeJpeg(picture, level);
    if ((base64.length * 3) / 4 <= MAX_PHOTO_BYTES) return base64;
  }
  throw new Error(`Photo exceeds ${MAX_PHOTO_BYTES} bytes at the highest compression level`);
}
