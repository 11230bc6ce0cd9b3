import type { ReactNode } from 'react';

import { Button, Screen } from '@/components/common';
import { useAccount, useAppDispatch } from '@/hooks';
import { signOut } from '@/store/api/session';

const WIDTH = 1280;

interface ConsolePageProps {
  title: string;
  /** The console's own buttons, before Sign out. */
  menu?: ReactNode;
  children: ReactNode;
}

export function ConsolePage({ title, menu, children }: ConsolePageProps): ReactNode {
  const dispatch = useAppDispatch();
  const { name, email, role } = useAccount();
  return (
    <Screen
      maxWidth={WIDTH}
      overline={`${role === 'doctor' ? 'Doctor' : 'Admin'} Console · ${name ?? email}`}
      title={title}
      actions={
        <>
          {menu}
          <Button
            compact
            kind="secondary"
            icon="log-out-outline"
            label="Sign out"
            onPress={() => dispatch(signOut())}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
