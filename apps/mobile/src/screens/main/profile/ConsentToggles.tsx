import type { ReactNode } from 'react';

import { Card, Notice, Text, Toggle } from '@/components/common';
import { useAccount, useAppDispatch, useTask } from '@/hooks';
import { saveConsents } from '@/store/api/session';
import type { ConsentPurpose } from '@vena/core/account';

const PURPOSES: Record<ConsentPurpose, { label: string; hint: string }> = {
  analytics: { label: 'Analytics', hint: 'Counts of how the app is used, never your results.' },
  marketing: { label: 'Marketing', hint: 'News and offers by email.' },
  research: { label: 'Research', hint: 'Use of your data, without your name, in health research.' },
  wearables: {
    label: 'Wearables',
    hint: 'Sleep, HRV, resting pulse and steps beside your results, and for the coach.',
  },
};

export function ConsentToggles({ purposes }: { purposes: readonly ConsentPurpose[] }): ReactNode {
  const dispatch = useAppDispatch();
  const { consents } = useAccount();
  const { run, problem } = useTask();
  return (
    <>
      <Card>
        <Text type="label">Health data: given when you signed up</Text>
        <Text type="small" tone="secondary">
          Vena needs this to explain your results and to let a doctor review flagged ones. Deleting
          your account withdraws it.
        </Text>
      </Card>
      <Card>
        {purposes.map(purpose => (
          <Toggle
            key={purpose}
            {...PURPOSES[purpose]}
            value={consents[purpose]}
            onChange={granted => run(() => dispatch(saveConsents({ [purpose]: granted })))}
          />
        ))}
      </Card>
      <Notice kind="danger" text={problem} />
    </>
  );
}
