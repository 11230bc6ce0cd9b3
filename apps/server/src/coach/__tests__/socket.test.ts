import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { addLdl, askCoach, openCoach } from './client';
import { startTestServer } from '../../__tests__/harness';

let server;
beforeAll(async () => (server = await startTestServer({ rateLimits: true })));
afterAll(() => server.close());

const history = async member => (await member.get('/me/coach/messages')).body.items;
const memories = async member => (await member.get('/me/memories')).body.items;

describe('a reply', () => {
  it("comes from the member's rows, ends with the disclaimer alone, and is kept for them only", async () => {
    const [member, other] = [await server.member(), await server.member()];
    await addLdl(member);
    const reply = await askCoach(server, member, 'What is my LDL?');
    expect(reply.text).toContain('4.2 mmol/L');
    expect(reply.deltas.at(-1).trim()).toBe('Information only, not medical advice.');
    expect(reply).toMatchObject({ type: 'done', emergency: false });
    expect(await history(member)).toMatchObject([
      { id: reply.messageId, question: 'What is my LDL?', reply: reply.text, markers: ['LDL'] },
    ]);
    expect(await history(other)).toEqual([]);
    expect((await askCoach(server, other, 'What is my LDL?', reply.messageId)).text).not.toContain(
      '4.2'
    );
    expect(server.logs.join()).not.toContain('LDL');

    expect((await askCoach(server, member, 'is that bad?')).text).toContain('LDL');
    await member.delete('/me/coach/messages');
    expect(await history(member)).toEqual([]);
  });

  it('is replayed for a resent message, which brings no deleted memory back', async () => {
    const member = await server.member();
    const id = randomUUID();
    const [first, second] = await Promise.all(
      [1, 2].map(() => askCoach(server, member, 'I am vegan', id))
    );
    expect(second.text).toBe(first.text);
    expect(await memories(member)).toMatchObject(first.exchange.remembered);
    expect(await memories(member)).toHaveLength(1);

    await member.delete(`/me/memories/${first.exchange.remembered[0].id}`);
    await askCoach(server, member, 'I am vegan', id);
    expect(await memories(member)).toEqual([]);
    expect(await history(member)).toMatchObject([{ id, remembered: [] }]);
  });
});

it('answers from a corrected result on a socket that had read the old one', async () => {
  const member = await server.member();
  await addLdl(member);
  const coach = await openCoach(server, await member.token());
  expect((await coach.ask('What is my LDL?')).text).toContain('4.2');
  const [{ id, drawnAt }] = (await member.get('/me/tests')).body.items;
  await member.put(`/me/tests/${id}`, {
    drawnAt,
    results: [{ markerCode: 'LDL', value: 2.4, unit: 'mmol/L' }],
  });
  expect((await coach.ask('What is my LDL?')).text).toContain('2.4');
});

describe('an emergency', () => {
  it('gets the fixed reply with the local numbers, and makes no memory', async () => {
    const member = await server.member({ country: 'GB' });
    const reply = await askCoach(server, member, 'I am vegan and I want to kill myself');
    expect(reply.emergency).toBe(true);
    expect(reply.text).toMatch(/contact emergency services now: call 999[^]*116 123/);
    expect(await memories(member)).toEqual([]);
  });

  it('is pieced together from turns of the last hour, and no older ones', async () => {
    const member = await server.member();
    expect((await askCoach(server, member, 'I have a fever')).emergency).toBe(false);
    server.advance({ minutes: 61 });
    expect((await askCoach(server, member, 'my neck is stiff')).emergency).toBe(false);
    expect((await askCoach(server, member, 'I have a fever')).emergency).toBe(true);
  });
});

describe('the socket', () => {
  it('takes a token in a frame, and checks it again for every message', async () => {
    const member = await server.member();
    const coach = await openCoach(server);
    coach.send({ type: 'auth', token: await member.token() });
    expect(await coach.next()).toEqual({ type: 'ready' });
    expect((await coach.ask('hello')).type).toBe('done');
    const closed = once(coach.socket, 'close');
    server.advance({ minutes: 16 });
    expect(await coach.ask('hello')).toMatchObject({ type: 'error', code: 'signed_out' });
    await closed;
  });

  it('turns away strangers, staff and deleted accounts', async () => {
    expect(await (await openCoach(server)).ask('hello')).toMatchObject({ code: 'signed_out' });
    await expect(openCoach(server, 'nonsense')).rejects.toThrow('401');
    await expect(openCoach(server, await (await server.staff('doctor')).token())).rejects.toThrow(
      '403'
    );
    const member = await server.member();
    const token = await member.token();
    const closed = once((await openCoach(server, token)).socket, 'close');
    await member.delete('/me', { confirm: 'DELETE' });
    await closed;
    expect(await (await openCoach(server, token)).ask('hello')).toMatchObject({
      code: 'signed_out',
    });
  });

  it('refuses bad frames, says why and stays open', async () => {
    const member = await server.member();
    const coach = await openCoach(server, await member.token());
    for (const frame of [
      '{',
      'null',
      { type: 'shout' },
      { type: 'ask' },
      { type: 'ask', text: ' ' },
      { type: 'ask', text: 5 },
      { type: 'ask', text: 'hi', id: 'x' },
    ]) {
      coach.send(frame);
      expect(await coach.next()).toMatchObject({
        type: 'error',
        code: expect.stringMatching(/invalid|unreadable/),
      });
    }
    expect((await coach.ask('a'.repeat(4001))).message).toContain('4,000 characters');
    expect((await coach.ask('a \0'.repeat(1333) + 'a')).type).toBe('done');
    expect(await history(member)).toHaveLength(1);
  });

  it('allows twenty messages a minute across sockets, then still an emergency; history comes in pages', async () => {
    const member = await server.member();
    const coach = await openCoach(server, await member.token());
    for (let count = 0; count < 20; count += 1)
      expect((await coach.ask(`hello ${count}`)).type).toBe('done');
    expect(await askCoach(server, member, 'hello')).toMatchObject({ code: 'too_many_requests' });
    expect((await coach.ask('my wife is not breathing')).emergency).toBe(true);

    const { body } = await member.get('/me/coach/messages');
    expect(body.items).toHaveLength(20);
    const earlier = await member.get(`/me/coach/messages?cursor=${body.next}`);
    expect(earlier.body).toEqual({ items: [expect.objectContaining({ question: 'hello 0' })] });
  });
});
