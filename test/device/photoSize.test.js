// Runs the app's compression levels through a real JPEG encoder: the server's sharp.
import { createHash } from 'node:crypto';
import { compressPhoto } from '../../device/camera/compressPhoto';

const sharp = require('../../server/node_modules/sharp');

const MAX_PHOTO_BYTES = 400_000;
const PICTURE_SIZE = { width: 4000, height: 3000 };

jest.mock('expo-file-system', () => ({
  File: function File() {
    this.delete = () => {};
  },
}));

jest.mock('expo-image-manipulator', () => {
  function manipulate(picture) {
    const image = picture.openImage();
    async function saveAsync({ compress }) {
      // Without optimized Huffman tables, which a phone's encoder may not build.
      const bytes = await image.jpeg({ quality: compress * 100, optimiseCoding: false }).toBuffer();
      return { base64: bytes.toString('base64') };
    }
    return {
      // The worst case: this kernel averages no noise away.
      resize: (size) => image.resize({ ...size, kernel: 'nearest' }),
      renderAsync: async () => ({ saveAsync, release() {} }),
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

/** @param {number} amplitude The share of the full range that the seeded noise spans. */
function createNoisyPicture(amplitude) {
  const raw = { ...PICTURE_SIZE, channels: 3 };
  const outputLength = raw.width * raw.height * raw.channels;
  const pixels = createHash('shake128', { outputLength }).update('seed').digest();
  return { ...PICTURE_SIZE, openImage: () => sharp(pixels, { raw }).linear(amplitude, 0) };
}

test.each([0.1, 1])(
  'a 12-megapixel photo with noise of amplitude %d fits 400 KB',
  async (amplitude) => {
    const base64 = await compressPhoto(createNoisyPicture(amplitude));

    expect(Buffer.byteLength(base64, 'base64')).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  },
);
