import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, Column, Disclaimer, IconDisc, Notice, Screen, Text } from '@/components/common';
import { useAppDispatch, useAppSelector, useTask } from '@/hooks';
import { callOpen } from '@/services/http';
import { signIn } from '@/store/api/session';

import { BrandTitle } from './BrandTitle';
import { CredentialsForm } from './CredentialsForm';

const FORM_WIDTH = 460;

function SampleButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [offered, setOffered] = useState(false);
  const { run, busy, problem } = useTask();
  useEffect(() => {
    callOpen<{ sample: boolean }>({ url: '/auth/options' }).then(
      ({ sample }) => setOffered(sample),
      () => undefined
    );
  }, []);
  if (!offered) return null;
  return (
    <>
      <Button
        kind="secondary"
        label="Explore with sample data"
        busy={busy}
        onPress={() => run(() => dispatch(signIn('/auth/sample')))}
      />
      <Notice kind="danger" text={problem} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const [registering, setRegistering] = useState(false);
  const expired = useAppSelector(state => state.session.ownerId !== null);
  const forStaff = Platform.OS === 'web' && window.location.pathname.startsWith('/console');
  const invitation = registering
    ? 'Create your account'
    : 'Understand your blood, and what to do next';
  return (
    <Screen maxWidth={FORM_WIDTH}>
      <Column flexGrow={1} justifyContent="center" gap="md">
        <Column alignItems="center" gap="sm" marginVertical="md">
          <IconDisc name="water-outline" size={72} />
          <BrandTitle>Vena</BrandTitle>
          <Text tone="secondary" centred>
            {forStaff ? 'The console for doctors and operations staff' : invitation}
          </Text>
        </Column>
        {expired && !registering && (
          <Notice text="Your sign-in has ended. Sign in again to carry on." />
        )}
        <CredentialsForm key={String(registering)} registering={registering} />
        {!forStaff && !registering && <SampleButton />}
        {!forStaff && (
          <Button
            kind="link"
            label={registering ? 'I already have an account' : 'New here? Create an account'}
            onPress={() => setRegistering(!registering)}
          />
        )}
      </Column>
      <Disclaimer />
    </Screen>
  );
}
