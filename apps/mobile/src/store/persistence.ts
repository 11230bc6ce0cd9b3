import { createTransform, type Storage } from 'redux-persist';

import { readSealed, removeSealed, writeSealed } from '@/services/device/vault';

import type { CacheEntries } from './slices/cache';

/**
 * Android's store fails, at the next launch, on an entry of about 2 MB. This many characters stay
 * under that after redux-persist's second layer of quoting and base64.
 */
export const MAX_ENTRY_LENGTH = 1_000_000;

export interface SealedStorage extends Storage {
  /** Resolves once every write so far has ended. */
  settled: () => Promise<unknown>;
}

/** `mayKeep` is asked at each write; what may not be kept is removed. */
export function createSealedStorage(mayKeep: (name: string) => boolean): SealedStorage {
  // Sealing is asynchronous, so without a chain an older state could land last.
  let writes: Promise<unknown> = Promise.resolve();
  const inTurn = (write: () => Promise<void>) => (writes = writes.then(write, write));
  return {
    getItem: readSealed,
    setItem: (name, text: string) => {
      const keep = mayKeep(name);
      return inTurn(() => (keep ? writeSealed(name, text) : removeSealed(name)));
    },
    removeItem: name => inTurn(() => removeSealed(name)),
    settled: () => writes.catch(() => undefined),
  };
}

/** Short paths, the dashboards, are kept before long ones, and then the newest. */
export function keepWhatFits(entries: CacheEntries): CacheEntries {
  const depth = (path: string) => path.split(/[/?]/).length;
  let room = MAX_ENTRY_LENGTH;
  const kept = Object.entries(entries)
    .sort(
      ([pathA, a], [pathB, b]) =>
        depth(pathA) - depth(pathB) || (b?.fetchedAt ?? 0) - (a?.fetchedAt ?? 0)
    )
    .filter(pair => {
      const { length } = JSON.stringify(pair);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return Object.fromEntries(kept);
}

export const cacheCap = createTransform<CacheEntries, CacheEntries>(keepWhatFits, null, {
  whitelist: ['entries'],
});
