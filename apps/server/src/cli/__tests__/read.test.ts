import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { createDataDir } from '../../__tests__/harness';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

it(
  'prints a report as a table or as JSON, and fails with the cause',
  { timeout: 240_000 },
  async () => {
    const folder = await createDataDir();
    onTestFinished(() => rm(folder, { recursive: true, force: true }));
    const file = join(folder, 'report.csv');
    const read = (...flags) =>
      promisify(execFile)(process.execPath, ['--import', 'tsx', MAIN, 'read', file, ...flags]);

    await writeFile(file, 'Test,Result,Unit,Range\nFerritin,57,ng/mL,30-400\n');
    expect((await read()).stdout).toMatch(/Ferritin +57 +ng\/mL +30–400/);
    expect(JSON.parse((await read('--json')).stdout).rows).toMatchObject([
      { markerCode: 'FERRITIN', value: 57 },
    ]);

    await writeFile(file, '');
    await expect(read()).rejects.toMatchObject({ code: 1, stderr: 'vena: The file is empty.\n' });
  }
);
