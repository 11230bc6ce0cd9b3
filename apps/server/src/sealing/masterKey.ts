import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Database } from '../database';
import type { Settings } from '../settings';
import { createKey, deriveKey, openBytes } from './seal';

export interface Keys {
  /** Wraps each member's data key. */
  wrapping: Buffer;
  accessTokens: Buffer;
  refreshTokens: Buffer;
}

function readKeyFile(dataDir: string, mayCreate: boolean): Buffer {
  const path = join(dataDir, 'master.key');
  if (!existsSync(path)) {
    if (!mayCreate)
      throw new Error(
        `This database has accounts, but their master key is missing. Restore ${path} or set VENA_MASTER_KEY.`
      );
    writeFileSync(path, createKey().toString('base64'), { mode: 0o600, flag: 'wx', flush: true });
  }
  return Buffer.from(readFileSync(path, 'utf8'), 'base64');
}

/** Refuses a key other than the database's own, which would split the members between two keys. */
export async function loadKeys(settings: Settings, db: Database): Promise<Keys> {
  const someone = await db.selectFrom('users').select('wrappedKey').limit(1).executeTakeFirst();
  const master = settings.masterKey ?? readKeyFile(settings.dataDir, !someone);
  const wrapping = deriveKey(master, 'wrapping');
  try {
    if (someone) openBytes(wrapping, someone.wrappedKey);
  } catch {
    throw new Error('The master key is not the one that this database was sealed with.');
  }
  return {
    wrapping,
    accessTokens: deriveKey(master, 'access tokens'),
    refreshTokens: deriveKey(master, 'refresh tokens'),
  };
}
