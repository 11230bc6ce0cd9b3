import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Chips,
  Confirm,
  ListRow,
  Notice,
  optionsOf,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { useAccount, useAppDispatch, useAppSelector, useTask, useUnits } from '@/hooks';
import { saveProfile, signOut } from '@/store/api/session';

const UNITS = optionsOf({ si: 'SI (mmol/L)', conventional: 'Conventional (mg/dL)' });

function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  // A workout that is still being recorded has not been sent either.
  const unsent = useAppSelector(
    ({ outbox, tracker }) => outbox.edits.length + (tracker.recording ? 1 : 0)
  );
  const [asking, setAsking] = useState(false);
  const leave = () => dispatch(signOut());
  return (
    <>
      <Button
        kind="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={unsent ? () => setAsking(true) : leave}
      />
      {asking && (
        <Confirm
          title="Sign out with unsent changes?"
          text={`${unsent} ${unsent === 1 ? 'change has' : 'changes have'} not reached the server yet. Signing out erases everything that Vena keeps on this device.`}
          action="Sign out and lose them"
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { name, email, sample } = useAccount();
  const units = useUnits();
  const { run, problem } = useTask();
  return (
    <Screen title="Profile">
      <Card feature>
        <Text type="value">{name?.trim() ? name : 'Your account'}</Text>
        <Text tone="secondary">{sample ? 'A sample member, with made-up results' : email}</Text>
      </Card>
      <ListRow
        icon="person-outline"
        title="About you"
        detail="Age, lifestyle, goals, medicines and allergies"
        onPress={() => navigate('Lifestyle')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        detail="What you allow, purpose by purpose"
        onPress={() => navigate('Privacy')}
      />
      <ListRow
        icon="watch-outline"
        title="Wearable connections"
        detail="Apple Health and Health Connect"
        onPress={() => navigate('Connections')}
      />
      <ListRow
        icon="eye-outline"
        title="Who looked"
        detail="Each time that staff opened your data"
        onPress={() => navigate('AccessLog')}
      />
      <ListRow
        icon="receipt-outline"
        title="Orders"
        detail="Your tests and appointments"
        onPress={() => navigate('Orders')}
      />
      <ListRow
        icon="gift-outline"
        title="Invite a friend"
        detail="Your code and your credit"
        onPress={() => navigate('Referral')}
      />
      <Section title="Units">
        <Chips
          label="Units"
          options={UNITS}
          selected={[units]}
          onPick={picked => void run(() => dispatch(saveProfile({ units: picked })))}
        />
        <Notice kind="danger" text={problem} />
      </Section>
      <Section title="Account">
        {!sample && (
          <ListRow
            icon="key-outline"
            title="Email and password"
            detail="Confirm your address, or change your password"
            onPress={() => navigate('Security')}
          />
        )}
        <ListRow
          icon="download-outline"
          title="Export your data"
          detail="As a PDF, or everything in one archive"
          onPress={() => navigate('Export')}
        />
        <SignOutButton />
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </Section>
    </Screen>
  );
}
