import { createHash, randomInt } from 'node:crypto';

/** Crockford's base 32, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function makeCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function fingerprintOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
