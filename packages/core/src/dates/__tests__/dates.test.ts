import { expect, it } from 'vitest';

import { addDays, ageOn, dayIn, daysBetween, isDay } from '..';

it("takes today from the member's time zone", () => {
  expect(dayIn('America/Los_Angeles', new Date('2027-01-07T03:00:00Z'))).toBe('2027-01-06');
  expect(dayIn('Pacific/Auckland', new Date('2027-01-05T19:00:00Z'))).toBe('2027-01-06');
  expect(dayIn(null, new Date('2027-01-05T19:00:00Z'))).toBe('2027-01-05');
});

it('counts whole days across a clock change and a leap day', () => {
  expect(daysBetween('2026-03-01', '2026-03-30')).toBe(29);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect([isDay('2028-02-29'), isDay('2027-02-29'), isDay('6/1/2027')]).toEqual([
    true,
    false,
    false,
  ]);
});

it('adds a year of age on the birthday', () => {
  expect([ageOn('1988-04-17', '2026-04-16'), ageOn('1988-04-17', '2026-04-17')]).toEqual([37, 38]);
});
