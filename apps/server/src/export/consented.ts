import { randomUUID } from 'node:crypto';

import type { ConsentPurpose } from '@vena/core/account';
import { ageOn } from '@vena/core/dates';

import { outsideTransaction, Scope } from '../access';
import type { Services } from '../services';
import { loadTests } from '../tests';

async function openConsenting(services: Services, purpose: ConsentPurpose): Promise<Scope[]> {
  const users = await services.unrestricted
    .selectFrom('users')
    .select(['id', 'email', 'role', 'sample', 'wrappedKey', 'details'])
    .where('role', '=', 'member')
    .where('sample', '=', false)
    // Anyone can register any address, so news goes only to confirmed ones.
    .$if(purpose === 'marketing', members => members.where('emailVerified', '=', true))
    .execute();
  return users
    .map(user => new Scope(services, outsideTransaction(services), user))
    .filter(member => member.consents[purpose]);
}

/** Under an id made for this list alone, with the year for the date and the decade for the age. */
async function listResults(member: Scope): Promise<object[]> {
  const participant = randomUUID();
  const { sex, birthDate } = member.profile;
  return (await loadTests(member)).flatMap(({ drawnAt, results }) =>
    results
      .filter(result => !result.calculated)
      .map(({ series, comparator, siValue }) => ({
        participant,
        sex,
        ageFrom: birthDate && Math.floor(ageOn(birthDate, drawnAt) / 10) * 10,
        year: drawnAt.slice(0, 4),
        marker: series,
        comparator,
        siValue,
      }))
  );
}

/** All that the operator gets for each optional purpose, from the members who consent to it now. */
export const CONSENTED = {
  analytics: (services: Services): Promise<object[]> =>
    services.unrestricted
      .selectFrom('usageCounts')
      .selectAll()
      .orderBy('day')
      .orderBy('route')
      .execute(),
  marketing: async (services: Services): Promise<object[]> =>
    (await openConsenting(services, 'marketing')).map(({ email }) => ({ email })),
  research: async (services: Services): Promise<object[]> => {
    const rows = [];
    for (const member of await openConsenting(services, 'research'))
      rows.push(...(await listResults(member)));
    return rows;
  },
};
