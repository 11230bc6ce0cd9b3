import { del, get, set, update } from 'idb-keyval';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const KEY_NAME = 'vena.cacheKey';
let key: Promise<CryptoKey> | undefined;

async function findOrCreateKey(): Promise<CryptoKey> {
  let chosen = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  // In one transaction, so that two tabs opening at once agree on a key.
  await update<CryptoKey>(KEY_NAME, kept => (chosen = kept ?? chosen));
  return chosen;
}

/** Keeps text in the browser under AES-256-GCM, with a key that no script can export. */
export async function writeSealed(name: string, text: string): Promise<void> {
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const data = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    await (key ??= findOrCreateKey()),
    new TextEncoder().encode(text)
  );
  await set(name, { iv, data } satisfies Sealed);
}

export async function readSealed(name: string): Promise<string | null> {
  const sealed = await get<Sealed>(name);
  if (!sealed) return null;
  const plain = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv: sealed.iv },
    await (key ??= findOrCreateKey()),
    sealed.data
  );
  return new TextDecoder().decode(plain);
}

export function removeSealed(name: string): Promise<void> {
  return del(name);
}
