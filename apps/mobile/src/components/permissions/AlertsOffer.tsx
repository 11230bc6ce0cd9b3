import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, Notice } from '@/components/common';
import { useAlertAccess } from '@/hooks/useAlertAccess';

/** Offers notifications where they are of use, until they are on. */
export function AlertsOffer({ why }: { why: string }): ReactNode {
  const [access, ask] = useAlertAccess();
  if (access === 'unasked')
    return (
      <Notice icon="notifications-outline" text={why}>
        <Button kind="link" label="Turn on notifications" onPress={ask} />
      </Notice>
    );
  if (access !== 'blocked') return null;
  if (Platform.OS === 'web')
    return (
      <Notice
        icon="notifications-off-outline"
        text="Notifications are off in this site's settings, beside the address bar. News still shows here in Vena."
      />
    );
  return (
    <Notice
      icon="notifications-off-outline"
      text="Notifications are off. News still shows here in Vena."
    >
      <Button kind="link" label="Open settings" onPress={openSettings} />
    </Notice>
  );
}
