import type { ReactNode } from 'react';

import { CONSENT_PURPOSES } from '@vena/core/account';
import { Screen } from '@/components/common';

import { ConsentToggles } from './ConsentToggles';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      <ConsentToggles purposes={CONSENT_PURPOSES} />
    </Screen>
  );
}
