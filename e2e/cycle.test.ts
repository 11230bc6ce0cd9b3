import { expect, it } from 'vitest';

import { expectAccessible, press, see, setUpApp } from './support';
import { chooseFile } from './support/reports';

// Already 1 April in Berlin, and still 31 March in Los Angeles.
const app = setUpApp({ now: '2026-04-01T02:00:00Z' });

it.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'acceptance 9: starts on 1 and 29 March predict 26 April in %s',
  async timezoneId => {
    const member = await app.member({ timeZone: timezoneId });
    const page = await app.openAs(member, '/app/cycle', { timezoneId });
    if (timezoneId === 'Europe/Berlin') await press(page, 'Previous month');
    for (const day of ['1 Mar 2026', '29 Mar 2026']) {
      await press(page, new RegExp(`^${day}`));
      await press(page, 'Medium', 'radio');
      if (day === '29 Mar 2026') await expectAccessible(page, 'cycle-log');
      await press(page, 'Save');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    await see(page, 'Next period around 26 Apr 2026');
    await press(page, 'Next month');
    await page.getByRole('img', { name: '26 Apr 2026, predicted period' }).waitFor();
    await expectAccessible(page, 'cycle');
    expect((await member.get('/me/cycle')).body.nextPeriodOn).toBe('2026-04-26');
  }
);

it("imports another app's file, and says what is wrong with any other", async () => {
  const page = await app.openAs(await app.member(), '/app/cycle');
  const file = text => ({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await chooseFile(page, file('LDL,4.2'), 'Import a file');
  await see(page, 'not an export that Vena reads');
  await chooseFile(page, file('date,bleeding.value\n2026-03-10,2\n2026-03-11,1'), 'Import a file');
  await see(page, 'Days added: 2. Already here: 0.');
  await see(page, 'Next period around 7 Apr 2026');
});

it('plays a module, keeps its progress, and links an explainer from its marker', async () => {
  const member = await app.member();
  const page = await app.openAs(member);
  await press(page, /^Explore/);
  await press(page, /^Real change or noise/);
  await expect.poll(() => page.locator('video').evaluate(video => video.duration)).toBe(10);
  await expectAccessible(page, 'lesson');
  await press(page, 'Next');
  await press(page, 'Back');
  await see(page, '25%');
  await expectAccessible(page, 'explore');
  await expect
    .poll(async () => (await member.get('/me/learning')).body)
    .toEqual({ 'real-change': 25 });
  await page.goto('/app/markers/TSH');
  await press(page, /^The thyroid's see-saw/);
  await see(page, 'Why high means low');
});
