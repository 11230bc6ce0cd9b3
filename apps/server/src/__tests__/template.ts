import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

/** Creating an embedded database takes seconds and copying one does not, so a run creates one. */
export default async function createTemplate() {
  if (process.env.DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'vena-template-'));
  await (await PGlite.create(folder)).close();
  process.env.VENA_TEST_TEMPLATE = folder;
  return () => rm(folder, { recursive: true, force: true });
}
