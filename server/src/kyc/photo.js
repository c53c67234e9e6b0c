import sharp from 'sharp';
import { ApiError } from '../errors.js';

export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;
export const PHOTO_MAX_PIXELS = 16_000_000;
const JPEG_QUALITY = 85;

// Only the JPEG and PNG decoders of libvips may parse an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// The cache would keep decoded ID photos in memory.
sharp.cache(false);

/** Returns an upright JPEG without metadata. Decoding it in full detects a truncated upload. */
export async function reencodePhoto(photoBase64) {
  const photo = Buffer.from(photoBase64, 'base64');
  if (photo.length > PHOTO_MAX_BYTES) throw new ApiError('payload_too_large');
  try {
    return await sharp(photo, { limitInputPixels: PHOTO_MAX_PIXELS })
      .autoOrient()
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError('photo_invalid');
  }
}
