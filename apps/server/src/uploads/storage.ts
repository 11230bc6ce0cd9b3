import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Scope } from '../access';
import { notFound } from '../http';
import type { Sealed } from '../sealing';
import type { Services } from '../services';

export interface Report {
  files: { type: string; bytes: Buffer }[];
  /** Kept, sealed, so that the pages of a locked PDF can be shown. */
  password?: string;
}

interface UploadDetails {
  types: string[];
  password?: string;
  pageCount: number;
}

declare module '../database/tables' {
  interface Tables {
    uploads: {
      id: string;
      userId: string;
      details: Sealed<UploadDetails>;
      fingerprint: string;
      /** Null while a test refers to it. */
      expiresAt: Date | null;
      /** The row outlives its files, so that a test queued offline can still be saved. */
      removed: boolean;
      createdAt: Date;
    };
  }
}

const UNCONFIRMED_MS = 24 * 3_600_000;

function folderOf({ settings }: Services, userId: string, uploadId = ''): string {
  return join(settings.dataDir, 'files', userId, uploadId);
}

/** Also returns the member's earlier uploads of the very same bytes. */
export async function storeReport(
  me: Scope,
  { files, password }: Report,
  pageCount: number
): Promise<{ id: string; twins: string[] }> {
  const id = randomUUID();
  const fingerprint = me.blind(
    files.reduce((hash, file) => hash.update(file.bytes), createHash('sha256')).digest()
  );
  const twins = await me
    .selectFrom('uploads')
    .select('id')
    .where('fingerprint', '=', fingerprint)
    .execute();
  await me
    .insertInto('uploads', {
      id,
      details: me.seal<UploadDetails>({ types: files.map(file => file.type), password, pageCount }),
      fingerprint,
      expiresAt: new Date(me.now.getTime() + UNCONFIRMED_MS),
      removed: false,
      createdAt: me.now,
    })
    .execute();
  const folder = folderOf(me.services, me.id, id);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await Promise.all(
    files.map((file, index) =>
      writeFile(join(folder, String(index)), me.sealBytes(file.bytes), { mode: 0o600, flush: true })
    )
  );
  return { id, twins: twins.map(twin => twin.id) };
}

export async function describeUpload(me: Scope, id: string): Promise<UploadDetails> {
  const row = await me
    .selectFrom('uploads')
    .select('details')
    .where('id', '=', id)
    .where('removed', '=', false)
    .executeTakeFirstOrThrow(notFound);
  return me.open(row.details);
}

export async function loadReport(me: Scope, id: string): Promise<Report> {
  const { types, password } = await describeUpload(me, id);
  const folder = folderOf(me.services, me.id, id);
  const files = types.map(async (type, index) => ({
    type,
    bytes: me.openBytes(await readFile(join(folder, String(index)))),
  }));
  return { files: await Promise.all(files), password };
}

/** Stops an upload from expiring. Returns its id, or null if its files are already gone. */
export async function keepUpload(me: Scope, id: string): Promise<string | null> {
  const row = await me
    .selectFrom('uploads')
    .select(['id', 'removed'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (row.removed) return null;
  await me.updateTable('uploads').set({ expiresAt: null }).where('id', '=', id).execute();
  return row.id;
}

export async function releaseUpload(me: Scope, id: string): Promise<void> {
  await me.updateTable('uploads').set({ expiresAt: me.now }).where('id', '=', id).execute();
  me.afterCommit(() => removeDueFiles(me.services));
}

/** Marks first and forgets last, so that a crash in between leaves work for the next sweep. */
export async function removeDueFiles(services: Services): Promise<void> {
  const { unrestricted: db, clock } = services;
  const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });
  for (const { id, userId } of await db
    .updateTable('uploads')
    .set({ removed: true })
    .where('expiresAt', '<=', clock())
    .returning(['id', 'userId'])
    .execute()) {
    await remove(folderOf(services, userId, id));
    await db.updateTable('uploads').set({ expiresAt: null }).where('id', '=', id).execute();
  }
  for (const { id } of await db
    .selectFrom('deletedUsers')
    .select('id')
    .where('filesRemoved', '=', false)
    .execute()) {
    await remove(folderOf(services, id));
    await db.updateTable('deletedUsers').set({ filesRemoved: true }).where('id', '=', id).execute();
  }
}
