import { expect, test } from 'vitest';

import {
  DESKTOP,
  expectAccessible,
  press,
  screenshot,
  see,
  setUpApp,
  shown,
  signIn,
  type,
} from './support';
import { asForm, makeReport } from '../apps/server/src/__tests__/fixtures';
import { writeAs } from '../apps/server/src/access';
import { testOf } from '../apps/server/src/doctor/__tests__/clinic';
import { validate } from '../apps/server/src/http';
import { saveTest as enterTest } from '../apps/server/src/tests';
import { testSchema } from '../packages/core/src/results';

const app = setUpApp();
const MARKUP = '<img src=x> & <b>bold</b>';
const daysAgo = days => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

async function saveTest(member, values, days = 5) {
  return (await member.post('/me/tests', testOf(values, daysAgo(days)))).body;
}

async function openConsole(name = 'Dr Lind') {
  return app.openAs(await app.server.staff('doctor', name), '/console', { viewport: DESKTOP });
}

/** Stands in for the browser's notification centre, which a headless browser lacks. */
function recordNotifications() {
  window.raised = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) {
      window.raised.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

test('acceptance check 6 in two browsers, then question, reply, retest and closed', async () => {
  const member = await app.member({ name: `Maya ${MARKUP}`, medicines: ['Levothyroxine'] });
  await saveTest(member, { LDL: 2.5, FERRITIN: 40 }, 400);
  await saveTest(member, { LDL: 4.2, FERRITIN: 12, TSH: 2.1, HDL: 1.6 });
  const [desk, phone] = await Promise.all([openConsole(), app.openAs(member, '/app/doctor')]);
  await phone.evaluate(recordNotifications);
  await see(phone, /waiting for review/);
  await see(desk, 'To review (1)');
  await expectAccessible(desk, 'console-queue');

  await desk.getByTestId('queue-row').click();
  await see(phone, /A doctor is reviewing this test now/);
  await see(desk, /larger than normal variation/);
  const letter = desk.getByRole('textbox', { name: 'Letter' });
  await letter.fill(`${await letter.inputValue()}\n\n${MARKUP}`);
  await press(desk, 'Medicines and supplements');
  await press(desk, '12 weeks', 'radio');
  await see(desk, 'Draft saved');
  await desk.reload();
  expect(await letter.inputValue()).toContain(MARKUP);
  await expectAccessible(desk, 'console-case');
  await press(phone, 'Back');
  await press(desk, 'Preview');
  await screenshot(desk, 'console-preview');
  await press(desk, 'Approve and send');
  await see(desk, 'To review (0)');

  await see(phone, 'A letter from your doctor');
  await phone.waitForFunction(() => window.raised.length);
  await screenshot(phone, 'doctor-home');
  await press(phone, 'Doctor messages, 1 unread');
  expect(await phone.getByTestId('thread').innerText()).toMatch(/Test of .*\s+Unread/);
  await expectAccessible(phone, 'doctor-inbox');
  expect(await phone.evaluate(() => window.raised.map(({ title }) => title))).toEqual([
    'You have a message from your doctor',
  ]);
  await phone.evaluate(() => window.raised[0].onclick());
  expect(await phone.getByTestId('letter').innerText()).toContain(MARKUP);
  await expectAccessible(phone, 'doctor-thread');
  await press(phone, 'LDL cholesterol', 'link');
  await phone.waitForURL(/LDL/);
  await press(phone, 'Back');

  await phone.context().setOffline(true);
  await type(phone, 'Your answer', `Only thyroxine ${MARKUP}`);
  await press(phone, 'Send answer');
  await see(phone, /Not sent yet/);
  await screenshot(phone, 'doctor-offline');
  await phone.context().setOffline(false);
  await press(desk, 'Member replied (1)', 'tab');
  await desk.getByTestId('queue-row').click();
  await see(desk, `Only thyroxine ${MARKUP}`);
  await see(desk, 'Read by the member');
  await screenshot(desk, 'console-thread');
  await type(desk, 'Your message', 'Thank you. Carry on with it.');
  await press(desk, 'Send');
  await see(phone, 'Thank you. Carry on with it.');

  await press(phone, 'Book the retest');
  await phone.waitForURL(/shop|book/);
  await saveTest(member, { LDL: 2.4, FERRITIN: 45 }, 0);
  await press(phone, 'Back');
  await Promise.all([see(phone, 'Retest done'), see(desk, 'Retest done')]);
  for (const page of [phone, desk]) expect(await page.locator('img[src="x"], b').count()).toBe(0);

  await phone.goto('/app/profile');
  await press(phone, /Who looked/);
  await see(phone, 'Sent you a letter');
  await expectAccessible(phone, 'doctor-access');
});

test('a critical case alerts at once and is answered by keyboard; an emergency reply gets advice offline', async () => {
  const member = await app.member({ name: 'Noor Haddad' });
  const desk = await openConsole();
  await see(desk, 'Nothing is waiting');
  const { id } = await saveTest(member, { POTASSIUM: 6.8 });
  await see(desk, '1 critical case waiting.');
  await see(desk, 'Noor Haddad');
  await screenshot(desk, 'console-critical');
  for (const next of [/Yours until/, /will see it/, 'Nothing is waiting']) {
    await desk.keyboard.press('Control+Enter');
    await see(desk, next);
  }

  const phone = await app.openAs(member, `/app/doctor/${id}`);
  await see(phone, /act on this letter today/);
  await press(phone, 'Save as PDF');
  const printed = await phone.locator('iframe').getAttribute('srcdoc');
  expect(printed).toContain('Potassium is 6.8 mmol/L');
  await phone.context().setOffline(true);
  await type(phone, 'Write to your doctor', 'I have crushing chest pain and I cannot breathe');
  await press(phone, 'Send message');
  await see(phone.getByRole('dialog'), /contact emergency services/i);
  await screenshot(phone, 'doctor-emergency');
  await phone.context().setOffline(false);
  await see(desk, '1 possible emergency message waiting.');
});

test('the console edits the flagged markers, stores no case, and signs out when idle', async () => {
  await saveTest(await app.member({ name: 'Ida Berg' }), { LDL: 4.4 });
  const desk = await app.open('/console', { viewport: DESKTOP });
  await desk.clock.install();
  await signIn(desk, (await app.server.staff('doctor', 'Dr Okafor')).email);
  await shown(desk, 'Ida Berg').click();
  await see(desk, /Yours until/);
  await press(desk, 'Flagged markers');
  await press(desk, 'HDL cholesterol', 'checkbox');
  await press(desk, 'Save the list');
  await see(desk, /chosen, saved/);
  await screenshot(desk, 'console-markers');
  const { origins } = await desk.context().storageState({ indexedDB: true });
  const stored = origins.flatMap(({ localStorage, indexedDB }) => [
    ...localStorage.map(({ name }) => name),
    ...indexedDB.flatMap(({ stores }) =>
      stores.flatMap(({ records }) => records.map(({ key }) => key))
    ),
  ]);
  expect(stored.sort()).toEqual(['vena.cacheKey', 'vena.console.activeAt', 'vena.session']);
  await desk.clock.fastForward('16:00');
  await see(desk, 'The console for doctors and operations staff');
});

test('a doctor sees the original and a correction, and flags from the recent lab tests', async () => {
  const member = await app.member({ name: 'Eva Roos' });
  const { fileId } = (await member.post('/uploads', asForm(await makeReport()))).body;
  const { id } = (await member.post('/me/tests', { ...testOf({ LDL: 4.2 }, daysAgo(3)), fileId }))
    .body;
  const desk = await openConsole();
  await shown(desk, 'Eva Roos').click();
  await press(desk, 'The original report, page 1');
  await desk.getByRole('img', { name: 'A page of the report' }).first().waitFor();
  await member.put(`/me/tests/${id}`, testOf({ LDL: 4.7 }, daysAgo(3)));
  await see(desk, 'This draft is older than the findings');
  expect(await desk.getByRole('button', { name: 'Preview' }).isDisabled()).toBe(true);
  await screenshot(desk, 'console-corrected');
  await press(desk, 'Start again from the findings');
  expect(await desk.getByRole('textbox', { name: 'Letter' }).inputValue()).toContain(
    'is 4.7 mmol/L'
  );

  await member.delete(`/me/tests/${id}`);
  await type(desk, 'How was “To review” dealt with?', 'Uploaded by mistake');
  await press(desk, 'Take out of “To review”');
  await see(desk, /^To review \(/);
  await writeAs(app.server.services, member.id, me =>
    enterTest(me, validate(testSchema, testOf({ MCV: 70, LDL: 2 }, daysAgo(1)), me), 'lab')
  );
  await press(desk, 'Recent lab tests');
  await see(desk, /70 fL, low/);
  await screenshot(desk, 'console-recent');
  await press(desk, /^Flag .* 70 fL/);
  await see(desk, /Yours until/);
  expect(await desk.getByRole('textbox', { name: 'Letter' }).inputValue()).toContain(
    '70 fL, which is low'
  );
});
