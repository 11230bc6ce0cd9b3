import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { ANNA, openShop, RESULTS } from './journey';
import { startTestServer } from '../../__tests__/harness';

const NOW = '2026-06-15T09:00:00Z';
let server, shop, member;
const wallet = async (who = member) => (await who.get('/me/wallet')).body;
const latest = async () => (await member.get('/me/orders')).body.items[0];

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  shop = await openShop(server);
});
beforeEach(async () => {
  server.setTime(NOW);
  member = await server.member(ANNA);
});
afterAll(() => server.close());

describe('checkout', () => {
  it("is at the server's price, and takes each payment once", async () => {
    const [first, second] = [
      (await shop.order(member, 'Single test', 'Iron')).body,
      (await shop.order(member, 'Single test')).body,
    ];
    expect(first).toMatchObject({
      status: 'awaiting_payment',
      totalCents: 17800,
      markerCodes: expect.arrayContaining(['LDL', 'FERRITIN']),
    });
    const pay = ({ id }) => member.post(`/me/orders/${id}/payment`, { paymentRef: 'receipt-1' });
    expect((await pay(first)).body).toMatchObject({ status: 'paid', appointment: null });
    expect((await pay(first)).status).toBe(200);
    expect((await pay(second)).body.code).toBe('payment_used');
    expect((await shop.order(member, 'Iron')).status).toBe(422);
  });

  it('waits for staff to confirm a payment in production', async () => {
    server.services.settings.mode = 'production';
    const order = await shop
      .buy(member, 'Membership')
      .finally(() => (server.services.settings.mode = 'local'));
    expect([
      order.status,
      (await wallet()).membership,
      (await shop.book(member, order)).status,
    ]).toEqual(['awaiting_payment', null, 422]);
    expect((await shop.admin.get('/admin/orders?view=payment')).body.items).toMatchObject([
      { id: order.id, memberName: ANNA.name },
    ]);
    await shop.admin.post(`/admin/orders/${order.id}/confirm-payment`);
    expect((await latest()).status).toBe('paid');
  });

  it('gives a membership one test a year', async () => {
    await shop.buy(member, 'Membership');
    expect((await wallet()).membership).toEqual({ endsOn: '2027-06-14', testsRemaining: 0 });
    expect((await shop.order(member, 'Membership')).body.message).toMatch(/renew after/);
    expect((await shop.buy(member, 'Single test')).status).toBe('paid');
    server.advance({ days: 365 });
    expect(await shop.buy(member, 'Membership')).toMatchObject({
      status: 'paid',
      totalCents: 19900,
    });
  });
});

describe('a gift code', () => {
  it('works once, in any case and spacing, and stays used after its account is deleted', async () => {
    const code = await shop.gift('Membership');
    expect(
      (await member.post('/me/gift-codes', { code: code.toLowerCase().replaceAll('-', ' ') })).body
    ).toEqual({ testsRemaining: 1 });
    const order = await shop.buy(member, 'Membership');
    expect([order.totalCents, (await wallet()).membership.testsRemaining]).toEqual([0, 0]);
    await shop.admin.post(`/admin/orders/${order.id}/cancel`);
    await shop.admin.post(`/admin/orders/${order.id}/refund`);
    expect((await wallet()).membership.testsRemaining).toBe(1);
    await member.delete('/me', { confirm: 'DELETE' });
    expect((await (await server.member()).post('/me/gift-codes', { code })).body.message).toMatch(
      /already used/
    );
  });

  it('holds through its last day', async () => {
    const codes = [
      await shop.gift('Single test', '2026-06-16'),
      await shop.gift('Single test', '2026-06-16'),
    ];
    server.advance({ days: 1 });
    await member.post('/me/gift-codes', { code: codes[0] });
    expect(await latest()).toMatchObject({ status: 'paid', totalCents: 0 });
    server.advance({ days: 1 });
    expect((await member.post('/me/gift-codes', { code: codes[1] })).body.code).toBe(
      'expired_code'
    );
  });
});

describe('a referral', () => {
  it("earns 2,000 cents once, for the friend's first lab test and not for an upload", async () => {
    const uploader = await server.member(ANNA);
    await uploader.post('/me/referral', { code: (await wallet()).referralCode });
    await uploader.post('/me/tests', RESULTS);
    expect((await wallet()).creditsCents).toBe(0);
    const friend = await shop.earnCredit(member);
    await shop.admin.post(`/admin/orders/${(await shop.draw(friend)).id}/results`, RESULTS);
    expect((await wallet()).creditsCents).toBe(2000);
    expect(
      (await member.post('/me/referral', { code: (await wallet()).referralCode })).body.message
    ).toMatch(/your own/);

    const { body: order } = await shop.order(member, 'Single test');
    expect([order.totalCents, (await wallet()).creditsCents]).toEqual([12900, 0]);
    await member.post(`/me/orders/${order.id}/cancel`);
    expect((await wallet()).creditsCents).toBe(2000);
  });
});

describe('an appointment', () => {
  it('fills its slot, and can be cancelled until two hours before', async () => {
    const [order, slot] = [await shop.buy(member, 'Single test'), await shop.firstSlot(member)];
    expect((await shop.book(member, order, slot)).body).toMatchObject({
      status: 'scheduled',
      appointment: { startsAt: slot.startsAt },
    });
    const other = await server.member(ANNA);
    expect((await shop.book(other, await shop.buy(other, 'Single test'), slot)).body.code).toBe(
      'slot_taken'
    );
    const cancel = () => member.delete(`/me/orders/${order.id}/appointment`);
    server.setTime(Date.parse(slot.startsAt) - 119 * 60_000);
    expect([(await cancel()).body.code, (await latest()).appointment.status]).toEqual([
      'too_late',
      'booked',
    ]);
    server.advance({ minutes: -1 });
    expect((await cancel()).body).toMatchObject({ status: 'paid', appointment: null });
  });

  it("follows the location's clock through the end of summer time", async () => {
    server.setTime('2026-10-22T12:00:00Z');
    const { items } = (
      await member.get(`/locations/${(await shop.firstSlot(member)).locationId}/slots`)
    ).body;
    expect(
      ['2026-10-23', '2026-10-25', '2026-10-26'].map(day =>
        items.find(start => start.startsWith(day))?.slice(11, 16)
      )
    ).toEqual(['05:30', undefined, '06:30']);
  });

  it('returns its order to paid when missed', async () => {
    const order = await shop.buy(member, 'Single test');
    await shop.book(member, order);
    expect((await shop.admin.post(`/admin/orders/${order.id}/miss`)).body.code).toBe('too_early');
    server.advance({ days: 7 });
    await shop.admin.post(`/admin/orders/${order.id}/miss`);
    expect(await latest()).toMatchObject({ status: 'paid', appointment: { status: 'missed' } });
  });
});

describe('lab results', () => {
  it('go only to the person named, who is told, and run the review rule', async () => {
    const { id } = await shop.draw(member);
    const enter = changes =>
      shop.admin.post(`/admin/orders/${id}/results`, { ...RESULTS, ...changes });
    const overdue = async () =>
      (await shop.admin.get('/admin/orders?view=overdue')).body.items.map(order => order.id);
    expect(await overdue()).toEqual([]);
    server.advance({ days: 1, minutes: 1 });
    expect(await overdue()).toEqual([id]);
    expect((await enter({ patient: { ...RESULTS.patient, name: 'Hanna Müller' } })).body.code).toBe(
      'wrong_patient'
    );
    expect(
      (await enter({ patient: { ...RESULTS.patient, birthDate: '1988-07-14' } })).body.code
    ).toBe('wrong_patient');
    expect(
      (await enter({ results: [{ markerCode: 'LDL', value: 'abc', unit: 'mmol/L' }] })).status
    ).toBe(422);
    const { testId } = (await enter()).body;
    expect(await latest()).toMatchObject({ status: 'resulted', testId });
    expect((await member.get('/me/tests')).body.items).toMatchObject([
      { source: 'lab', status: 'in_review' },
    ]);
    expect((await member.get('/me/notifications')).body.items[0].title).toBe('Your results are in');
    expect((await enter()).status).toBe(422);
  });
});

describe.runIf(process.env.DATABASE_URL)('of 50 callers at once, one wins', () => {
  const fifty = work => Promise.all(Array.from({ length: 50 }, (_, index) => work(index)));
  const winners = answers => answers.filter(({ status }) => status < 300).length;

  it('a gift code and a slot', async () => {
    const [rivals, code, slot] = [
      await fifty(() => server.member(ANNA)),
      await shop.gift('Membership'),
      await shop.firstSlot(member),
    ];
    expect(winners(await fifty(at => rivals[at].post('/me/gift-codes', { code })))).toBe(1);
    const orders = await fifty(at => shop.buy(rivals[at], 'Single test'));
    expect(winners(await fifty(at => shop.book(rivals[at], orders[at], slot)))).toBe(1);
  });

  it('a membership test', async () => {
    await member.post('/me/gift-codes', { code: await shop.gift('Membership') });
    expect(winners(await fifty(() => shop.order(member, 'Membership')))).toBe(1);
  });

  it('a credit balance', async () => {
    await shop.earnCredit(member);
    const answers = await fifty(() => shop.order(member, 'Single test'));
    expect(answers.map(({ body }) => body.creditsUsedCents).filter(Boolean)).toEqual([2000]);
  });
});
