import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function createLeadBody(overrides) {
  return { id: randomUUID(), fullName: 'Ananya Rao', mobile: '9000012345', ...overrides };
}

/** Returns a sharp pipeline of a plain image, to be finished with a format and `toBuffer()`. */
export function createImage(width = 320, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: '#3a6ea5' } });
}

export async function createPhotoBase64() {
  return (await createImage().jpeg().toBuffer()).toString('base64');
}
