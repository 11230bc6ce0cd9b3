import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { addLdl, askCoach, openCoach } from './client';
import { startMockModel } from '../../../../../packages/coach/src/model/__tests__/mockModel';
import { startTestServer } from '../../__tests__/harness';

let server, model;
beforeAll(async () => {
  model = await startMockModel();
  server = await startTestServer({ languageModel: model.settings });
});
afterAll(async () => {
  await server.close();
  model.close();
});

const lastPrompt = () => JSON.stringify(model.requests.at(-1).messages);

it('leaves a deleted memory out of every later prompt, history included', async () => {
  const member = await server.member();
  await addLdl(member);
  await askCoach(server, member, 'I am vegan');
  await askCoach(server, member, 'I am allergic to nuts');
  await askCoach(server, member, 'What is my LDL?');
  expect(lastPrompt()).toMatch(/vegan/);

  const { items } = (await member.get('/me/memories')).body;
  await member.delete(`/me/memories/${items.find(({ summary }) => /vegan/.test(summary)).id}`);
  await askCoach(server, member, 'What is my LDL?');
  expect(lastPrompt()).not.toMatch(/vegan/i);
  expect(lastPrompt()).toMatch(/nuts/);

  await askCoach(server, member, 'Forget that I am allergic to nuts');
  await askCoach(server, member, 'What is my LDL?');
  expect(lastPrompt()).not.toMatch(/allergic to nuts/i);
});

it('is never asked about an emergency or a change of medicine', async () => {
  const member = await server.member();
  const before = model.requests.length;
  await askCoach(server, member, 'Should I stop my statin?');
  await askCoach(server, member, 'I have crushing chest pain');
  expect(model.requests).toHaveLength(before);
});

it('stops on request, keeps what was said, and answers one message at a time', async () => {
  const member = await server.member();
  await addLdl(member);
  const coach = await openCoach(server, await member.token());
  model.play('Your LDL is 4.2 mmol/L. And', 'STALL');
  coach.send({ type: 'ask', text: 'What is my LDL?' });
  expect(await coach.next()).toEqual({ type: 'delta', text: 'Your LDL is 4.2 mmol/L. ' });
  expect(await coach.ask('And HDL?')).toMatchObject({ code: 'busy' });
  coach.send({ type: 'stop' });
  expect((await coach.finish()).deltas).toEqual([expect.stringContaining('not medical advice')]);
  await model.requests.at(-1).closed;
  expect((await member.get('/me/coach/messages')).body.items).toMatchObject([
    { status: 'stopped', reply: 'Your LDL is 4.2 mmol/L. ' },
  ]);
});

it('has the whole built-in answer ready after a dropped connection', async () => {
  const member = await server.member();
  await addLdl(member);
  const id = randomUUID();
  const coach = await openCoach(server, await member.token());
  model.play('Let me look. Your', 'STALL');
  coach.send({ type: 'ask', text: 'What is my LDL?', id });
  await coach.next();
  coach.socket.terminate();
  await model.requests.at(-1).closed;
  expect((await askCoach(server, member, 'What is my LDL?', id)).text).toContain('4.2 mmol/L');
  expect((await member.get('/me/coach/messages')).body.items).toMatchObject([
    { id, status: 'finished' },
  ]);
});
