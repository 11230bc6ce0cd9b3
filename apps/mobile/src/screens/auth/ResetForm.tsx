import { useState, type ReactNode } from 'react';

import { Button, Notice, TextField } from '@/components/common';
import { useSchemaForm } from '@/hooks';
import { callOpen } from '@/services/http';
import { CODE_DIGITS, forgottenSchema, resetSchema } from '@vena/core/account';

import { CODE_INPUT, EMAIL_INPUT } from './fields';
import { PasswordField } from './PasswordField';

export function ResetForm({ onDone }: { onDone: () => void }): ReactNode {
  const [sent, setSent] = useState(false);
  const { control, submit, problem, busy, reset } = useSchemaForm(
    sent ? resetSchema : forgottenSchema,
    { email: '', code: '', password: '' }
  );
  const send = submit(async data => {
    await callOpen({ method: 'POST', url: sent ? '/auth/reset' : '/auth/forgotten', data });
    if (sent) onDone();
    else setSent(true);
  });
  const startAgain = () => {
    reset(({ email }) => ({ email, code: '', password: '' }));
    setSent(false);
  };
  return (
    <>
      <TextField control={control} name="email" {...EMAIL_INPUT} />
      {sent && (
        <>
          <Notice
            text={`If this address has an account, a code of ${CODE_DIGITS} digits is on its way to it.`}
          />
          <TextField control={control} name="code" {...CODE_INPUT} />
          <PasswordField control={control} name="password" label="New password" choosing />
        </>
      )}
      <Notice kind="danger" text={problem} />
      <Button label={sent ? 'Set new password' : 'Send me a code'} busy={busy} onPress={send} />
      {sent && <Button kind="link" label="I need a new code" onPress={startAgain} />}
    </>
  );
}
