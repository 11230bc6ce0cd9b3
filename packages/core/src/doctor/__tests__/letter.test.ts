import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  composeThread,
  draftLetter,
  findForReview,
  formatWait,
  letterSchema,
  printLetter,
  splitAtMarkers,
} from '..';
import { MARKER_CODES, MARKERS, SERIES_CODES } from '../../markers';
import { testOf } from '../../results/__tests__/fixtures';

const TODAY = '2026-12-20';

function draft(values, { listed = ['LDL'], units = 'si', ...options } = {}) {
  const test = testOf(values, options);
  return draftLetter({
    memberName: 'Maya',
    units,
    today: TODAY,
    test,
    findings: findForReview(test, listed),
    trends: [],
  });
}

test('the draft speaks in the member’s units, and leaves the retest date to the doctor', () => {
  const { text, ...rest } = draft({ LDL: 4.2 }, { units: 'conventional' });
  expect(text).toContain('LDL cholesterol is 162 mg/dL, which is high');
  expect(rest).toEqual({
    urgency: 'routine',
    questions: [],
    retestDate: null,
    retestMarkers: ['LDL'],
  });
});

test('the rest is called normal only when it is', () => {
  expect(draft({ LDL: 4.2, MCV: 90 }).text).toContain('other measured results are within');
  const { text } = draft({ LDL: 4.2, MCV: 70 });
  expect(text).toContain(`Also outside the reference range: ${MARKERS.MCV.name}.`);
  expect(text).not.toContain('are within');
});

test('a critical value is urgent while the draw is recent', () => {
  expect(draft({ POTASSIUM: 6.8 })).toMatchObject({
    urgency: 'urgent',
    text: expect.stringContaining('Seek medical care today'),
  });
  expect(draft({ POTASSIUM: 6.8 }, { drawnAt: '2024-01-01' }).urgency).toBe('soon');
});

test.each([0, 1])('a draft can be sent as it is even with every marker at an extreme (%i)', end => {
  const values = Object.fromEntries(MARKER_CODES.map(code => [code, MARKERS[code].plausible[end]]));
  const letter = draft(values, { listed: MARKER_CODES });
  expect(letterSchema.isValidSync(letter, { context: { today: TODAY } })).toBe(true);
  expect(letter.text).not.toMatch(/undefined|null|NaN/);
});

test('a marker is linked by its whole name only', () => {
  const linked = (text, markers) =>
    splitAtMarkers(text, markers).flatMap(({ series }) => series ?? []);
  expect(
    linked('Non-HDL cholesterol and ldl cholesterol, not salt.', ['HDL', 'LDL', 'ALT'])
  ).toEqual(['LDL']);
  expect(linked('Non-HDL cholesterol', ['HDL', 'NON_HDL'])).toEqual(['NON_HDL']);
});

test('linking never changes a letter’s text', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(...SERIES_CODES.map(code => MARKERS[code].name))
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const text = pieces.join(' ');
      expect(
        splitAtMarkers(text, SERIES_CODES)
          .map(part => part.text)
          .join('')
      ).toBe(text);
    }),
    { seed: 7 }
  );
});

test('markup stays text in the printed letter', () => {
  const markup = '<img src=x>';
  const thread = composeThread(
    { text: markup, urgency: 'routine', questions: [markup], retestDate: null, retestMarkers: [] },
    { doctorName: markup, markers: [], now: new Date(TODAY), makeId: () => '1' }
  );
  thread.messages.push({ ...thread.messages[0], kind: 'addendum' });
  const html = printLetter({ ...thread, testId: '1', drawnAt: TODAY }, markup, null).markup;
  expect(html).not.toContain('<img');
  expect(html.split('&#60;img src=x&#62;')).toHaveLength(7);
});

test('waits read in minutes, hours, then days', () => {
  const now = new Date('2026-01-10T00:00:00Z');
  expect(
    ['2026-01-09T23:01:00Z', '2026-01-08T01:00:00Z', '2026-01-07T00:00:00Z'].map(since =>
      formatWait(since, now)
    )
  ).toEqual(['59 min', '47 h', '3 days']);
});
