import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash is enough to make a stolen table useless. */
export const digest = (text: string) => createHash('sha256').update(text).digest('base64url');

export const sameSecret = (a: string, b: string) => timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

// Argon2id, the library's default, at OWASP's costs.
const COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
export const hashPassword = (password: string) => hash(password.normalize('NFKC'), COSTS);

/** Without a stored hash it does the same work, so the time taken does not tell who has an account. */
export async function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
