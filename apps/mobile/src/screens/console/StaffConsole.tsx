import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/common';
import { SERVER_URL } from '@/config';
import { useAppDispatch } from '@/hooks';
import { signOut } from '@/store/api/session';

/** The consoles are web screens, and stay out of the phone bundles. */
export function StaffConsole(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <EmptyState
        icon="desktop-outline"
        title="This is a staff account"
        text={`Open ${SERVER_URL}/console in a desktop browser.`}
      >
        <Button label="Sign out" onPress={() => dispatch(signOut())} />
      </EmptyState>
    </Screen>
  );
}
