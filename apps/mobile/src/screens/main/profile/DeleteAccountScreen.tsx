import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, Card, Notice, Screen, Text, TextField } from '@/components/common';
import { useAppDispatch, useOnline, useSchemaForm } from '@/hooks';
import { deleteAccount } from '@/store/api/session';
import { deletionSchema } from '@vena/core/account';

const CONSEQUENCES = [
  'Your results, reports, plans, workouts, conversations and doctor messages are erased.',
  'Appointments and reminders are cancelled.',
  'Unused tests, your membership and your credits are lost, and a used gift code stays used.',
  'Every device is signed out.',
];

function Confirmation(): ReactNode {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { control, submit, problem, busy } = useSchemaForm(deletionSchema, { confirm: '' });
  return (
    <>
      <TextField
        control={control}
        name="confirm"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Notice kind="danger" text={problem} />
      {!online && <Notice text="Deleting your account needs a connection." />}
      <Button
        kind="danger"
        label="Delete my account"
        busy={busy}
        disabled={!online}
        onPress={submit(typed => dispatch(deleteAccount(typed)))}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const [warned, setWarned] = useState(false);
  return (
    <Screen title="Delete account">
      <Text tone="secondary">{`Step ${warned ? 2 : 1} of 2`}</Text>
      <Notice
        kind="attention"
        title="This cannot be undone"
        text="You will not be able to get your account or its data back."
      />
      {warned ? (
        <Confirmation />
      ) : (
        <>
          <Card>
            {CONSEQUENCES.map(text => (
              <Text key={text}>{text}</Text>
            ))}
          </Card>
          <Button
            kind="secondary"
            icon="download-outline"
            label="Export my data first"
            onPress={() => navigation.navigate('Export')}
          />
          <Button kind="danger" label="Continue" onPress={() => setWarned(true)} />
        </>
      )}
      <Button
        kind="link"
        label="Keep my account"
        onPress={() => navigation.navigate('Profile', undefined, { pop: true })}
      />
    </Screen>
  );
}
