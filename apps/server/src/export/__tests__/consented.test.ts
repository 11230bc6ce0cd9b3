import { expect, it, onTestFinished } from 'vitest';

import { CONSENTED } from '..';
import { ldlTest, query } from '../../__tests__/fixtures';
import { startTestServer } from '../../__tests__/harness';

it('gives the operator only what a member consents to at present', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [willing, unwilling] = [
    await server.member({ name: 'Maya', sex: 'female', birthDate: '1988-04-17' }),
    await server.member(),
  ];
  const consent = granted =>
    willing.patch('/me/consents', { analytics: granted, marketing: granted, research: granted });
  const list = purpose => CONSENTED[purpose](server.services);
  await consent(true);
  for (const member of [willing, unwilling]) await member.post('/me/tests', ldlTest(2.5));
  expect(await list('marketing')).toEqual([]);
  await query(server, 'update users set email_verified = true');
  expect(await list('marketing')).toEqual([{ email: willing.email }]);
  expect(await list('research')).toEqual([
    {
      participant: expect.not.stringContaining(willing.id),
      sex: 'female',
      ageFrom: 30,
      year: '2026',
      marker: 'LDL',
      comparator: null,
      siValue: 2.5,
    },
  ]);

  await consent(false);
  await willing.post('/me/tests', ldlTest(2.6));
  expect([await list('marketing'), await list('research')]).toEqual([[], []]);
  expect(await list('analytics')).toContainEqual({
    day: '2026-06-15',
    route: 'POST /me/tests',
    count: 1,
  });
});
