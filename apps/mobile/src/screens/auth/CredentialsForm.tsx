import { useState, type ReactNode } from 'react';

import { registerSchema, signInSchema } from '@vena/core/account';
import { Button, Notice, RoundButton, TextField, ToggleField } from '@/components/common';
import { useAppDispatch, useSchemaForm } from '@/hooks';
import { signIn } from '@/store/api/session';

export function CredentialsForm({ registering }: { registering: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [revealed, setRevealed] = useState(false);
  const { control, submit, problem, busy } = useSchemaForm(
    registering ? registerSchema : signInSchema,
    { email: '', password: '', healthDataConsent: false }
  );
  const send = submit(valid =>
    dispatch(signIn(registering ? '/auth/register' : '/auth/email', valid))
  );
  return (
    <>
      <TextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        hint={registering ? 'At least 8 characters' : undefined}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoComplete={registering ? 'new-password' : 'current-password'}
        onSubmitEditing={() => void send()}
        trailing={
          <RoundButton
            bare
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {registering && (
        <ToggleField
          control={control}
          name="healthDataConsent"
          label="Vena may process my health data"
          hint="To explain my results, and to let a doctor review flagged ones. I can withdraw this by deleting my account."
        />
      )}
      <Notice kind="danger" text={problem} />
      <Button label={registering ? 'Create account' : 'Sign in'} busy={busy} onPress={send} />
    </>
  );
}
