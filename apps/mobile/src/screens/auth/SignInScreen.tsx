import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button, Column, Disclaimer, IconDisc, Notice, Screen, Text } from '@/components/common';
import { useAppDispatch, useAppSelector, useTask } from '@/hooks';
import { callOpen } from '@/services/http';
import { signIn } from '@/store/api/session';

import { AppleButton } from './AppleButton';
import { BrandTitle } from './BrandTitle';
import { CredentialsForm } from './CredentialsForm';
import { ResetForm } from './ResetForm';

const FORM_WIDTH = 460;
const INVITATIONS = {
  signIn: 'Understand your blood, and what to do next',
  register: 'Create your account',
  reset: 'Reset your password',
};

function OtherWays({ registering }: { registering: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [offered, setOffered] = useState({ sample: false, apple: false });
  const { run, busy, problem } = useTask();
  useEffect(() => {
    callOpen<typeof offered>({ url: '/auth/options' }).then(setOffered, () => undefined);
  }, []);
  return (
    <>
      {offered.apple && <AppleButton />}
      {offered.sample && !registering && (
        <Button
          kind="secondary"
          label="Explore with sample data"
          busy={busy}
          onPress={() => run(() => dispatch(signIn('/auth/sample')))}
        />
      )}
      <Notice kind="danger" text={problem} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState<keyof typeof INVITATIONS>('signIn');
  const [changed, setChanged] = useState(false);
  const { ownerId, deleted } = useAppSelector(state => state.session);
  const forStaff = Platform.OS === 'web' && window.location.pathname.startsWith('/console');
  const registering = step === 'register';
  const finishReset = () => {
    setChanged(true);
    setStep('signIn');
  };
  return (
    <Screen maxWidth={FORM_WIDTH}>
      <Column flexGrow={1} justifyContent="center" gap="md">
        <Column alignItems="center" gap="sm" marginVertical="md">
          <IconDisc name="water-outline" size={72} />
          <BrandTitle>Vena</BrandTitle>
          <Text tone="secondary" centred>
            {forStaff ? 'The console for doctors and operations staff' : INVITATIONS[step]}
          </Text>
        </Column>
        {step === 'signIn' && (
          <>
            {ownerId && <Notice text="Your sign-in has ended. Sign in again to carry on." />}
            {deleted && <Notice kind="success" text="Your account and its data were deleted." />}
            {changed && <Notice kind="success" text="Your password is changed. Sign in with it." />}
          </>
        )}
        {step === 'reset' ? (
          <ResetForm onDone={finishReset} />
        ) : (
          <CredentialsForm key={step} registering={registering} />
        )}
        {!forStaff && step !== 'reset' && <OtherWays registering={registering} />}
        {step === 'signIn' ? (
          <Column>
            {!forStaff && (
              <Button
                kind="link"
                label="New here? Create an account"
                onPress={() => setStep('register')}
              />
            )}
            <Button kind="link" label="Forgot your password?" onPress={() => setStep('reset')} />
          </Column>
        ) : (
          <Button
            kind="link"
            label={registering ? 'I already have an account' : 'Back to sign-in'}
            onPress={() => setStep('signIn')}
          />
        )}
      </Column>
      <Disclaimer />
    </Screen>
  );
}
