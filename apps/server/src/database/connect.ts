import { readdir } from 'node:fs/promises';

import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, type Migration } from 'kysely';
import pg from 'pg';

import type { Settings } from '../settings';
import { openEmbedded } from './embedded';
import type { Database, Tables } from './tables';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(MIGRATIONS)) {
    const name = /^(\d{3}-.+)\.ts$/.exec(file)?.[1];
    if (name) migrations[name] = (await import(new URL(file, MIGRATIONS).href)) as Migration;
  }
  return migrations;
}

async function migrate(db: Database): Promise<void> {
  // Subjects number their migrations in blocks, so a new one can sort before one already run.
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new Error(`The database could not be prepared: ${(error as Error).message}`, {
      cause: error,
    });
}

// As a Date, a calendar day would become local midnight and could move.
pg.types.setTypeParser(pg.types.builtins.DATE, day => day);

export interface Connection {
  db: Database;
  close: () => Promise<void>;
}

/** Connects and migrates. See `openEmbedded` for `share`. */
export async function connect(
  { databaseUrl, dataDir }: Settings,
  share: boolean
): Promise<Connection> {
  const embedded = databaseUrl ? null : await openEmbedded(dataDir, share);
  const pool = new pg.Pool({
    connectionTimeoutMillis: 30_000,
    ...(embedded
      ? {
          host: embedded.socketDir,
          port: 5432,
          user: 'postgres',
          database: 'postgres',
          ssl: false,
          max: 1,
          idleTimeoutMillis: 0,
        }
      : { connectionString: databaseUrl ?? undefined }),
  });
  // A lost connection fails its query and is replaced; unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', client => client.on('error', () => undefined));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async (): Promise<void> => {
    await db.destroy();
    await embedded?.close();
  };
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, close };
}
