import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Notice, Screen } from '@/components/common';
import { useAccount, useAppDispatch, useTask } from '@/hooks';
import { useHealthStore } from '@/hooks/useHealthStore';
import { healthStore, type HealthStore } from '@/services/health';
import { saveConsents } from '@/store/api/session';

function Connection({ store }: { store: HealthStore }): ReactNode {
  const dispatch = useAppDispatch();
  const { consents } = useAccount();
  const { connected, setConnected, sync } = useHealthStore();
  const { run, busy, problem } = useTask();
  const [note, setNote] = useState<string>();

  async function connect(): Promise<void> {
    if (!(await store.allow('wearables')))
      return setNote(
        `${store.name} is not available, or Vena was not allowed to read it. You can change that in ${store.name}.`
      );
    if (!consents.wearables) await dispatch(saveConsents({ wearables: true }));
    const days = await sync();
    setConnected(true);
    setNote(
      days
        ? `Days read: ${days}.`
        : `Nothing was found. Check in ${store.name} that Vena may read these figures.`
    );
  }

  return (
    <EmptyState
      icon="watch-outline"
      title={connected ? `${store.name} is connected` : `Connect ${store.name}`}
      text="Vena reads your sleep, HRV, resting pulse and steps, a figure a day, to show beside your results and to answer your questions. It writes nothing."
    >
      <Notice kind={problem ? 'danger' : 'info'} text={problem ?? note} />
      <Button
        kind={connected ? 'secondary' : 'primary'}
        label={connected ? 'Read now' : consents.wearables ? 'Connect' : 'Consent and connect'}
        busy={busy}
        onPress={() => run(connect)}
      />
      {connected && <Button kind="danger" label="Disconnect" onPress={() => setConnected(false)} />}
    </EmptyState>
  );
}

export function ConnectionsScreen(): ReactNode {
  return (
    <Screen title="Wearable connections">
      {healthStore ? (
        <Connection store={healthStore} />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          title="Not on this device"
          text="The phone app connects to Apple Health and Health Connect. Here, you can enter readings by hand under My Body."
        />
      )}
    </Screen>
  );
}
