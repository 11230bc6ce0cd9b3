import fc from 'fast-check';
import { expect, it } from 'vitest';

import { MARKER_TEXTS } from '@vena/core/content';
import { formatDay } from '@vena/core/dates';
import { MARKERS } from '@vena/core/markers';
import { displayConversion, fromSi } from '@vena/core/units';

import { answer } from '..';
import { chat, memberWith } from './fixtures';

const RUNS = { seed: 5, numRuns: 400 };
const SPANS = {
  LDL: [1, 7],
  HDL: [0.6, 2.6],
  FERRITIN: [4, 400],
  VIT_D: [12, 160],
  HGB: [90, 180],
  HBA1C: [25, 70],
  CRP: [0.2, 20],
  TSH: [0.1, 12],
};
const CODES = Object.keys(SPANS);

const result = ([low, high]) =>
  fc.record({
    value: fc
      .integer({ min: low * 100, max: high * 100 })
      .map(hundredths => Number((hundredths / 100).toPrecision(3))),
    comparator: fc.constantFrom(null, null, null, null, null, '<', '>'),
  });
const results = fc.record(Object.fromEntries(CODES.map(code => [code, result(SPANS[code])])), {
  requiredKeys: [],
  noNullPrototype: true,
});
const reading = (min, max) => fc.option(fc.integer({ min, max }));
const members = fc
  .record({
    tests: fc
      .uniqueArray(fc.tuple(fc.integer({ min: 0, max: 1500 }), results), {
        maxLength: 5,
        selector: ([age]) => age,
      })
      .map(tests => tests.sort((a, b) => b[0] - a[0])),
    days: fc.array(
      fc.tuple(reading(200, 600), reading(15, 120), reading(40, 95), reading(0, 30_000)),
      { maxLength: 20, size: 'max' }
    ),
    profile: fc.record({
      sex: fc.constantFrom('female', 'male', null),
      units: fc.constantFrom('si', 'conventional'),
    }),
  })
  .map(memberWith);

/** A figure is right if it is a candidate rounded to the digits shown. */
function findUntraced(text, candidates) {
  return (
    text.replaceAll(/(?<=\d),(?=\d{3})/g, '').match(/(?<![A-Za-z\d.])\d+(?:\.\d+)?/g) ?? []
  ).filter(figure => {
    const half = 0.5001 * 10 ** -(figure.split('.')[1]?.length ?? 0);
    return !candidates.some(candidate => Math.abs(candidate - Number(figure)) <= half);
  });
}

function without(text, parts) {
  return parts.reduce((left, part) => left.replaceAll(part, ''), text);
}

const mean = values => values.reduce((sum, value) => sum + value, 0) / values.length;
const pairsOf = values => values.flatMap(one => values.map(other => [one, other]));

const MARKER_QUESTIONS = [
  'my #',
  '# trend',
  'list all my # results',
  'is my # bad',
  '# in the first test',
  '# in american units',
  'highest #',
  'average #',
  'how far over is my #',
  'why is my # high',
  'why does # matter',
  '# between the last two tests',
  '# a year ago',
];

it('quotes only numbers that are in, or computed from, the member’s results for the marker asked about', () => {
  fc.assert(
    fc.property(
      members,
      fc.constantFrom(...CODES),
      fc.constantFrom(...MARKER_QUESTIONS),
      (member, code, template) => {
        const points = member.tests.flatMap(({ drawnAt, results: all }) =>
          all.filter(({ series }) => series === code).map(one => ({ ...one, drawnAt }))
        );
        fc.pre(points.length > 0);
        const candidates = ['si', 'conventional'].flatMap(system => {
          const convert = value => fromSi(value, displayConversion(code, system));
          const values = points.map(({ siValue }) => convert(siValue));
          const shown = [3, 4, 5].flatMap(digits =>
            values.map(value => Number(value.toPrecision(digits)))
          );
          const limits = points
            .flatMap(({ range }) => [...range.ref, ...(range.optimal ?? [])])
            .filter(Boolean)
            .map(convert);
          return [
            ...values,
            ...limits,
            mean(values.filter((_, index) => !points[index].comparator)),
            ...pairsOf(shown).flatMap(([from, to]) => [
              Math.abs(to - from),
              Math.abs(to / from - 1) * 100,
            ]),
            ...values.flatMap(value => limits.map(limit => Math.abs(value - limit))),
          ];
        });
        const library = [
          ...Object.values(MARKER_TEXTS[code]).flat(),
          ...points.flatMap(({ guideline }) => guideline?.text.slice(1) ?? []),
        ];
        const { text } = chat(template.replace('#', MARKERS[code].name), member);
        const personal = without(text, [
          ...library,
          ...points.map(({ drawnAt }) => formatDay(drawnAt)),
        ]).replace(/your \d results/, '');
        expect(findUntraced(personal, candidates), text).toEqual([]);
      }
    ),
    RUNS
  );
});

const MEASURES = {
  sleepMin: 'sleep',
  hrvMs: 'hrv',
  restingHr: 'resting heart rate',
  steps: 'steps',
};
const SUMMARIES = {
  average: mean,
  highest: values => Math.max(...values),
  lowest: values => Math.min(...values),
};

it('works wearable figures out from the days asked about, and from no others', () => {
  fc.assert(
    fc.property(
      members,
      fc.constantFrom(...Object.keys(MEASURES)),
      fc.constantFrom(...Object.keys(SUMMARIES)),
      fc.integer({ min: 2, max: 20 }),
      (member, metric, summary, days) => {
        const values = member.wearables.slice(-days).flatMap(day => day[metric] ?? []);
        const { text } = chat(`${summary} ${MEASURES[metric]} over the last ${days} days`, member);
        if (!values.length) {
          expect(text).toMatch(/^I have no/);
          return;
        }
        const inMinutes = text.replace(
          /(\d+) h(?: (\d+) min)?/,
          (_, hours, minutes = 0) => hours * 60 + Number(minutes)
        );
        const [figure] = /(?<=(?:averaged|was) )[\d,.]+\d|(?<=(?:averaged|was) )\d/.exec(inMinutes);
        expect(findUntraced(figure, [SUMMARIES[summary](values)]), text).toEqual([]);
      }
    ),
    RUNS
  );
});

const WORDS =
  'my ldl ferritin sleep steps and what how why is was trend average first last week 2031 99999 31.02.2026 in mg/dl ratio vs ? . , not vegan forget allergic to retest 0 days ago eat ( * \\ ü 😀 constructor'.split(
    ' '
  );

it('answers any jumble of words, without a gap in the text', () => {
  fc.assert(
    fc.property(
      members,
      fc.array(
        fc
          .array(fc.constantFrom(...WORDS), { maxLength: 12, size: 'max' })
          .map(words => words.join(' ')),
        { minLength: 1, maxLength: 3 }
      ),
      (member, [text, ...earlier]) => {
        const reply = answer({
          text,
          member,
          recentTurns: earlier.map(turn => ({ role: 'user', text: turn })),
        });
        expect(reply.text).toMatch(/\w/);
        expect(reply.text).not.toMatch(/undefined|NaN|Infinity|\bnull\b|\bfalse\b|\[object/);
      }
    ),
    RUNS
  );
});
