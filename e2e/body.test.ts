import { expect, it } from 'vitest';

import { expectAccessible, press, screenshot, see, setUpApp, shown, type } from './support';
import { result } from '../apps/server/src/__tests__/fixtures';
import { addDays, formatDay } from '../packages/core/src/dates';

const app = setUpApp({ now: '2027-01-06T09:00:00Z' });

const ldl = value => result('LDL', value, 'mmol/L', { refLow: 0, refHigh: 3 });

async function memberWith(tests, profile) {
  const member = await app.member(profile);
  const ids = [];
  for (const [drawnAt, results, more] of tests) {
    const saved = await member.post('/me/tests', { drawnAt, results, ...more });
    expect(saved.body).toHaveProperty('id');
    ids.push(saved.body.id);
  }
  return { member, ids };
}

async function screenshotAt(page, title) {
  await page.getByRole('heading', { name: title }).evaluate(heading => heading.scrollIntoView());
  await screenshot(page, title.replaceAll(' ', '-'));
}

const HISTORY = [
  ['2025-01-10', [ldl(5.2)]],
  ['2025-12-01', [ldl(4.8), result('HGB', 140, 'g/L'), result('GLUCOSE', 5.2, 'mmol/L')]],
  [
    '2026-12-14',
    [
      ldl(3.4),
      result('HGB', 116, 'g/L'),
      result('GLUCOSE', 5.3, 'mmol/L'),
      result('FERRITIN', 12, 'µg/L', { refLow: 10, refHigh: 291 }),
      result('CRP', 0.5, 'mg/L', { comparator: '<' }),
    ],
  ],
];

it('shows a new member the baseline card, and no results', async () => {
  const page = await app.openAs(await app.member());
  await see(page, 'Get your baseline');
  await see(page, 'Buy test');
  await see(page, 'Upload results');
  await press(page, /My Body/, 'tab');
  await see(page, 'No results yet');
  await expectAccessible(page, 'body-empty');
});

it('lists, filters and finds the sample member’s markers', async () => {
  const page = await app.open('/app/body');
  await press(page, 'Explore with sample data');
  await see(page, 'Needs attention');
  await expectAccessible(page, 'body');
  await page.getByTestId('wearables').scrollIntoViewIfNeeded();
  await screenshot(page, 'body-lower');
  await press(page, 'Blood', 'tab');
  const cards = page.getByRole('button', { name: /, reference / });
  await cards.first().waitFor();
  const all = await cards.count();
  await expectAccessible(page, 'body-blood');
  await press(page, 'Only out of range', 'checkbox');
  await expect.poll(() => cards.count()).toBeLessThan(all);
  expect(await page.getByRole('button', { name: /, (Optimal|Normal),/ }).count()).toBe(0);

  await press(page, 'Search markers');
  await type(page, 'Marker name', 'Blutzucker');
  await page
    .getByRole('button', { name: /glucose, .*mmol\/L/i })
    .first()
    .waitFor();
  await type(page, 'Marker name', 'zzz');
  await see(page, 'No marker goes by that name');
});

it('charts a marker in time, judges the change and follows the units', async () => {
  const { member } = await memberWith(HISTORY);
  await member.post('/me/habits', {
    kind: 'diet',
    name: 'Oats at breakfast',
    startsOn: '2026-03-01',
  });
  await member.post('/me/habits', { kind: 'supplement', name: 'Psyllium', startsOn: '2026-12-20' });
  const page = await app.openAs(member, '/app/markers/LDL');
  await see(page, 'A real fall since 1 Dec 2025');
  await see(page, 'your laboratory’s');
  await see(page, /^Habits: Oats at breakfast$/);
  expect(await page.getByTestId('trend-point').count()).toBe(3);
  await expectAccessible(page, 'marker');
  await press(page, '10 Jan 2025: 5.2 mmol/L, High');
  await press(page, 'Later result');
  await see(page, '1 Dec 2025: 4.8 mmol/L, High');

  await see(page, /It was 4.8 mmol\/L on 1 Dec 2025, before you began/);
  await see(page, 'You began this after your last draw');
  await screenshotAt(page, 'Related actions');
  await screenshotAt(page, 'Your range');

  await member.patch('/me', { units: 'conventional' });
  await page.reload();
  await see(page, 'printed as 3.4 mmol/L');
  await see(page, 'Reference 0–116');
  await page.getByRole('button', { name: '14 Dec 2026: 131 mg/dL, High' }).waitFor();
});

it('opens a marker offline that was never opened, and never shows an overtaken result', async () => {
  const { member } = await memberWith(HISTORY);
  const page = await app.openAs(member, '/app/markers/LDL');
  await see(page, 'A real fall');
  await member.post('/me/tests', { drawnAt: '2027-01-05', results: [ldl(3.3)] });
  await page.goto('/app/body');
  await see(page, 'Last tested 5 Jan 2027');
  await page.route(/\/me\b/, route => route.abort());
  await press(page, /^Haemoglobin, 116 g\/L, Low/);
  await see(page, 'Saved copy from');
  await see(page, 'A real fall since 1 Dec 2025');
  await screenshot(page, 'marker-offline');
  await press(page, 'Back');
  await press(page, /^LDL cholesterol, 3.3/);
  await see(page, 'No clear change since 14 Dec 2026');
});

it('puts a critical value first, keeps what it cannot interpret, and deletes a test', async () => {
  const others = [{ name: 'Troponin T', value: '52', unit: 'ng/L', range: '<14', flag: 'high' }];
  const { member } = await memberWith([
    [
      '2027-01-04',
      [ldl(4.2), result('POTASSIUM', 6.8, 'mmol/L'), result('SODIUM', 140, 'mmol/L')],
      { others },
    ],
  ]);
  const page = await app.openAs(member);
  await see(page, 'Seek medical care today');
  await press(page, 'See the test');
  await see(page, 'Troponin T');
  await see(page, 'not medical advice');
  expect(await page.getByRole('alert').first().innerText()).toContain('Potassium 6.8 mmol/L');
  expect(
    await page
      .getByRole('button', { name: /, reference / })
      .first()
      .getAttribute('aria-label')
  ).toContain('Critically high');
  await expectAccessible(page, 'test-critical');

  await press(page, /^Potassium, 6.8/);
  await see(page, 'Your first result');
  expect(await page.getByRole('heading', { name: 'Related actions' }).count()).toBe(0);
  await screenshot(page, 'marker-critical');
  await press(page, 'Back');

  await press(page, /^About this draw/);
  await press(page, 'Taking biotin', 'switch');
  await press(page, 'Save');
  await see(page, ', taking biotin');
  await press(page, 'Delete this test');
  await press(page, 'Delete');
  await see(page, 'Get your baseline');
  expect((await member.get('/me/tests')).body.items).toEqual([]);
});

it('gives patterns, and recommendations with a why and a source that can become habits', async () => {
  const { member, ids } = await memberWith(HISTORY, { allergies: ['nuts'] });
  const page = await app.openAs(member, `/app/tests/${ids[2]}`);
  await see(page, 'Below guideline');
  expect(await page.getByTestId('pattern').first().innerText()).toMatch(/ferritin is 12/);
  expect((await page.getByTestId('offer').allInnerTexts()).join()).not.toMatch(/\bnuts\b/i);
  await expectAccessible(page, 'test');
  await screenshotAt(page, 'What it can mean');
  await screenshotAt(page, 'This test');

  await press(page, /^Oats.*LDL cholesterol is 3.4/);
  await expectAccessible(page, 'offer');
  await page.evaluate(() => void (window.open = url => void (window.opened = url)));
  await page.getByRole('dialog').getByRole('link').click();
  expect(await page.evaluate(() => window.opened)).toMatch(/^https:\/\/doi.org\/10\./);
  await press(page, 'Add to my habits');
  await press(page, 'Save');
  await expect
    .poll(async () => (await member.get('/me/habits')).body.items)
    .toMatchObject([{ kind: 'diet', actionId: expect.any(String), startsOn: '2027-01-06' }]);
});

it('compares year over year, and any two tests', async () => {
  const { member } = await memberWith(HISTORY);
  const page = await app.openAs(member, '/app/compare');
  const group = outcome => page.getByTestId(`outcome-${outcome}`).innerText();
  expect(await group('better')).toContain('LDL');
  expect(await group('worse')).toContain('Haemoglobin');
  expect(await group('unchanged')).toMatch(/glucose/i);
  await see(page, 'Year over year');
  await expectAccessible(page, 'compare');
  await press(page, 'Earlier test: 1 Dec 2025');
  await press(page, /^10 Jan 2025/);
  await see(page, 'Side by side');
  await page.getByRole('button', { name: /from 5.2 mmol\/L, High, to 3.4/ }).waitFor();
});

it('reaches every test of a long history, and explains an untested marker', async () => {
  const tests = Array.from({ length: 30 }, (_, index) => [
    addDays('2019-01-01', index * index * 3),
    [ldl(3 + (index % 7) / 5), result('PSA', 0.4, 'µg/L')],
  ]);
  const page = await app.openAs((await memberWith(tests)).member, '/app/markers/LDL');
  await see(page, 'All 30 results');
  await screenshot(page, 'marker-long');
  await page.goto('/app/markers/TSH');
  await see(page, 'Not tested yet');
  await screenshot(page, 'marker-untested');
  await page.goto('/app/body');
  await see(page, 'No range applies to PSA');
  await press(page, 'All 30 tests');
  await see(page, formatDay(tests[25][0]));
  await expectAccessible(page, 'tests');
});

it('takes habits and wearable days by hand', async () => {
  const { member } = await memberWith(HISTORY);
  const page = await app.openAs(member, '/app/body');
  await press(page, /^Habits and supplements/);
  await press(page, 'Add a habit');
  await type(page, 'Name', 'Creatine');
  await page.getByLabel('Last day').fill('2020-01-01');
  await press(page, 'Save');
  await see(page, 'cannot be before the first');
  await expectAccessible(page, 'habit-sheet');
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await page.getByLabel('Last day').fill('');
  await press(page, 'Save');
  await see(page, 'Since 6 Jan 2027');
  await press(page, 'Back');

  await press(page, /^Sleep, HRV and steps/);
  await press(page, 'Allow wearable data');
  await press(page, 'Enter a day');
  await type(page, 'Sleep (hours)', '7:12');
  await type(page, 'Steps', '8,430');
  await press(page, 'Save');
  await see(page, '7h 12m · 8,430 steps');
  await expectAccessible(page, 'wearables');
  expect((await member.get('/me/wearables')).body.items).toMatchObject([
    { sleepMin: 432, steps: 8430, hrvMs: null },
  ]);
  await press(page, 'Back');
  await see(page, 'Last 7 days');
  expect(await shown(page, 'No readings').count()).toBe(2);
});
