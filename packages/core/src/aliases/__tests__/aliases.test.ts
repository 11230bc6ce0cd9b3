import { expect, test } from 'vitest';

import { foldName, getLexicon, searchMarkers } from '..';
import { MARKER_CODES, MARKERS } from '../../markers';
import { MARKER_NAMES } from '../names';

test('no alias is shadowed by another word', () => {
  const shadowed = Object.entries(MARKER_NAMES).flatMap(([code, names]) =>
    names.split('|').filter(name => getLexicon().get(foldName(name)) !== code)
  );
  expect(shadowed).toEqual([]);
});

test('every marker is found first by its own name', () => {
  expect(MARKER_CODES.filter(code => searchMarkers(MARKERS[code].name)[0] !== code)).toEqual([]);
});

test.each([
  ['ferr', 'FERRITIN'],
  ['GPT', 'ALT'],
  ['Harnsäure', 'URIC_ACID'],
  ['t4 libre', 'FT4'],
  ['blood sugar', 'GLUCOSE'],
  ['b12', 'VIT_B12'],
  ['plaquetas', 'PLT'],
])('%s finds %s', (text, code) => {
  expect(searchMarkers(text).slice(0, 2)).toContain(code);
});

test('no text lists every marker, and nonsense none', () => {
  expect(searchMarkers(' ')).toEqual(MARKER_CODES);
  expect(searchMarkers('qqq')).toEqual([]);
  expect(searchMarkers('???')).toEqual([]);
});
