import { describe, expect, it } from 'vitest';

import {
  collectSeries,
  describeContext,
  describeStep,
  formatMetric,
  formatMonth,
  nameStatus,
  summariseMarkers,
} from '..';
import { interpretTest, UNSTATED_CONTEXT } from '../../results';

function summarise(markerCode, unit, ...printed) {
  const tests = printed.map((row, index) =>
    interpretTest(
      {
        id: `t${index}`,
        drawnAt: `202${index}-04-09`,
        context: UNSTATED_CONTEXT,
        others: [],
        results: [
          {
            markerCode,
            unit,
            comparator: null,
            refLow: null,
            refHigh: null,
            ...(typeof row === 'number' ? { value: row } : row),
          },
        ],
      },
      { sex: 'female', birthDate: '1988-04-17' }
    )
  );
  return summariseMarkers(collectSeries(tests), 'female').find(
    ({ series }) => series === markerCode
  );
}

describe('describeStep', () => {
  it.each([
    [
      'a real change',
      summarise('LDL', 'mmol/L', 5.2, 3.4),
      'si',
      { direction: 'Down', text: '1.8 since Apr ’20' },
    ],
    [
      'noise',
      summarise('LDL', 'mmol/L', 3.4, 3.7),
      'si',
      { direction: 'Up', text: '0.3, within noise' },
    ],
    [
      'other units',
      summarise('LDL', 'mmol/L', 5.2, 3.4),
      'conventional',
      { direction: 'Down', text: '70 since Apr ’20' },
    ],
    [
      'a scale with an offset',
      summarise('HBA1C', '%', 5.4, 6.6),
      'conventional',
      { direction: 'Up', text: '1.2 since Apr ’20' },
    ],
    [
      'a sign',
      summarise('CRP', 'mg/L', { value: 0.5, comparator: '<' }, 3),
      'si',
      { direction: null, text: 'Was <0.5 in Apr ’20' },
    ],
    [
      'no difference',
      summarise('LDL', 'mmol/L', 3.4, 3.4),
      'si',
      { direction: null, text: 'Same as in Apr ’20' },
    ],
    ['a first result', summarise('LDL', 'mmol/L', 3.4), 'si', null],
  ])('words %s', (_case, summary, units, step) => {
    expect(describeStep(summary, units)).toEqual(step);
  });
});

it('lets no lenient printed range call a dangerous value normal, in the history either', () => {
  const ferritin = summarise('FERRITIN', 'µg/L', { value: 12, refLow: 10, refHigh: 291 }, 8);
  expect(ferritin.recent.map(nameStatus)).toEqual(['Below guideline', 'Low']);
  const potassium = summarise('POTASSIUM', 'mmol/L', { value: 6.8, refLow: 3, refHigh: 7 }, 6.8);
  expect(potassium.recent.map(nameStatus)).toEqual(['Critical', 'Critically high']);
  expect(nameStatus({ flag: null })).toBe('No range');
});

it('says what is only assumed about a draw', () => {
  expect(describeContext(UNSTATED_CONTEXT)).toBe('Fasting (assumed), in the morning (assumed).');
  expect(describeContext({ ...UNSTATED_CONTEXT, fasted: false, morning: true, biotin: true })).toBe(
    'Not fasting, in the morning, taking biotin.'
  );
});

it('formats months and metrics', () => {
  expect([
    formatMonth('2026-12-01'),
    formatMetric('sleepMin', 479.7),
    formatMetric('steps', 8430.4),
  ]).toEqual(['Dec ’26', '8h 0m', '8,430']);
});
