import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import WebSocket from 'ws';

import { openCase, PROFILE } from './clinic';
import { startTestServer } from '../../__tests__/harness';

const received = [];
const PATIENCE = { timeout: 15_000 };
let server, smtp, smtpUrl, doctors;
let greet = accept => accept();

const mailsTo = ({ email }) => received.filter(mail => mail.includes(`To: ${email}`));

beforeAll(async () => {
  smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) => greet(accept),
    onData: (stream, _session, done) => text(stream).then(mail => (received.push(mail), done())),
  });
  // A killed sender resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await startTestServer({
    now: new Date(),
    smtp: { url: smtpUrl, from: 'vena@example.test' },
  });
  doctors = [
    await server.staff('doctor', '<b>Dr Lind</b>'),
    await server.staff('doctor', 'Dr Okafor'),
  ];
});
afterAll(async () => {
  await server.close();
  await new Promise(resolve => smtp.close(resolve));
});

test('of two doctors racing for a case, one gets it, and one letter goes out', async () => {
  const { member, casePath: first, test: saved } = await openCase(server);
  const paths = [first];
  while (paths.length < 8)
    paths.push(
      `/doctor/tests/${(await member.post('/me/tests', { drawnAt: saved.drawnAt, results: [{ markerCode: 'LDL', value: 4, unit: 'mmol/L' }] })).body.id}`
    );
  const race = async (path, body) =>
    (await Promise.all(doctors.map(doctor => doctor.post(path, body))))
      .map(({ status }) => status)
      .sort();
  for (const [index, path] of paths.entries()) {
    if (index % 2) expect(await race(`${path}/claim`)).toEqual([204, 422]);
    expect(await race(`${path}/letter`, { text: 'Mine' })).toEqual([204, 422]);
  }
  expect((await member.get('/me/notifications')).body.items).toHaveLength(paths.length);
});

test('mail is plain text that holds no result, no name and nothing that anyone typed', async () => {
  const { member, casePath } = await openCase(
    server,
    { POTASSIUM: 6.8 },
    { ...PROFILE, name: '<i>Maya</i>' }
  );
  await doctors[0].post(`${casePath}/letter`, { text: '<script>Potassium</script>' });
  await vi.waitFor(
    () => expect([member, ...doctors].map(to => mailsTo(to).length)).toEqual([1, 1, 1]),
    PATIENCE
  );
  expect(mailsTo(doctors[1])[0]).toContain('Subject: An urgent case is waiting');
  for (const mail of [member, ...doctors].flatMap(mailsTo)) {
    expect(mail).toContain('Content-Type: text/plain');
    expect(mail).not.toMatch(/potassium|6\.8|Maya|Lind|<\/|html/i);
  }
});

test('an open app is signalled at once, and a socket with a bad token is closed', async () => {
  const { member, casePath } = await openCase(server);
  const connect = token => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/signals`);
    return socket.on('open', () => socket.send(token));
  };
  expect((await once(connect('not a token'), 'close'))[0]).toBe(1008);
  const socket = connect(await member.token());
  await once(socket, 'message');
  const [[frame]] = await Promise.all([
    once(socket, 'message'),
    doctors[0].post(`${casePath}/letter`, { text: 'Hello' }),
  ]);
  expect(String(frame)).toBe('changed');
  socket.close();
});

test.skipIf(!process.env.DATABASE_URL)(
  'a server killed between letter and delivery leaves exactly one notification and one mail',
  async () => {
    const { member, casePath, thread } = await openCase(server);
    await server.sweep();
    const doomed = spawn(
      process.execPath,
      ['--import', 'tsx', fileURLToPath(new URL('../../cli/main.ts', import.meta.url)), 'serve'],
      {
        env: {
          ...process.env,
          HOST: '127.0.0.1',
          PORT: '0',
          DATABASE_URL: server.databaseUrl,
          VENA_DATA_DIR: server.dataDir,
          VENA_LOG_LEVEL: 'silent',
          SMTP_URL: smtpUrl,
          VENA_MAIL_FROM: 'vena@example.test',
        },
        stdio: ['ignore', 'pipe', 'inherit'],
      }
    );
    const exited = once(doomed, 'exit');
    const letter = { text: 'Sent just before the crash' };
    const headers = { 'idempotency-key': 'one-letter' };
    try {
      const [url] = /http\S+/.exec(await once(doomed.stdout, 'data'));
      // It dies as it reaches for the mail server: after the commit, and before anything is delivered.
      greet = () => doomed.kill('SIGKILL');
      await fetch(`${url}${casePath}/letter`, {
        method: 'POST',
        headers: {
          ...headers,
          'content-type': 'application/json',
          authorization: `Bearer ${await doctors[0].token()}`,
        },
        body: JSON.stringify(letter),
      }).catch(() => null);
      expect(await exited).toEqual([null, 'SIGKILL']);
    } finally {
      doomed.kill('SIGKILL');
      greet = accept => accept();
    }
    expect([(await thread()).letter, mailsTo(member)]).toEqual([letter.text, []]);

    expect((await doctors[0].post(`${casePath}/letter`, letter, headers)).status).toBe(204);
    for (const minutes of [10, 10]) {
      server.advance({ minutes });
      await server.sweep();
    }
    expect((await member.get('/me/notifications?pending=true')).body.items).toHaveLength(1);
    expect(mailsTo(member)).toHaveLength(1);
  },
  90_000
);
