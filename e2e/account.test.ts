import { expect, it } from 'vitest';

import { expectAccessible, PASSWORD, press, see, setUpApp, signIn, type } from './support';

const app = setUpApp();

it('takes a newcomer through sign-up, consents and profile', async () => {
  const page = await app.open('/', { locale: 'en-US', timezoneId: 'America/Los_Angeles' });
  await see(page, 'Explore with sample data');
  await expectAccessible(page, 'sign-in');
  await press(page, 'New here? Create an account');
  await type(page, 'Email', 'new@example.test');
  await type(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await see(page, 'without this consent');
  await expectAccessible(page, 'register');
  await press(page, 'Vena may process my health data', 'switch');
  await press(page, 'Create account');

  await see(page, 'Your privacy');
  expect(await page.getByRole('switch', { checked: true }).count()).toBe(0);
  await press(page, 'Research', 'switch');
  await expectAccessible(page, 'consents');
  await press(page, 'Continue');

  await type(page, 'Name', 'Maya Lind');
  await page.getByLabel('Date of birth').fill('2020-04-17');
  await press(page, 'Female', 'radio');
  await type(page, 'Weight (kg)', '66,5');
  await press(page, 'Energy', 'checkbox');
  await type(page, 'Allergies', 'nuts, penicillin');
  await press(page, 'Finish');
  await see(page, 'adults of 18 and over');
  await expectAccessible(page, 'lifestyle');
  await page.getByLabel('Date of birth').fill('1988-04-17');
  await press(page, 'Finish');
  await see(page, 'Hello, Maya');

  const { body } = await app.server.stranger.post('/auth/email', {
    email: 'new@example.test',
    password: PASSWORD,
  });
  const me = await app.server.stranger.get('/me', undefined, {
    authorization: `Bearer ${body.accessToken}`,
  });
  expect(me.body).toMatchObject({
    weightKg: 66.5,
    goals: ['energy'],
    allergies: ['nuts', 'penicillin'],
    units: 'conventional',
    timeZone: 'America/Los_Angeles',
    consents: { research: true, marketing: false },
  });
});

it('stays signed in over a reload, with no token or name readable in the browser', async () => {
  const page = await app.openAs(await app.member());
  await see(page, 'Hello, Maya');
  await page.waitForTimeout(300);
  await page.reload();
  await see(page, 'Hello, Maya');
  const readable = await page.evaluate(
    () => document.cookie + JSON.stringify([{ ...localStorage }, { ...sessionStorage }])
  );
  expect(readable).toBe('[{},{}]');
});

it('keeps offline edits through a restart and sends them in order', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/app/profile');
  await expect.poll(async () => (await member.get('/me')).body.country).toBe('GB');
  await see(page, 'Sign out');
  await page.route(/\/me\b/, route => route.abort());
  await press(page, 'Conventional (mg/dL)', 'radio');
  await see(page, '1 change is waiting');
  await press(page, /^About you/);
  await type(page, 'Name', 'Maya Berg');
  await press(page, 'Save');
  await see(page, '2 changes are waiting');
  await press(page, 'Sign out');
  await see(page, 'Sign out with unsent changes?');
  await expectAccessible(page, 'sign-out-warning');

  await page.reload();
  await see(page, 'Maya Berg');
  expect((await member.get('/me')).body.name).toBe('Maya Lind');
  await page.unrouteAll();
  await expect
    .poll(async () => (await member.get('/me')).body)
    .toMatchObject({ name: 'Maya Berg', units: 'conventional' });
  await expectAccessible(page, 'profile');
});

it('says why a sign-in failed, and leaves nothing of one member for the next', async () => {
  const page = await app.openAs(await app.member(), '/app/profile');
  await press(page, 'Sign out');
  await type(page, 'Email', 'nobody@example.test');
  await type(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await see(page, 'The email address or the password is wrong.');
  await signIn(page, (await app.member({ name: 'Ada Voss' })).email);
  await see(page, /Ada/);
  expect(await page.getByText('Maya').count()).toBe(0);
});
