import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Scope } from '../access';
import { loadTests } from '../tests';
import { loadReport } from '../uploads';
import { writeCsv } from './csv';
import { writeFhir } from './fhir';
import { writePage } from './page';
import { collectRows } from './rows';

type Entry = [name: string, content: string | Uint8Array];

const LOINC_NOTICE =
  'results.fhir.json contains content from LOINC (https://loinc.org), copyright Regenstrief Institute, Inc. and the LOINC Committee, available at no cost under https://loinc.org/license.';

const toJson = (value: unknown): string => JSON.stringify(value, null, 2);

/** Everything but the original files is gathered first, so that a fault is an error and not a cut-off download. */
export async function listEntries(me: Scope): Promise<AsyncIterable<Entry>> {
  const tests = await loadTests(me);
  const uploads = await me
    .selectFrom('uploads')
    .select('id')
    .where('removed', '=', false)
    .execute();
  const texts: Entry[] = [
    ['record.html', (await writePage(me, tests)).markup],
    ['data.json', toJson({ exportedAt: me.now, tables: await collectRows(me) })],
    ['results.fhir.json', toJson(writeFhir(me, tests))],
    ['NOTICE.txt', LOINC_NOTICE],
    ...tests.map((test): Entry => [`results/${test.drawnAt}-${test.id}.csv`, writeCsv(test)]),
  ];
  return (async function* () {
    yield* texts;
    for (const { id } of uploads) {
      for (const [index, { type, bytes }] of (await loadReport(me, id)).files.entries()) {
        yield [`reports/${id}-${index + 1}.${/\/(\w+)/.exec(type)?.[1] ?? 'bin'}`, bytes];
      }
    }
  })();
}

/** Holds one report in memory at a time. */
export async function* zipEntries(entries: AsyncIterable<Entry>): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const [name, content] of entries) {
    const file = typeof content === 'string' ? new ZipDeflate(name) : new ZipPassThrough(name);
    zip.add(file);
    file.push(typeof content === 'string' ? Buffer.from(content) : content, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}
