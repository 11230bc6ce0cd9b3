import { sql } from 'kysely';
import { PDFDocument, StandardFonts } from 'pdf-lib';

export const result = (markerCode, value, unit, more = {}) => ({
  markerCode,
  value,
  unit,
  ...more,
});

export function ldlTest(value, drawnAt = '2026-06-01') {
  return { drawnAt, results: [result('LDL', value, 'mmol/L', { refLow: 0, refHigh: 3 })] };
}

/** A one-page report with a text layer. `heading` lines come before the table. */
export async function makeReport(...heading) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const page = document.addPage();
  const lines = [
    ...['Collected: 2026-06-01', ...heading].map(line => [line]),
    ['Test', 'Result', 'Unit', 'Reference range'],
    ['LDL cholesterol', '4.2', 'mmol/L', '0 - 3.0'],
    ['Triglycerides', '1.1', 'mmol/L', '0 - 1.7'],
  ];
  lines.forEach((cells, row) =>
    cells.forEach((text, column) =>
      page.drawText(text, { x: 50 + column * 130, y: 760 - row * 22, size: 11, font })
    )
  );
  return Buffer.from(await document.save());
}

export function asForm(bytes, type = 'application/pdf') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), 'report');
  return form;
}

export async function query(server, text) {
  return (await sql.raw(text).execute(server.services.unrestricted.withoutPlugins())).rows;
}

/** Every row of every table, from the database's own catalogue; or only one member's rows. */
export async function dumpTables(server, userId) {
  const tables = await query(
    server,
    `select distinct table_name as name from information_schema.columns where table_schema = 'public' ${userId ? `and column_name = 'user_id'` : ''} order by 1`
  );
  const dump = {};
  for (const { name } of tables)
    dump[name] = await query(
      server,
      `select * from "${name}" t ${userId ? `where user_id = '${userId}'` : ''} order by t::text`
    );
  return dump;
}
