import { expect, it } from 'vitest';

import { loadTable } from '../table';

const readCells = text => loadTable(Buffer.from(text)).words.map(word => word.text);

it.each([
  ['commas', 'Test,Value,Unit\n"Iron, serum","18,5",µmol/L\n'],
  [
    'semicolons, a byte-order mark and CRLF',
    '\uFEFFTest;Value;Unit\r\nIron, serum;18,5;µmol/L\r\n',
  ],
  ['tabs and empty rows', 'Test\tValue\tUnit\n\t\t\n\nIron, serum\t18,5\tµmol/L'],
  ["Excel's hint and guarded text", 'sep=;\nTest; Value; Unit\nIron, serum;="18,5";µmol/L\n'],
])('reads a table saved with %s', (_name, text) => {
  expect(readCells(text)).toEqual(['Test', 'Value', 'Unit', 'Iron, serum', '18,5', 'µmol/L']);
});

it('keeps a cell in its column after an empty one', () => {
  const { words } = loadTable(Buffer.from('Test,Value,Range\nIron,,11-28\n'));
  expect(words.at(-1).left).toBe(words[2].left);
});

it('names the cause for another encoding, an open quote and an oversized table', () => {
  expect(() => loadTable(Buffer.from('Iron,18,µmol/L', 'latin1'))).toThrow('CSV UTF-8');
  expect(() => readCells('Test,Value\n"Iron,18\n')).toThrow('never closed');
  expect(() => readCells('1,2\n'.repeat(20_000))).toThrow('far more text');
});

it('moves a last column of names to the front', () => {
  expect(readCells('Unit,Result,Test\ng/L,45,Albumin\n%,42,Haematocrit\n').slice(3)).toEqual([
    'Albumin',
    'g/L',
    '45',
    'Haematocrit',
    '%',
    '42',
  ]);
});
