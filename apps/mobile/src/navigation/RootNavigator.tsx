import type { ReactNode } from 'react';

import { SyncBanner } from '@/components/app/SyncBanner';
import { BannerContext } from '@/components/common';
import { useAccount, useAppSelector } from '@/hooks';
import { useLocaleDefaults } from '@/hooks/useLocaleDefaults';
import { useSync } from '@/hooks/useSync';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { lazyScreen } from './lazyScreen';
import { MemberNavigator } from './MemberNavigator';

const Onboarding = lazyScreen(
  async () => (await import('@/screens/auth/Onboarding')).Onboarding
).Component;
const StaffConsole = lazyScreen(
  async () => (await import('@/screens/console/StaffConsole')).StaffConsole
).Component;

function SignedIn(): ReactNode {
  const { role, onboarded } = useAccount();
  useSync();
  useLocaleDefaults();
  if (role !== 'member') return <StaffConsole />;
  return onboarded ? <MemberNavigator /> : <Onboarding />;
}

export function RootNavigator(): ReactNode {
  const accountId = useAppSelector(state => state.session.account?.id);
  if (!accountId) return <SignInScreen />;
  return (
    <BannerContext value={<SyncBanner />}>
      <SignedIn key={accountId} />
    </BannerContext>
  );
}
