import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from '../../__tests__/harness';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it('predicts from logged days, and never lets an import overwrite one', async () => {
  const member = await server.member();
  await member.put('/me/cycle/2026-03-01', { flow: 'heavy' });
  expect((await member.put('/me/cycle/2026-03-29', { flow: 'light', mood: 2 })).body).toEqual({
    nextPeriodOn: '2026-04-26',
  });
  const days = ['2026-03-29', '2026-03-30'].map(date => ({ date, flow: 'medium' }));
  expect((await member.post('/me/cycle/imports', { days })).body).toEqual({ added: 1, kept: 1 });
  expect((await member.post('/me/cycle/imports', { days })).body).toEqual({ added: 0, kept: 2 });
  await member.delete('/me/cycle/2026-03-01');
  expect((await member.get('/me/cycle')).body.entries).toMatchObject([
    { flow: 'light', mood: 2, imported: false },
    { flow: 'medium', imported: true },
  ]);
  for (const date of ['2026-06-16', '2026-02-30', 'soon'])
    expect((await member.put(`/me/cycle/${date}`, { flow: 'light' })).status).toBe(422);
});

it('keeps the furthest progress in a lesson', async () => {
  const member = await server.member();
  for (const percent of [75, 25]) await member.put('/me/learning/reading-results', { percent });
  expect((await member.get('/me/learning')).body).toEqual({ 'reading-results': 75 });
  expect((await member.put('/me/learning/unknown', { percent: 5 })).status).toBe(404);
});
