import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function createLeadBody(overrides) {
  return { id: randomUUID(), fullName: 'Ananya Rao', mobile: '9000012345', ...overrides };
}

export function createFollowUpBody(targetType, target, overrides) {
  const values = { dueAt: '2027-03-02T04:30:00.000Z', note: 'Collect the form' };
  return { id: randomUUID(), targetType, targetId: target.id, ...values, ...overrides };
}

/** Returns the body that marks a follow-up at version 1 done and adds the next one. */
export function createCompletionBody(overrides) {
  const next = { id: randomUUID(), dueAt: '2027-03-09T04:30:00.000Z', note: 'Visit the shop' };
  return { version: 1, done: true, outcome: 'Asked for a week', next, ...overrides };
}

/** Returns a sharp pipeline of a plain image, to be finished with a format and `toBuffer()`. */
export function createImage(width = 320, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: '#3a6ea5' } });
}

export async function createPhotoBase64() {
  return (await createImage().jpeg().toBuffer()).toString('base64');
}
