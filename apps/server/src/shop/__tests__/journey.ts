import { randomUUID } from 'node:crypto';

export const ANNA = { name: 'Anna Müller', birthDate: '1988-04-17', sex: 'female' };
export const RESULTS = {
  patient: { name: 'MUELLER, Anna Maria', birthDate: ANNA.birthDate },
  drawnAt: '2026-06-15',
  results: [{ markerCode: 'LDL', value: 4.2, unit: 'mmol/L' }],
};

/** The steps from shop to results, for tests that need an order at some stage. */
export async function openShop(server) {
  const admin = await server.staff('admin', 'Sam');
  const products = (await admin.get('/products')).body.items;
  const idOf = name => products.find(product => product.name === name).id;
  const order = (member, ...names) => member.post('/me/orders', { productIds: names.map(idOf) });
  const gift = async (name, expiresAt = '2099-01-01') =>
    (await admin.post('/admin/gift-codes', { productId: idOf(name), expiresAt })).body.code;

  async function buy(member, ...names) {
    const { body } = await order(member, ...names);
    return body.totalCents
      ? (await member.post(`/me/orders/${body.id}/payment`, { paymentRef: randomUUID() })).body
      : body;
  }

  async function firstSlot(member) {
    const { id } = (await member.get('/locations?search=Kiel')).body.items.find(
      ({ seats }) => seats === 1
    );
    return { locationId: id, startsAt: (await member.get(`/locations/${id}/slots`)).body.items[0] };
  }

  const book = async (member, { id }, slot) =>
    member.put(`/me/orders/${id}/appointment`, slot ?? (await firstSlot(member)));

  async function draw(member) {
    const bought = await buy(member, 'Single test');
    await book(member, bought);
    await admin.post(`/admin/orders/${bought.id}/complete`);
    return bought;
  }

  async function earnCredit(inviter) {
    const friend = await server.member(ANNA);
    await friend.post('/me/referral', {
      code: (await inviter.get('/me/wallet')).body.referralCode.toLowerCase(),
    });
    await admin.post(`/admin/orders/${(await draw(friend)).id}/results`, RESULTS);
    return friend;
  }

  return { admin, idOf, order, gift, buy, firstSlot, book, draw, earnCredit };
}
