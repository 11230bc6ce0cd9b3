import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Card, Column, Notice, Pill, Row, Section, Text } from '@/components/common';
import { useEdit, useOnline, useTask } from '@/hooks';
import { startJourney } from '@/services/journey';
import type { Proposal } from '@vena/core/journey';

import { ActionCard } from './ActionCard';
import { FocusMarkers } from './FocusMarkers';

export function NextCycle({ proposal, first }: { proposal: Proposal; first?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const [edit, online, { run, busy, problem }] = [useEdit(), useOnline(), useTask()];
  return (
    <>
      <Card feature>
        <Column gap={2}>
          <Text type="caption" tone="muted">
            {first ? 'Your focus' : 'Your next focus'}
          </Text>
          <Text type="heading">{proposal.focusName}</Text>
        </Column>
        <Column gap="xs">
          <FocusMarkers focus={proposal} />
        </Column>
        <Button
          label={first ? 'Start my Journey' : 'Start the next cycle'}
          busy={busy}
          disabled={!online}
          onPress={() => run(() => edit(startJourney()))}
        />
        <Notice text={online ? null : 'Starting a cycle needs a connection.'} />
        <Notice kind="danger" text={problem} />
      </Card>
      <Section title="Where you would begin">
        {proposal.actions.map(action => (
          <ActionCard key={action.id} action={action}>
            {proposal.kept.includes(action.title) && (
              <Row>
                <Pill tone="mint" label="Kept from your last cycle" />
              </Row>
            )}
          </ActionCard>
        ))}
      </Section>
      <Notice text="You can swap any action once you have started. The plan leaves out what your conditions, medicines and allergies rule out, so keep those up to date.">
        <Row>
          <Button kind="link" label="Check my details" onPress={() => navigate('Lifestyle')} />
        </Row>
      </Notice>
    </>
  );
}
