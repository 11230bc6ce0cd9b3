import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Card,
  Column,
  Disclaimer,
  EmptyState,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { useEdit, useOnline, useResource, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { JOURNEY, swapPlannedAction } from '@/services/journey';
import type { ActionView, PlannedAction } from '@vena/core/journey';

import { ActionCard } from './ActionCard';

function Steps({ action: { ladder, step, kind } }: { action: PlannedAction }): ReactNode {
  return (
    <Section title="Steps">
      <Card>
        {ladder.map((words, index) => (
          <Row key={words} gap="between">
            <Pill
              label={String(index + 1)}
              solid={index === step}
              tone={index === step ? 'mint' : 'muted'}
            />
            <Text
              type={index === step ? 'smallStrong' : 'small'}
              tone={index === step ? 'text' : 'secondary'}
              fill
            >
              {index === step ? `${words} (now)` : words}
            </Text>
          </Row>
        ))}
        <Text type="caption" tone="muted">
          {kind === 'supplement'
            ? 'A check-in can lower a supplement, and never raises one.'
            : 'Your check-ins move you down after a hard week, and up after two good ones.'}
        </Text>
      </Card>
    </Section>
  );
}

function Alternatives({ action }: { action: PlannedAction }): ReactNode {
  const { navigate } = useNavigation();
  const [edit, online, { run, busy, problem }] = [useEdit(), useOnline(), useTask()];
  const swap = ({ id }: ActionView) =>
    run(async () => {
      await edit(swapPlannedAction(action.id, id));
      navigate('Tabs', { screen: 'Journey' }, { pop: true });
    });
  if (action.alternatives.length === 0) return null;
  return (
    <Section title="Not for you?">
      <Notice text={online ? null : 'Swapping needs a connection.'} />
      <Notice kind="danger" text={problem} />
      {action.alternatives.map(other => (
        <ActionCard key={other.id} action={other}>
          <Button
            compact
            kind="secondary"
            label="Swap to this"
            spoken={`Swap to this: ${other.title}`}
            disabled={busy || !online}
            onPress={() => swap(other)}
          />
        </ActionCard>
      ))}
    </Section>
  );
}

export function ActionScreen({ route }: ScreenProps<'JourneyAction'>): ReactNode {
  const state = useResource(JOURNEY);
  const action =
    state.data?.status === 'none'
      ? undefined
      : state.data?.actions.find(({ id }) => id === route.params.id);
  return (
    <Screen title="Action">
      <Loaded state={state}>
        {() =>
          action ? (
            <>
              <Card feature>
                <Column gap="xs">
                  <Text type="heading">{action.title}</Text>
                  <Text type="strong" tone="mint">{`${action.dose} · ${action.frequency}`}</Text>
                </Column>
                <Text tone="secondary">{action.how}</Text>
              </Card>
              <Section title="Why for you">
                <Text>{action.why}</Text>
                {!action.why.includes(action.expected) && (
                  <Text tone="secondary">{action.expected}</Text>
                )}
                <SourceLink titled evidenceId={action.evidenceId} />
              </Section>
              <Steps action={action} />
              <Alternatives action={action} />
              <Disclaimer />
            </>
          ) : (
            <EmptyState
              icon="compass-outline"
              title="Not in your plan"
              text="This action is not in your plan now. Go back to see what is."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
