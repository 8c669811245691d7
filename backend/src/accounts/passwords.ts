import { hash, verify } from '@node-rs/argon2';

/** Uses argon2id. Keyboards differ in how they encode an accent, so the text is normalized. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without `passwordHash`, so the response time does not reveal which e-mails exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
