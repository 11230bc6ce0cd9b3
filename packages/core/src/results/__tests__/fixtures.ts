import { interpretTest, UNSTATED_CONTEXT } from '..';
import { MARKERS } from '../../markers';

export const WOMAN = { sex: 'female', birthDate: '1981-03-01' };
export const MAN = { sex: 'male', birthDate: '1964-03-01' };

export function printed(markerCode, value, rest = {}) {
  return {
    markerCode,
    value,
    unit: MARKERS[markerCode].siUnit,
    comparator: null,
    refLow: null,
    refHigh: null,
    ...rest,
  };
}

export function testOf(results, { person = WOMAN, context = {}, drawnAt = '2026-12-14' } = {}) {
  const rows = Array.isArray(results)
    ? results
    : Object.entries(results).map(([code, value]) => printed(code, value));
  return interpretTest(
    {
      id: drawnAt,
      drawnAt,
      context: { ...UNSTATED_CONTEXT, ...context },
      results: rows,
      others: [],
    },
    person
  );
}

export function judge(code, value, rest, options) {
  return testOf([printed(code, value, rest)], options).results.find(
    result => result.markerCode === code
  );
}
