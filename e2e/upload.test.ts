import { expect, it } from 'vitest';

import { expectAccessible, press, see, setUpApp, type } from './support';
import { chooseFile, reportPdf } from './support/reports';

const app = setUpApp();
const LDL = ['LDL Cholesterol', '4.2', 'mmol/L', '0 - 3.0'];
const savedTests = async member => (await member.get('/me/tests')).body.items;

it('acceptance 2: an uploaded LDL of 4.2 shows as high, with one trend point', async () => {
  const member = await app.member();
  const page = await app.openAs(member);
  await press(page, 'Upload results');
  await see(page, 'Enter by hand');
  await expectAccessible(page, 'upload');
  await chooseFile(page, await reportPdf([LDL]));
  await see(page, 'Range 0–3');
  await press(page, 'Confirm results');
  await press(page, /^LDL cholesterol.*High/i);
  await see(page, 'Why it matters');
  await see(page, /^High$/);
  expect(await page.getByTestId('trend-point').count()).toBe(1);
  expect(await savedTests(member)).toMatchObject([{ source: 'upload', drawnAt: '2025-12-14' }]);
});

it('acceptance 3: "abc" gets an inline error, and nothing is saved', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/app/upload');
  await press(page, 'Enter by hand');
  await page.getByLabel('Date of the blood draw').fill('2025-12-14');
  await press(page, 'Add a marker');
  await type(page, 'Search markers', 'GPT');
  await expectAccessible(page, 'marker-picker');
  await press(page, 'ALT');
  await type(page, 'Value', 'abc');
  await press(page, 'Done');
  await press(page, 'Confirm results');
  await see(page, 'Nothing was saved');
  await page.getByTestId('row-ALT').getByText('Enter a number').waitFor();
  expect(await savedTests(member)).toEqual([]);

  await type(page, 'ALT value', '<7,5');
  await press(page, 'Confirm results');
  await expect
    .poll(() => savedTests(member))
    .toMatchObject([{ results: [{ markerCode: 'ALT', value: 7.5, comparator: '<' }] }]);
});

it('puts a doubtful row first, shows its line, and keeps the table over a restart', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/app/upload');
  await chooseFile(
    page,
    await reportPdf([
      LDL,
      ['Potassium', '42', 'mmol/L', '3.5 - 5.2'],
      ['Troponin I', '88 H', 'ng/L', '< 34'],
    ])
  );
  await see(page, '1 to check');
  expect(await page.getByTestId(/^row-/).first().getAttribute('data-testid')).toBe('row-POTASSIUM');
  await expectAccessible(page, 'table');
  await press(page, 'See it on the page');
  await page
    .getByRole('img', { name: 'This line on your report' })
    .first()
    .waitFor({ state: 'attached' });
  await expectAccessible(page, 'row');
  await type(page, 'Value', '4.2');
  await press(page, 'Done');
  await page.waitForTimeout(500);
  await page.reload();

  await press(page, 'Confirm results');
  await see(page, 'Check the row marked in yellow first.');
  await press(page, 'Potassium looks right');
  await press(page, 'Confirm results');
  await expect.poll(async () => (await savedTests(member)).length).toBe(1);
  const [test] = await savedTests(member);
  expect(test.results.map(({ value }) => value)).toEqual([4.2, 4.2]);
  expect(test.others).toEqual([
    expect.objectContaining({ name: 'Troponin I', value: '88', flag: 'high' }),
  ]);

  await page.goto(`/app/reports/${test.fileId}`);
  await page
    .getByRole('img', { name: 'A page of the report' })
    .first()
    .waitFor({ state: 'attached' });
  await expectAccessible(page, 'original');
  await page.goto(`/app/tests/${test.id}/edit`);
  await type(page, 'LDL cholesterol value', '2.4');
  await press(page, 'Confirm results');
  await expect
    .poll(async () => (await member.get('/me/markers/LDL')).body.points)
    .toMatchObject([{ siValue: 2.4, flag: 'optimal' }]);
});

it('gives an empty table and the reason for a broken file, and saves a typed test once back online', async () => {
  const member = await app.member();
  const page = await app.openAs(member, '/app/upload');
  await chooseFile(page, {
    name: 'report.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4 cut short'),
  });
  await see(page, 'You can enter the results by hand below.');
  await see(page, '0 results');
  await page.context().setOffline(true);
  await page.getByLabel('Date of the blood draw').fill('2025-12-14');
  await press(page, 'Add a marker');
  await press(page, 'White cell count');
  await type(page, 'Value', '6200');
  await press(page, 'Done');
  await see(page, 'far from any usual');
  await press(page, /^White cell count unit/);
  await press(page, '/µL', 'radio');
  await press(page, 'Done');
  await press(page, 'Add a marker');
  await press(page, 'Potassium');
  await type(page, 'Value', '6.8');
  await press(page, 'Done');
  await press(page, 'Confirm results');
  await see(page, 'Saved on this device');
  await see(page, 'can be dangerous');
  await page.context().setOffline(false);
  await expect
    .poll(() => savedTests(member))
    .toMatchObject([{ results: [{ siValue: 6.8, critical: true }, { siValue: 6.2 }] }]);
});
