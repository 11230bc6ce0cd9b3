import { expect, it } from 'vitest';

import { fastingReminders, normaliseCode, parseHours, quoteOrder, searchLocations } from '..';

const product = (kind, priceCents) => ({ id: kind, kind, name: kind, priceCents, markerCodes: [] });
const [membership, single, addon] = [
  product('membership', 19900),
  product('single', 14900),
  product('addon', 2900),
];
const wallet = (testsRemaining, creditsCents = 0) => ({
  creditsCents,
  membership: testsRemaining === null ? null : { endsOn: '2027-05-01', testsRemaining },
});

it.each([
  [
    [addon, single],
    wallet(null, 2000),
    { totalCents: 15800, creditsUsedCents: 2000, membership: null },
  ],
  [[membership], wallet(null), { totalCents: 19900, membership: 'start' }],
  [
    [membership, addon],
    wallet(1, 4000),
    { totalCents: 0, creditsUsedCents: 2900, membership: 'use' },
  ],
  [[single], wallet(0), { totalCents: 14900 }],
  [[membership], wallet(0), { refusal: expect.stringContaining('renew after 1 May 2027') }],
  [[addon], wallet(null), { refusal: expect.stringContaining('Choose a test') }],
  [[membership, single], wallet(null), { refusal: 'An order holds one test.' }],
])('prices basket %#', (products, owned, quote) => {
  expect(quoteOrder(products, owned)).toMatchObject(quote);
});

it.each([
  [8, 15, 18],
  [6, 30, 17],
  [6, 0, 17],
  [7, 0, 18],
])('for a draw at %d:%d, reminds the evening before at %d', (hour, minute, eveningHour) => {
  expect(fastingReminders(new Date(2027, 1, 1, hour, minute))).toEqual({
    evening: new Date(2027, 0, 31, eveningHour),
    fastFrom: new Date(2027, 0, 31, hour + 12, minute),
  });
});

it('reads opening hours as people write them, and nothing else', () => {
  expect(
    parseHours('Sat–Sunday 8.00 - 10:30').map(({ weekday, from, to }) => [weekday, from, to])
  ).toEqual([
    [6, 480, 630],
    [0, 480, 630],
  ]);
  expect(
    ['', 'mornings', 'Mon 11:00-07:00', 'Mon 07:00-11:00; Xyz 07:00-08:00'].map(parseHours)
  ).toEqual([null, null, null, null]);
});

it('finds locations by town, else by the longest shared start of the postcode', () => {
  const places = [
    ['München', '80331'],
    ['Dachau', '85221'],
    ['Berlin', '10115'],
  ].map(([town, postcode]) => ({ town, postcode }));
  const towns = text => searchLocations(places, text).map(({ town }) => town);
  expect([towns('munch'), towns('80 999'), towns('89073'), towns('33602')]).toEqual([
    ['München'],
    ['München'],
    ['München', 'Dachau'],
    [],
  ]);
});

it('forgives case, spaces and look-alike letters in a code', () => {
  expect(normaliseCode(' ab1o-cd lI ')).toBe('AB10CD11');
});
