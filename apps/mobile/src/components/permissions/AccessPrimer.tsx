import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, EmptyState, Notice, type IconName } from '@/components/common';

interface AccessPrimerProps {
  icon: IconName;
  /** Such as "camera". */
  what: string;
  /** Why it is needed, and what happens without it. */
  why: string;
  /** Refused for good, so only the settings can allow it. */
  blocked: boolean;
  onAsk: () => unknown;
}

/** Says why a permission is needed before the system asks, and where to go once it was refused. */
export function AccessPrimer({ icon, what, why, blocked, onAsk }: AccessPrimerProps): ReactNode {
  return (
    <EmptyState
      icon={icon}
      title={blocked ? `Vena may not use your ${what}` : `Use your ${what}?`}
      text={why}
    >
      {blocked && Platform.OS === 'web' && (
        <Notice
          text={`Allow the ${what} in this site's settings, beside the browser's address bar.`}
        />
      )}
      {blocked && Platform.OS !== 'web' && <Button label="Open settings" onPress={openSettings} />}
      <Button
        kind={blocked ? 'secondary' : 'primary'}
        label={blocked ? 'Try again' : 'Continue'}
        onPress={onAsk}
      />
    </EmptyState>
  );
}
