import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Card, Column, Confirm, Notice, Screen, Section, Text } from '@/components/common';
import { useAccount, useEdit, useResource, useTask } from '@/hooks';
import { CONSENT_HISTORY } from '@/services/account';
import { preview } from '@/services/resource';
import { WEARABLE_DAYS } from '@/services/wearables';
import { CONSENT_NAMES, CONSENT_PURPOSES } from '@vena/core/account';
import { dayIn, formatDay } from '@vena/core/dates';

import { ConsentToggles } from './ConsentToggles';

const ERASURE = {
  method: 'DELETE',
  path: WEARABLE_DAYS.path,
  label: 'Erasing your wearable data',
} as const;

function EraseWearables(): ReactNode {
  const edit = useEdit();
  const [stage, setStage] = useState<'offered' | 'asking' | 'erased' | 'queued'>('offered');
  const { run, busy, problem } = useTask();
  async function erase(): Promise<void> {
    const { queued } = await edit({
      ...ERASURE,
      previews: [preview(WEARABLE_DAYS, () => ({ items: [] }))],
    });
    setStage(queued ? 'queued' : 'erased');
  }
  if (stage === 'erased') return <Notice kind="success" text="Your wearable data is erased." />;
  if (stage === 'queued')
    return <Notice text="Your wearable data will be erased once you are connected." />;
  return (
    <>
      <Notice text="Wearables are off: nothing is synced, shown or used by the coach. Earlier readings are kept unless you erase them." />
      <Button
        kind="danger"
        label="Erase wearable data"
        busy={busy}
        onPress={() => setStage('asking')}
      />
      <Notice kind="danger" text={problem} />
      {stage === 'asking' && (
        <Confirm
          title="Erase your wearable data?"
          text="Every day of sleep, HRV, resting pulse and steps that Vena holds is erased. Your phone’s health store is not changed."
          action="Erase"
          onConfirm={() => run(erase)}
          onClose={() => setStage('offered')}
        />
      )}
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  const { consents, timeZone } = useAccount();
  const history = useResource(CONSENT_HISTORY);
  const withdrawn =
    !consents.wearables && history.data?.items.some(({ purpose }) => purpose === 'wearables');
  return (
    <Screen title="Privacy">
      <ConsentToggles purposes={CONSENT_PURPOSES} />
      {withdrawn && <EraseWearables />}
      <Section title="History">
        <Loaded state={history}>
          {({ items }) => (
            <Card>
              {items.map(({ purpose, granted, changedAt }, index) => (
                <Column key={index}>
                  <Text type="smallStrong">{`${CONSENT_NAMES[purpose]}: ${granted ? 'given' : 'withdrawn'}`}</Text>
                  <Text type="caption" tone="secondary">
                    {formatDay(dayIn(timeZone, new Date(changedAt)))}
                  </Text>
                </Column>
              ))}
            </Card>
          )}
        </Loaded>
      </Section>
    </Screen>
  );
}
