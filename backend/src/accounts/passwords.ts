import { hash, verify } from '@node-rs/argon2';

/** Uses argon2id. Keyboards differ in how they encode an accent, so the text is normalized. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
