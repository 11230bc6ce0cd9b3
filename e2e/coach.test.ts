import { expect, it } from 'vitest';

import { expectAccessible, press, screenshot, see, setUpApp, shown, signIn, type } from './support';
import { addLdl, askCoach } from '../apps/server/src/coach/__tests__/client';

const app = setUpApp();
const FIELD = 'Message to the coach';

async function ask(page, question) {
  const replies = page.getByTestId('coach-reply');
  const before = await replies.count();
  await type(page, FIELD, question);
  await press(page, 'Send');
  await replies.nth(before).locator('[aria-busy="false"]').waitFor();
  return replies.nth(before).innerText();
}

it('acceptance 7: a deleted memory leaves the list and the next reply', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/app/coach');
  await see(page, 'Ask about your own numbers');
  await expectAccessible(page, 'coach-empty');
  await ask(page, 'I am vegan');
  await ask(page, 'I have a knee injury');
  expect(await shown(page, /^Remembered:/).count()).toBe(2);
  expect(await ask(page, 'What do you remember about me?')).toMatch(/vegan/);

  await press(page, 'Memories');
  await see(page, '2 memories');
  await expectAccessible(page, 'memories');
  await press(page, /Delete memory:.*vegan/);
  await press(page, 'Delete');
  await see(page, '1 memory');
  expect(await page.getByRole('button', { name: /Delete memory/ }).count()).toBe(1);
  await expect.poll(async () => (await member.get('/me/memories')).body.items).toHaveLength(1);

  await press(page, 'Back');
  const reply = await ask(page, 'What do you remember about me?');
  expect(reply).toMatch(/knee/);
  expect(reply).not.toMatch(/vegan/);
  expect(reply).toContain('not medical advice');
});

it('acceptance 11: offline the input is disabled and the history stays readable', async () => {
  const member = await app.member();
  await addLdl(member);
  await askCoach(app.server, member, 'What is my LDL?');
  const page = await app.openAs(member, '/app/coach');
  await see(page, /4\.2 mmol\/L/);
  await type(page, FIELD, 'And HDL?');

  await page.context().setOffline(true);
  await see(page, 'Coach needs a connection');
  expect(await page.getByRole('textbox', { name: FIELD }).isEditable()).toBe(false);
  expect(await page.getByRole('button', { name: 'Send' }).isDisabled()).toBe(true);
  await see(page, /4\.2 mmol\/L/);
  await expectAccessible(page, 'coach-offline');

  await page.context().setOffline(false);
  await press(page, 'Send');
  await page.getByTestId('coach-reply').nth(1).getByText(/HDL/).first().waitFor();
});

it('is asked from a marker, leads back to it, and shows a call button in an emergency', async () => {
  const member = await app.member({ country: 'GB' });
  await addLdl(member, 4.6, '2025-06-01');
  await addLdl(member, 4.2);
  const page = await app.openAs(member, '/app/coach');
  await page.getByRole('group', { name: 'Suggested questions' }).getByText(/LDL/).first().click();
  await page.getByRole('button', { name: /^LDL cholesterol, 4.2/ }).waitFor();
  await expectAccessible(page, 'coach-reply');
  await press(page, /^LDL cholesterol, 4.2/);
  await press(page, 'Ask the coach about this');
  await page.getByTestId('coach-reply').nth(1).locator('[aria-busy="false"]').waitFor();
  await screenshot(page, 'coach-marker');

  await type(page, FIELD, 'My chest feels crushed and the pain is going down my left arm');
  await page.keyboard.press('Enter');
  await page.getByRole('alert').getByRole('button', { name: 'Call 999' }).waitFor();
  await expectAccessible(page, 'coach-emergency');
  expect((await member.get('/me/coach/messages')).body.items).toHaveLength(3);
});

it('marks a dropped reply as unfinished, and resends it without doubling', async () => {
  const member = await app.member();
  await addLdl(member);
  const page = await app.open('/app/coach');
  let dropped = false;
  await page.routeWebSocket('**/coach', browser =>
    browser.connectToServer().onMessage(frame => {
      if (dropped || JSON.parse(frame).type !== 'delta') return browser.send(frame);
      dropped = true;
      browser.send(JSON.stringify({ type: 'delta', text: 'Your latest' }));
      browser.close();
    })
  );
  await page.reload();
  await signIn(page, member.email);
  await see(page, 'Ask about your own numbers');
  await type(page, FIELD, 'What is my LDL?');
  await press(page, 'Send');
  await see(page, 'Unfinished');
  await screenshot(page, 'coach-unfinished');
  await press(page, 'Resend');
  await see(page, /4\.2 mmol\/L/);
  expect(await shown(page, 'What is my LDL?').count()).toBe(1);
  expect((await member.get('/me/coach/messages')).body.items).toHaveLength(1);
});
