import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password) {
  return hash(password);
}

/** Without a `passwordHash` the result is false, after the same work as a real comparison. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
