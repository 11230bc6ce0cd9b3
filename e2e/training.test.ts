import { expect, it } from 'vitest';

import { expectAccessible, press, see, setUpApp, type } from './support';
import { scriptTrack } from '../packages/core/src/tracker/__tests__/tracks';

const app = setUpApp({ now: '2026-06-15T09:00:00Z' });
const ALLOWED = { permissions: ['geolocation'], geolocation: { latitude: 52.5, longitude: 13.4 } };

/** Stands in for the receiver and the loudspeaker. */
function installDevices() {
  window.spoken = [];
  speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  navigator.geolocation.watchPosition = listener => ((window.report = listener), 1);
}

async function startRun(member) {
  const page = await app.openAs(member, '/app/training', ALLOWED);
  await page.addInitScript(installDevices);
  await page.evaluate(installDevices);
  await press(page, 'Start cardio');
  await press(page, 'Keep the screen awake', 'switch');
  await press(page, 'Start run');
  await see(page, 'Looking for a good GPS signal');
  return page;
}

async function travel(page, seconds, speed) {
  const fixes = scriptTrack({ seconds, speed, start: await page.evaluate(() => Date.now()) });
  await page.clock.setSystemTime(fixes.at(-1).time);
  await page.evaluate(script => {
    for (const { at, time, accuracyM } of script)
      window.report({
        timestamp: time,
        coords: { longitude: at[0], latitude: at[1], accuracy: accuracyM },
      });
  }, fixes);
}

it('acceptance 8: a noisy kilometre gives one cue, and saves offline with its route', async () => {
  const member = await app.member();
  const page = await startRun(member);
  await travel(page, 800, 1.25);
  await expectAccessible(page, 'tracker');
  await page.context().setOffline(true);
  await press(page, 'Pause');
  await press(page, 'Finish and save');
  await see(page, 'Average heart rate');
  await page.getByRole('img', { name: 'Your route' }).waitFor();
  await expectAccessible(page, 'workout');
  expect(await page.evaluate(() => window.spoken)).toEqual([
    expect.stringMatching(/^1 kilometre in 13 minutes/),
  ]);

  await page.context().setOffline(false);
  const list = async () => (await member.get('/me/workouts')).body.items;
  await expect.poll(list, { timeout: 20_000 }).toHaveLength(1);
  const { distanceM, route } = (await member.get(`/me/workouts/${(await list())[0].id}`)).body;
  expect(Math.abs(distanceM - 1000)).toBeLessThan(30);
  expect(route.coordinates[0].length).toBeGreaterThan(40);
});

it('recovers a run after the app was ended, without the time away', async () => {
  const page = await startRun(await app.member());
  await travel(page, 150, 3);
  await press(page, 'Pause');
  await press(page, 'Resume');
  await see(page, 'Looking for a good GPS signal');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 3_600_000);
  await page.waitForTimeout(1000);
  await page.reload();
  await see(page, 'Paused');
  await see(page, /^0\.4\d km$/);
  await see(page, /^[23]:\d\d$/);
});

it('cannot start without location', async () => {
  const page = await app.openAs(await app.member(), '/app/tracker', { permissions: [] });
  await press(page, /^(Continue|Try again)$/);
  await see(page, "this site's settings");
  expect(await page.getByRole('button', { name: 'Start run' }).count()).toBe(0);
});

it('generates a week, then ticks, moves, adds and deletes sessions', async () => {
  const page = await app.openAs(await app.member({ activity: 'moderate' }), '/app/training');
  await press(page, 'Generate plan');
  await press(page, 'Save');
  await see(page, 'Choose at least one day');
  for (const day of ['Mon', 'Wed', 'Sat']) await press(page, day, 'checkbox');
  await expectAccessible(page, 'training-plan');
  await press(page, 'Save');
  await press(page, 'Monday: Run, 30 min', 'checkbox');
  await see(page, '1 of 3 done');
  await press(page, 'Change Wednesday: Strength, 30 min');
  await page.getByLabel('Day', { exact: true }).fill('2026-06-18');
  await press(page, 'Save');
  await press(page, 'Add a session on Sunday');
  await type(page, 'Minutes', '50');
  await press(page, 'Save');
  await see(page, '1 of 4 done');
  await expectAccessible(page, 'training');
  await press(page, 'Change Thursday: Strength, 30 min');
  await press(page, 'Delete session');
  await see(page, '1 of 3 done');
});
