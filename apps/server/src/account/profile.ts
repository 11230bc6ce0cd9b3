import type { Account, ProfileInput } from '@vena/core/account';

import type { Scope } from '../access';

export function describeAccount({
  id,
  email,
  role,
  sample,
  onboarded,
  consents,
  profile,
}: Scope): Account {
  return { ...profile, id, email, role, sample, onboarded, consents };
}

export async function changeProfile(
  me: Scope,
  { onboarded = me.onboarded, ...changes }: ProfileInput
): Promise<void> {
  const before = me.profile;
  await me.saveDetails({ profile: { ...before, ...changes }, onboarded });
  await me.emit('profileChanged', { before });
}
