import { beforeAll, expect, it } from 'vitest';

import { DESKTOP, expectAccessible, press, screenshot, see, setUpApp, type } from './support';
import { chooseFile, reportPdf } from './support/reports';
import { openShop } from '../apps/server/src/shop/__tests__/journey';

const app = setUpApp();
const IN_KIEL = {
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: 54.321, longitude: 10.131 },
  timezoneId: 'Europe/Berlin',
};
let shop;
beforeAll(async () => void (shop = await openShop(app.server)));

const ordersOf = async member => (await member.get('/me/orders')).body.items;

async function bookLastDay(page, place) {
  await press(page, place);
  await page.getByRole('tablist', { name: 'Day' }).getByRole('tab').last().click();
  await press(page, '08:00', 'radio');
  await press(page, /^Book .*08:00/);
  await see(page, 'Scheduled');
}

it('acceptance 4: a paid test is booked at the nearest location, with fasting reminders', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/', IN_KIEL);
  await press(page, 'Buy test');
  await press(page, /^Iron,/, 'checkbox');
  await expectAccessible(page, 'shop');
  await press(page, 'Pay €178.00');
  await press(page, 'Book appointment');
  await press(page, 'Sort by distance');
  await see(page, '1. Sample lab Kiel 1');
  await expectAccessible(page, 'places');
  await bookLastDay(page, /^1\. Sample lab Kiel 1/);
  await see(page, /Fasting reminders are set for .* at 18:00 and .* at 20:00/);
  await expectAccessible(page, 'orders');
  expect(await ordersOf(member)).toMatchObject([
    { status: 'scheduled', appointment: { location: { name: 'Sample lab Kiel 1' } } },
  ]);

  await press(page, 'Cancel appointment');
  await press(page, 'Yes, cancel it');
  await see(page, 'Book appointment');
  expect(await ordersOf(member)).toMatchObject([{ status: 'paid' }]);
});

it('acceptance 5: a gift code starts a membership, once', async () => {
  const admin = await app.openAs(shop.admin, '/console/gifts', { viewport: DESKTOP });
  await press(admin, 'Membership', 'radio');
  await press(admin, 'Make a code');
  const code = await admin.getByTestId('gift-code').textContent();
  await expectAccessible(admin, 'admin-gifts');

  const page = await app.openAs(await app.member(), '/app/shop');
  for (const answer of ['Your membership is active. Tests remaining: 1.', 'already used']) {
    await type(page, 'Gift code', code.toLowerCase());
    await press(page, 'Redeem code');
    await see(page, answer);
  }
  await page.context().setOffline(true);
  await see(page, 'Buying needs a connection.');
  expect(await page.getByRole('button', { name: 'Order', exact: true }).isDisabled()).toBe(true);
});

it("goes from a referral through a cut-off purchase, booking and results to the inviter's credit", async () => {
  const inviter = await app.openAs(await app.member(), '/app/profile/invite');
  const code = await inviter.getByTestId('referral-code').textContent();
  const friend = await app.member({ name: 'Ada Voss', onboarded: false });
  const page = await app.openAs(friend);
  await type(page, "A friend's code", code);
  await press(page, 'Use this code');
  await see(page, 'Your friend gets a credit');
  await press(page, 'Continue');
  await press(page, 'Finish');

  await press(page, 'Buy test');
  await page.route('**/payment', route => route.abort());
  await press(page, 'Pay €149.00');
  await see(page, 'cannot be reached');
  await page.unrouteAll();
  await page.goto('/');
  await press(page, 'Book appointment');
  await type(page, 'Postcode or town', '24199');
  await bookLastDay(page, /Sample lab Kiel 2/);

  const admin = await app.openAs(shop.admin, '/console', { viewport: DESKTOP });
  await press(admin, 'Blood drawn');
  await see(admin, 'At the laboratory');
  await expectAccessible(admin, 'admin-orders');
  await press(admin, 'Enter results');
  await type(admin, 'Name on the report', 'VOSS, Ada');
  await admin.getByLabel('Birth date on the report').fill('1988-04-17');
  await chooseFile(
    admin,
    await reportPdf([['Ferritin', '85', 'µg/L', '15 - 200']]),
    'Read the report'
  );
  await press(admin, 'Confirm results');
  await see(admin, 'Results in');

  await press(page, 'See the results');
  await see(page, 'Ferritin');
  await inviter.reload();
  await see(inviter, 'Your credit');
  await inviter.getByText('€20.00', { exact: true }).waitFor();
  await screenshot(inviter, 'referral');
});

it('lets staff import a location and change a price', async () => {
  const admin = await app.openAs(shop.admin, '/console/locations', { viewport: DESKTOP });
  const buffer = Buffer.from(
    'name;address;postcode;town;lat;lng;time zone;hours\nLabor Nord;Kai 1;24937;Flensburg;54,78;9,43;Europe/Berlin;Mon 07:00-09:00'
  );
  await chooseFile(admin, { name: 'places.csv', mimeType: 'text/csv', buffer }, 'Import CSV');
  await see(admin, 'Locations imported: 1.');
  await type(admin, 'Postcode or town', 'flens');
  await press(admin, /^Labor Nord/);
  await press(admin, 'Takes bookings', 'switch');
  await expectAccessible(admin, 'admin-location');
  await press(admin, 'Save');
  await see(admin, 'Closed');
  await press(admin, 'Catalogue', 'radio');
  await press(admin, /^Hormones/);
  await type(admin, 'Price in cents', '8100');
  await press(admin, 'Save');
  await see(admin, '€81.00');
});
