import { createHash, randomInt } from 'node:crypto';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** For a secret that is too long to guess. A short one needs `hashPassword`. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
