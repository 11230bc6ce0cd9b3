import { expect, it } from 'vitest';

import { readCycleExport } from '..';

async function read(text, pieceSize = 7) {
  const bytes = Buffer.from(text);
  let at = 0;
  const days = await readCycleExport(
    async () => (at < bytes.length ? bytes.subarray(at, (at += pieceSize)) : undefined),
    '2026-07-03'
  );
  return days.map(({ date, flow, symptoms }) => [date.slice(5), flow, ...symptoms].join(' '));
}

it('reads drip, also as a spreadsheet saves it', async () => {
  const csv =
    'date,bleeding.value,bleeding.exclude,pain.cramps,note.value\n2026-07-01,3,false,true,"two\nlines"\n2026-07-02,1,true,,\n2026-06-20,,,,\n2026-06-30,0,,,\n';
  expect(await read(csv)).toEqual(['06-30 spotting', '07-01 heavy cramps', '07-02 spotting']);
  expect(
    await read(
      `\uFEFFMy export\r\n${csv.toUpperCase().replaceAll(',', ';').replaceAll('\n', '\r\n')};;;;\r\n`
    )
  ).toEqual(await read(csv));
});

it('reads Clue', async () => {
  const measurements = [
    { type: 'period', date: '2026-07-01', value: { option: 'very_heavy' } },
    {
      type: 'pain',
      date: '2026-07-01',
      value: [{ option: 'period_cramps' }, { option: 'lower_back' }],
    },
    { type: 'spotting', date: '2026-06-15', value: [{ option: 'red' }] },
    { type: 'weight', date: 'whenever' },
  ];
  expect(await read(JSON.stringify(measurements))).toEqual([
    '06-15 spotting',
    '07-01 heavy cramps backache',
  ]);
});

it('reads Flo, without its predictions', async () => {
  const cycles = [
    ['2026-07-02', '2026-07-06'],
    ['2026-06-01 00:00:00.0', '2026-06-02 00:00:00.0'],
  ].map(([start, end]) => ({ period_start_date: start, period_end_date: end }));
  expect(await read(JSON.stringify({ operationalData: { cycles } }))).toEqual([
    '06-01 medium',
    '06-02 medium',
    '07-02 medium',
    '07-03 medium',
  ]);
});

it.each([1, 50, 10_000])('reads Apple Health in pieces of %d bytes', async size => {
  const record = (type, value, start, end) =>
    `<Record type="HKCategoryTypeIdentifier${type}" sourceName="Anna's >phone" startDate="2026-${start} 00:00:00 +0100" endDate="2026-${end} 00:00:00 +0100" value="HKCategoryValue${value}"/>`;
  const records = [
    record('MenstrualFlow', 'VaginalBleedingLight', '07-01', '07-02'),
    record('SleepAnalysis', 'InBed', '06-01', '06-01'),
    record('MenstrualFlow', 'MenstrualFlowHeavy', '07-02', '07-02'),
    record('MenstrualFlow', 'MenstrualFlowNone', '07-03', '07-03'),
  ];
  expect(
    await read(`<?xml version="1.0"?>\n<HealthData>${records.join('\n')}</HealthData>`, size)
  ).toEqual(['07-01 light', '07-02 heavy']);
});

it.each([
  ['name,value\nLDL,3', /not an export/],
  ['PK\u0003\u0004\u0000', /unzipped/],
  ['[{"type":"period"', /cut short/],
  ['date,bleeding.value\n01/02/2026,1', /"01\/02\/2026" does not say whether day or month/],
  ['<html></html>', /no period days/],
])('names the fault in %j', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});
