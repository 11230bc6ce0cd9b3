import { expect, it } from 'vitest';

import { CATALOGUE_RANGES, isPlausible, MARKER_CODES, MARKERS, mayBeZero, PANEL_CODES } from '..';

it('holds 86 markers, 60 of them in the panel', () => {
  expect([MARKER_CODES.length, PANEL_CODES.length]).toEqual([86, 60]);
});

it('allows zero only where healthy reports print it', () => {
  expect(MARKER_CODES.filter(mayBeZero).sort()).toEqual([
    'BASO_ABS',
    'BASO_PCT',
    'BILI_DIRECT',
    'EOS_ABS',
    'EOS_PCT',
    'ESR',
  ]);
});

it.each(MARKER_CODES)('gives %s a range, and a plausible span that holds its limits', code => {
  const { criticalLow, criticalHigh } = MARKERS[code];
  const limits = [
    criticalLow,
    criticalHigh,
    ...CATALOGUE_RANGES[code].flatMap(range => range.ref),
  ].filter(Boolean);
  expect(limits.length).toBeGreaterThan(0);
  expect(limits.filter(limit => !isPlausible(code, limit))).toEqual([]);
});
