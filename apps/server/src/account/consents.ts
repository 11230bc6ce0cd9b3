import type { Generated } from 'kysely';

import {
  CONSENT_PURPOSES,
  type ConsentPurpose,
  type Consents,
  type ConsentsInput,
} from '@vena/core/account';

import type { Scope } from '../access';

type Purpose = ConsentPurpose | 'health_data';

declare module '../database/tables' {
  interface Tables {
    consentChanges: {
      id: Generated<string>;
      userId: string;
      purpose: Purpose;
      granted: boolean;
      changedAt: Date;
    };
  }
}

export async function recordConsents(me: Scope, changes: [Purpose, boolean][]): Promise<void> {
  await me
    .insertInto(
      'consentChanges',
      changes.map(([purpose, granted]) => ({ purpose, granted, changedAt: me.now }))
    )
    .execute();
}

export async function changeConsents(me: Scope, input: ConsentsInput): Promise<Consents> {
  const before = me.consents;
  const changes = CONSENT_PURPOSES.filter(purpose => input[purpose] === !before[purpose]).map(
    (purpose): [Purpose, boolean] => [purpose, !before[purpose]]
  );
  if (changes.length === 0) return before;
  await me.saveDetails({ consents: { ...before, ...Object.fromEntries(changes) } });
  await recordConsents(me, changes);
  await me.emit('consentsChanged', { before });
  return me.consents;
}

export function listConsentChanges(
  me: Scope
): Promise<{ purpose: Purpose; granted: boolean; changedAt: Date }[]> {
  return me
    .selectFrom('consentChanges')
    .select(['purpose', 'granted', 'changedAt'])
    .orderBy('id', 'desc')
    .execute();
}
