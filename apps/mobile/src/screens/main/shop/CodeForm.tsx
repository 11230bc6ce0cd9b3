import { useState, type ReactNode } from 'react';

import { Button, Notice, TextField } from '@/components/common';
import { useAppDispatch, useOnline, useSchemaForm } from '@/hooks';
import { sendNow } from '@/store/api/direct';
import { codeSchema } from '@vena/core/shop';

interface CodeFormProps {
  label: string;
  action: string;
  path: string;
  describe: (answer: { testsRemaining?: number }) => string;
}

function CodeForm({ label, action, path, describe }: CodeFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [done, setDone] = useState<string | null>(null);
  const { control, submit, problem, busy, reset } = useSchemaForm(codeSchema, { code: '' });
  const send = submit(async body => {
    setDone(null);
    setDone(describe(await dispatch(sendNow('POST', path, body))));
    reset();
  });
  return (
    <>
      <TextField
        control={control}
        name="code"
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice kind="danger" text={problem} />
      <Notice kind="success" text={done} />
      <Button
        kind="secondary"
        compact
        label={action}
        busy={busy}
        disabled={!online}
        onPress={send}
      />
    </>
  );
}

export function GiftCodeForm(): ReactNode {
  const describe: CodeFormProps['describe'] = ({ testsRemaining }) =>
    testsRemaining
      ? `Your membership is active. Tests remaining: ${testsRemaining}.`
      : 'Your test is paid for. Book it under Orders.';
  return (
    <CodeForm label="Gift code" action="Redeem code" path="/me/gift-codes" describe={describe} />
  );
}

export function FriendCodeForm(): ReactNode {
  return (
    <CodeForm
      label="A friend's code"
      action="Use this code"
      path="/me/referral"
      describe={() => 'Your friend gets a credit once your first lab test is in.'}
    />
  );
}
