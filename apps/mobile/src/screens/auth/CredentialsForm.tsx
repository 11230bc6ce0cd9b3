import { useState, type ReactNode } from 'react';

import { Button, Notice, TextField, ToggleField } from '@/components/common';
import { useAppDispatch, useSchemaForm } from '@/hooks';
import { ApiError } from '@/services/apiError';
import { signIn } from '@/store/api/session';
import { registerSchema, signInSchema } from '@vena/core/account';

import { CODE_INPUT, EMAIL_INPUT, HEALTH_DATA_CONSENT } from './fields';
import { PasswordField } from './PasswordField';

export function CredentialsForm({ registering }: { registering: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [needsCode, setNeedsCode] = useState(false);
  const { control, submit, problem, busy } = useSchemaForm(
    registering ? registerSchema : signInSchema,
    { email: '', password: '', code: '', healthDataConsent: false }
  );
  const send = submit(valid =>
    dispatch(signIn(registering ? '/auth/register' : '/auth/email', valid)).catch(
      (error: unknown) => {
        if (error instanceof ApiError && error.body.code === 'code_needed') setNeedsCode(true);
        throw error;
      }
    )
  );
  return (
    <>
      <TextField control={control} name="email" {...EMAIL_INPUT} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        choosing={registering}
        onSubmitEditing={() => void send()}
      />
      {needsCode && (
        <TextField
          control={control}
          name="code"
          {...CODE_INPUT}
          autoFocus
          onSubmitEditing={() => void send()}
        />
      )}
      {registering && (
        <ToggleField control={control} name="healthDataConsent" {...HEALTH_DATA_CONSENT} />
      )}
      <Notice kind="danger" text={problem} />
      <Button label={registering ? 'Create account' : 'Sign in'} busy={busy} onPress={send} />
    </>
  );
}
