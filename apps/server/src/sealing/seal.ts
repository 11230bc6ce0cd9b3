import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

declare const content: unique symbol;

/** A `bytea` column that holds `Value` as sealed JSON. */
export type Sealed<Value> = Buffer & { readonly [content]: Value };

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function createKey(): Buffer {
  return randomBytes(32);
}

/** A separate key for each purpose, so that no key serves two algorithms. */
export function deriveKey(key: Buffer, purpose: string): Buffer {
  return createHmac('sha256', key).update(purpose).digest();
}

/** The layout is nonce, ciphertext, tag. */
export function sealBytes(key: Buffer, plain: Uint8Array): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce);
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

/** Throws if the key is another one or a byte has changed. */
export function openBytes(key: Buffer, sealed: Buffer): Buffer {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

export function sealValue<Value>(key: Buffer, value: Value): Sealed<Value> {
  return sealBytes(key, Buffer.from(JSON.stringify(value))) as Sealed<Value>;
}

export function openValue<Value>(key: Buffer, sealed: Sealed<Value>): Value {
  return JSON.parse(openBytes(key, sealed).toString()) as Value;
}
