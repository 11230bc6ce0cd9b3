import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CORE = join(createRequire(import.meta.url).resolve('@vena/core/body'), '../..');
const FOLDERS = [
  ...['body', 'knowledge', 'markers', 'results', 'units'].map(name => join(CORE, name)),
  fileURLToPath(new URL('.', import.meta.url)),
];

function hashSources(): string {
  const hash = createHash('sha256');
  for (const folder of FOLDERS) {
    for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
      if (file.endsWith('.ts')) hash.update(readFileSync(join(folder, file)));
    }
  }
  return hash.digest('hex');
}

/** Names the code that views are made by. A corrected range thus retires every stored flag by itself. */
export const EDITION = hashSources();
