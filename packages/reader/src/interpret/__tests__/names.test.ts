import { expect, test } from 'vitest';

import { MARKER_CODES, MARKERS } from '@vena/core/markers';

import { NAMES } from './names.data';
import { read } from './typeset';
import { identify } from '../meaning/names';

function findCode(name) {
  const asides = [...name.matchAll(/ \((.{2,}?)\)/g)].map(match => match[1]);
  const identity = identify({ main: name.replace(/ \(.{2,}?\)/g, ''), asides });
  return identity && !identity.strangers && identity.slips < 2 ? identity.code : 'none';
}

test.each(Object.entries(NAMES))('names of %s', (code, names) => {
  expect(names.split('|').filter(name => findCode(name) !== code)).toEqual([]);
});

test.each(MARKER_CODES)('%s is read under both of its own names, in both units', code => {
  const { name, fullName, siUnit, conventionalUnit, plausible } = MARKERS[code];
  for (const [printed, unit] of [
    [name, siUnit],
    [fullName, conventionalUnit],
  ]) {
    expect(
      read(`${printed}    ${plausible[1] / 4}    ${unit}`).rows.map(row => row.markerCode),
      printed
    ).toEqual([code]);
  }
});
