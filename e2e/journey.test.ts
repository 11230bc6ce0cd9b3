import { beforeEach, expect, it } from 'vitest';

import { expectAccessible, press, screenshot, see, setUpApp, shown, signIn, type } from './support';

const NOW = '2026-06-15T09:00:00Z';
const app = setUpApp({ now: NOW });
beforeEach(() => app.server.setTime(NOW));

const ldl = (value, drawnAt) => ({
  drawnAt,
  results: [{ markerCode: 'LDL', value, unit: 'mmol/L' }],
});
const journeyOf = async member => (await member.get('/me/journey')).body;

async function startedMember() {
  const member = await app.member({ activity: 'moderate' });
  await member.post('/me/tests', ldl(4.2, '2026-02-01'));
  await member.post('/me/journey', {});
  return member;
}

async function travel(page, days, path) {
  app.server.advance({ days });
  await page.clock.setSystemTime(app.server.services.clock());
  if (path) await page.goto(path);
}

async function rate(page, ratings = { Mood: 4, Energy: 4, Sleep: 4 }) {
  for (const [name, rating] of Object.entries(ratings))
    await page
      .getByRole('radiogroup', { name, exact: true })
      .getByRole('radio')
      .nth(rating - 1)
      .click();
}

it('checks in for week 1, shows the week as checked, and refuses a second', async () => {
  const member = await app.member({ goals: ['sleep'] });
  const page = await app.openAs(member);
  await press(page, /Start your Journey/);
  await see(page, 'There was no blood test to go by, so your goal decided.');
  await expectAccessible(page, 'journey-start');
  await press(page, 'Start my Journey');
  await press(page, 'Check in for week 1');
  const second = await app.openAs(member, '/app/journey/check-in');
  await rate(second);

  await press(page, 'Finish check-in');
  await see(page, 'Choose from 1 to 5');
  await expectAccessible(page, 'check-in');
  await rate(page, { Mood: 4, Energy: 2, Sleep: 3 });
  await press(page, 'Too hard', 'radio');
  await press(page, 'Finish check-in');
  await see(page, 'It felt too hard, so it is now smaller.');
  await expectAccessible(page, 'check-in-outcome');
  await press(page, 'Undo: Lighter: Regular sleep times');
  await see(page, 'Undone');
  await press(page, 'See my plan');
  await page.getByRole('img', { name: 'Week 1: checked in' }).waitFor();

  await press(second, 'Finish check-in');
  await see(second, 'You have already checked in for week 1.');
  expect((await journeyOf(member)).checkIns).toMatchObject([{ weekNo: 1, energy: 2 }]);
});

it('keeps a draft, and takes ticks and a check-in offline for the week that they belong to', async () => {
  const member = await startedMember();
  app.server.advance({ days: 6 });
  const page = await app.openAs(member);
  await press(page, 'Check in');
  await rate(page);
  await type(page, 'Note (optional)', 'Crushing chest pain right now and I cannot breathe');
  await see(page, 'contact emergency services');
  await type(page, 'Note (optional)', 'A busy week');
  await expect
    .poll(
      async () => {
        const reopened = await page.context().newPage();
        await reopened.goto('/app/journey/check-in');
        return reopened
          .getByRole('textbox', { name: 'Note (optional)' })
          .inputValue()
          .finally(() => reopened.close());
      },
      { timeout: 30_000 }
    )
    .toBe('A busy week');

  await press(page, 'Back');
  await page.context().setOffline(true);
  await press(page, /Oats at breakfast/, 'checkbox');
  await see(page, '1 of 3');
  await screenshot(page, 'home-offline');
  await press(page, 'Check in');
  await see(page, '1 of 7 days');
  await press(page, 'Finish check-in');
  await see(page, 'Saved on this device');
  await travel(page, 2);
  await page.context().setOffline(false);
  await expect
    .poll(() => journeyOf(member), { timeout: 30_000 })
    .toMatchObject({
      week: 2,
      checkedIn: false,
      ticks: { '2026-06-21': ['oats'] },
      checkIns: [{ weekNo: 1, note: 'A busy week' }],
    });
});

it('reminds the member on the morning that a check-in opens', async () => {
  const member = await startedMember();
  app.server.advance({ days: 7, minutes: -2 });
  const page = await app.open();
  await page.evaluate(() => {
    window.raised = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.raised.push(title);
      }
    };
  });
  await signIn(page, member.email);
  await see(page, 'Your week 2 check-in is due');
  expect(await page.evaluate(() => window.raised)).toEqual([]);
  await page.clock.runFor('02:00');
  await expect
    .poll(() => page.evaluate(() => window.raised), { timeout: 20_000 })
    .toEqual(['Your week 2 check-in is open']);
});

it('travels all 12 weeks, through a swap, misses, a pause, a retest and into the next cycle', async () => {
  const member = await startedMember();
  const page = await app.openAs(member);
  await press(page, 'Why: Foods with added plant sterols');
  await see(page, 'Your LDL cholesterol is 4.2 mmol/L (high).');
  await expectAccessible(page, 'journey-action');
  await press(page, /^Swap to this/);
  await see(page, 'Your plan');

  async function goodWeek(week, days = 7) {
    const { actions } = await journeyOf(member);
    await travel(page, days);
    const date = ago =>
      new Date(app.server.services.clock() - ago * 86_400_000).toISOString().slice(0, 10);
    for (const { id, frequencyPerWeek } of actions)
      for (let ago = 0; ago < frequencyPerWeek; ago += 1)
        await member.put('/me/journey/ticks', { date: date(ago), actionId: id, done: true });
    await page.goto('/app/journey/check-in');
    await rate(page);
    await press(page, 'Finish check-in');
    await see(page, `Week ${week} is checked in`);
  }

  await goodWeek(1, 6);
  await goodWeek(2);
  await see(page, 'two good weeks in a row, so this one thing steps up');

  await travel(page, 22, '/app/journey');
  await see(page, '3 missed, with nothing to catch up on');
  await screenshot(page, 'journey-missed');
  await press(page, 'Pause for now');
  await expect.poll(async () => (await journeyOf(member)).status).toBe('paused');
  await travel(page, 30, '/app/journey');
  await press(page, 'Resume');
  await see(page, 'Check in for week 6');
  await expect.poll(async () => (await journeyOf(member)).status).toBe('active');
  expect(await shown(page, 'Would a pause help?').count()).toBe(0);

  await goodWeek(6, 6);
  for (const week of [7, 8, 9, 10, 11]) await goodWeek(week);
  await page.goto('/app/home');
  await see(page, 'Plan your retest');
  await member.post('/me/tests', ldl(2.9, '2026-09-29'));
  await goodWeek(12);
  await press(page, 'See my summary');
  await see(page, 'You made 9 check-ins of 12');
  await see(page, /LDL cholesterol went from 4.2 mmol\/L to 2.9 mmol\/L.*probably real/);
  await expectAccessible(page, 'journey-summary');
  await see(page, 'Kept from your last cycle');
  await press(page, 'Start the next cycle');
  await see(page, 'Cycle 2 · week 1 of 12');
  await expectAccessible(page, 'journey');

  await press(page, 'End this cycle');
  await press(page, 'End the cycle');
  await see(page, 'This cycle had no check-ins');
}, 240_000);
