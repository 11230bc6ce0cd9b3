import { mkdir } from 'node:fs/promises';

import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';

import { createReader, type Reader } from '@vena/reader';

import type { Listeners } from './access';
import { connect, type Database } from './database';
import type { Route } from './http';
import { createLog } from './log';
import { loadKeys, type Keys } from './sealing';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What one folder of the server contributes. Listed in subjects.ts. */
export interface Subject {
  routes?: Route[];
  /** Each runs inside the transaction that caused it. */
  on?: Listeners;
  /** Runs once before the server listens: for seeding, sockets and `onClose` hooks. */
  setUp?: (app: FastifyInstance, services: Services) => void | Promise<void>;
  /** Runs at the start and every ten minutes. */
  sweep?: (services: Services) => Promise<void>;
}

export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  keys: Keys;
  reader: Reader;
  /** Every member's rows, outside any transaction. Inside a scope use its own `unrestricted`. */
  unrestricted: Database;
  subjects: Subject[];
  close: () => Promise<void>;
}

export interface ServiceOptions {
  clock?: Clock;
  logTo?: DestinationStream;
  /** Reach the embedded database through a running server, if there is one. */
  share?: boolean;
}

export async function openServices(
  settings: Settings,
  subjects: Subject[],
  { clock = () => new Date(), logTo, share = false }: ServiceOptions
): Promise<Services> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const { db, close } = await connect(settings, share);
  try {
    const keys = await loadKeys(settings, db);
    const reader = createReader();
    return {
      reader,
      settings,
      clock,
      log: createLog(settings.logLevel, logTo),
      keys,
      unrestricted: db,
      subjects,
      async close() {
        await reader.close();
        await close();
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
