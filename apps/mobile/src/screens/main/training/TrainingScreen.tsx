import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Disclaimer, Notice, RoundButton, Row, Screen, Text } from '@/components/common';
import { useAppSelector, useResource, useToday } from '@/hooks';
import { TRAINING } from '@/services/training';
import { addDays, daysBetween, formatDay } from '@vena/core/dates';
import { mondayOf, PAST_WEEKS } from '@vena/core/training';

import { PlanSheet } from './PlanSheet';
import { SessionSheet, type SessionDraft } from './SessionSheet';
import { WeekGrid } from './WeekGrid';
import { WorkoutList } from './WorkoutList';

const WEEK_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};

export function TrainingScreen(): ReactNode {
  const [navigation, today, training] = [useNavigation(), useToday(), useResource(TRAINING)];
  const underWay = useAppSelector(state => state.tracker.recording !== null);
  const [offset, setOffset] = useState(0);
  const [editing, setEditing] = useState<SessionDraft | null>(null);
  const [planning, setPlanning] = useState(false);
  const monday = addDays(mondayOf(today), 7 * offset);
  return (
    <Screen title="Training" overline={`Week of ${formatDay(monday)}`} onRefresh={training.refresh}>
      <Button
        icon="play"
        label={underWay ? 'Back to your workout' : 'Start cardio'}
        onPress={() => navigation.navigate('Tracker')}
      />
      <Row>
        <RoundButton
          bare
          icon="chevron-back"
          label="Previous week"
          disabled={offset <= -PAST_WEEKS}
          onPress={() => setOffset(offset - 1)}
        />
        <Text type="heading" centred fill>
          {WEEK_NAMES[offset] ?? formatDay(monday)}
        </Text>
        <RoundButton
          bare
          icon="chevron-forward"
          label="Next week"
          onPress={() => setOffset(offset + 1)}
        />
      </Row>
      <Loaded state={training} skeleton={[380]}>
        {({ plan, sessions }) => {
          const shown = sessions.filter(
            ({ date }) => Math.floor(daysBetween(monday, date) / 7) === 0
          );
          const active = shown.filter(({ type }) => type !== 'rest');
          return (
            <>
              <Text type="small" tone="secondary" centred>
                {active.length
                  ? `${active.filter(({ done }) => done).length} of ${active.length} done`
                  : 'Nothing planned. Generate a plan, or add sessions yourself.'}
              </Text>
              {offset >= 0 && (
                <Button
                  kind="secondary"
                  compact
                  label="Generate plan"
                  onPress={() => setPlanning(true)}
                />
              )}
              <WeekGrid monday={monday} sessions={shown} onEdit={setEditing} />
              {plan?.weekOf === monday && (
                <Notice title="Why this plan" text={plan.reasons.join(' ')} />
              )}

              {planning && (
                <PlanSheet weekOf={monday} last={plan} onClose={() => setPlanning(false)} />
              )}
            </>
          );
        }}
      </Loaded>
      <WorkoutList />
      <Disclaimer />
      {editing && <SessionSheet session={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
