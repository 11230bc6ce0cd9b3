import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Notice, Screen, Section, TextField } from '@/components/common';
import { useAccount, useResource, useSchemaForm, useTask } from '@/hooks';
import { SIGN_IN_STATUS } from '@/services/account';
import { call } from '@/services/http';
import { changePasswordSchema, emailCodeSchema } from '@vena/core/account';

import { CODE_INPUT } from '../../auth/fields';
import { PasswordField } from '../../auth/PasswordField';

function ConfirmEmail({ onDone }: { onDone: () => Promise<void> }): ReactNode {
  const { email } = useAccount();
  const [sent, setSent] = useState(false);
  const sending = useTask();
  const { control, submit, problem, busy } = useSchemaForm(emailCodeSchema, { code: '' });
  return (
    <>
      <Notice
        text={
          sent
            ? `A code is on its way to ${email}.`
            : `Confirm ${email}, so that you know a password reset can reach you.`
        }
      />
      {sent && (
        <>
          <TextField control={control} name="code" {...CODE_INPUT} />
          <Button
            label="Confirm address"
            busy={busy}
            onPress={submit(data =>
              call({ method: 'POST', url: '/me/email/confirm', data }).then(onDone)
            )}
          />
        </>
      )}
      <Notice kind="danger" text={problem ?? sending.problem} />
      <Button
        kind="secondary"
        label={sent ? 'Send a new code' : 'Send me a code'}
        busy={sending.busy}
        onPress={() =>
          sending.run(() =>
            call({ method: 'POST', url: '/me/email/code' }).then(() => setSent(true))
          )
        }
      />
    </>
  );
}

function ChangePassword(): ReactNode {
  const [done, setDone] = useState(false);
  const { control, submit, problem, busy } = useSchemaForm(changePasswordSchema, {
    current: '',
    password: '',
  });
  if (done)
    return (
      <Notice
        kind="success"
        text="Your password is changed, and your other devices are signed out."
      />
    );
  return (
    <>
      <PasswordField control={control} name="current" label="Current password" />
      <PasswordField control={control} name="password" label="New password" choosing />
      <Notice kind="danger" text={problem} />
      <Button
        label="Change password"
        busy={busy}
        onPress={submit(data =>
          call({ method: 'PUT', url: '/account/password', data }).then(() => setDone(true))
        )}
      />
    </>
  );
}

export function SecurityScreen(): ReactNode {
  const { email } = useAccount();
  const status = useResource(SIGN_IN_STATUS);
  return (
    <Screen title="Email and password">
      <Loaded state={status}>
        {({ emailVerified, password }) => (
          <>
            <Section title="Email">
              {emailVerified ? (
                <Notice kind="success" text={`${email} is confirmed.`} />
              ) : (
                <ConfirmEmail onDone={status.refresh} />
              )}
            </Section>
            <Section title="Password">
              {password ? (
                <ChangePassword />
              ) : (
                <Notice text="You sign in with Apple. To add a password, choose “Forgot your password?” on the sign-in screen." />
              )}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
