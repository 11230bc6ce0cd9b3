import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Chips,
  Column,
  optionsOf,
  RoundButton,
  Row,
  Text,
} from '@/components/common';
import { wasKept, type ActionView, type Barrier } from '@vena/core/journey';

const BARRIER_OPTIONS = optionsOf<Barrier>({
  time: 'No time',
  forgot: 'Forgot',
  too_hard: 'Too hard',
  disliked: 'Disliked it',
  side_effects: 'Side effects',
  ill_or_away: 'Ill or away',
});
const WEEK_DAYS = 7;

interface EffortCardProps {
  action: ActionView;
  done: number;
  barrier: Barrier | undefined;
  onCount: (done: number) => void;
  onBarrier: (barrier: Barrier | undefined) => void;
}

export function EffortCard({
  action: { title, frequencyPerWeek },
  done,
  barrier,
  onCount,
  onBarrier,
}: EffortCardProps): ReactNode {
  const [troubled, setTroubled] = useState(false);
  const missed = !wasKept({ done, planned: frequencyPerWeek });
  const question = missed ? 'What got in the way?' : 'What was the trouble?';
  return (
    <Card testID="effort">
      <Row flexWrap="wrap" justifyContent="space-between">
        <Column flexGrow={1} flexShrink={1} flexBasis={140}>
          <Text type="label">{title}</Text>
          <Text
            type="small"
            tone={missed ? 'secondary' : 'mint'}
            aria-live="polite"
          >{`${done} of ${frequencyPerWeek} ${frequencyPerWeek === 1 ? 'day' : 'days'}`}</Text>
        </Column>
        <Row gap="between">
          <RoundButton
            icon="remove"
            label={`One day fewer: ${title}`}
            disabled={done === 0}
            onPress={() => onCount(done - 1)}
          />
          <Text type="value" aria-hidden>
            {done}
          </Text>
          <RoundButton
            icon="add"
            label={`One day more: ${title}`}
            disabled={done === WEEK_DAYS}
            onPress={() => onCount(done + 1)}
          />
        </Row>
      </Row>
      {missed || troubled || barrier ? (
        <Column gap="sm">
          <Text type="small" tone="secondary">{`${question} (optional)`}</Text>
          <Chips
            label={`${question} ${title}`}
            options={BARRIER_OPTIONS}
            selected={barrier ? [barrier] : []}
            onPick={picked => onBarrier(picked === barrier ? undefined : picked)}
          />
        </Column>
      ) : (
        <Row>
          <Button
            kind="link"
            label="Any trouble with it?"
            spoken={`Any trouble with it? ${title}`}
            onPress={() => setTroubled(true)}
          />
        </Row>
      )}
    </Card>
  );
}
