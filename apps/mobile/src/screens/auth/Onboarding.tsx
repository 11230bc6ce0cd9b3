import { useState, type ReactNode } from 'react';

import { Button, Screen, Section, Text } from '@/components/common';
import { useAppDispatch } from '@/hooks';
import { saveProfile, signOut } from '@/store/api/session';

import { ConsentToggles } from '../main/profile/ConsentToggles';
import { LifestyleForm } from '../main/profile/LifestyleForm';
import { FriendCodeForm } from '../main/shop/CodeForm';

export function Onboarding(): ReactNode {
  const dispatch = useAppDispatch();
  const [consented, setConsented] = useState(false);
  if (consented) {
    return (
      <Screen key="profile" overline="Step 2 of 2" title="About you">
        <LifestyleForm
          action="Finish"
          onSave={profile => dispatch(saveProfile({ ...profile, onboarded: true }))}
        />
      </Screen>
    );
  }
  return (
    <Screen
      key="consents"
      overline="Step 1 of 2"
      title="Your privacy"
      footer={<Button label="Continue" onPress={() => setConsented(true)} />}
    >
      <Text tone="secondary">
        Your results are encrypted and yours. Everything else is off unless you turn it on, and you
        can change it in your profile.
      </Text>
      <ConsentToggles purposes={['analytics', 'marketing', 'research']} />
      <Section title="Were you invited?">
        <FriendCodeForm />
      </Section>
      <Button kind="link" label="Sign out" onPress={() => dispatch(signOut())} />
    </Screen>
  );
}
