import { useDeferredValue, useMemo, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  EmergencyCard,
  Input,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { MetricGrid } from '@/components/health';
import { nameWeekday } from '@/components/journey/CycleHeading';
import { useAccount, useEdit, useToday } from '@/hooks';
import type { DatedCycle } from '@/hooks/useJourney';
import { sendCheckIn, WAITING_SUMMARY } from '@/services/journey';
import { describeUsual, type WearablePanel } from '@vena/core/body';
import {
  FEELINGS,
  MAX_NOTE_LENGTH,
  type Barrier,
  type CheckInOutcome,
  type Feeling,
} from '@vena/core/journey';
import { adviseOnEmergency, screenEmergency } from '@vena/core/safety';

import { EffortCard } from './EffortCard';
import { Scale } from './Scale';
import { useCheckInForm } from './useCheckInForm';

const SCALES: Record<Feeling, { label: string; words: string[] }> = {
  mood: { label: 'Mood', words: ['Very low', 'Low', 'Okay', 'Good', 'Great'] },
  energy: { label: 'Energy', words: ['Drained', 'Low', 'Okay', 'Good', 'Full'] },
  sleep: { label: 'Sleep', words: ['Very poor', 'Poor', 'Okay', 'Good', 'Great'] },
};

function WeekFigures({ panel }: { panel: WearablePanel | null }): ReactNode {
  if (!panel || !Object.values(panel.recent).some(Boolean)) return null;
  return (
    <Card testID="week-figures">
      <Text type="label">From your wearable</Text>
      <MetricGrid averages={panel.recent} describe={metric => describeUsual(panel, metric)} />
    </Card>
  );
}

interface CheckInFormProps extends DatedCycle {
  onSending: () => void;
  onDone: (outcome: CheckInOutcome) => void;
}

export function CheckInForm({ cycle, calendar, onSending, onDone }: CheckInFormProps): ReactNode {
  const [today, edit] = [useToday(), useEdit()];
  const { country } = useAccount();
  const {
    answers,
    answer,
    counts,
    draftKey,
    submit,
    busy,
    problem,
    formState: { errors },
  } = useCheckInForm({ cycle, calendar });
  // Screened on the device, so that the advice appears at once and without a connection.
  const note = useDeferredValue(answers.note);
  const emergency = useMemo(() => {
    const found = screenEmergency(note);
    return found && adviseOnEmergency(found, country);
  }, [note, country]);

  const send = submit(async valid => {
    onSending();
    const sent = await edit<CheckInOutcome>(
      sendCheckIn({ ...valid, adherence: counts }, today, draftKey)
    );
    onDone(
      sent.queued
        ? { summary: WAITING_SUMMARY, changes: [], support: null, emergency }
        : sent.answer
    );
  });

  function setBarrier(id: string, barrier: Barrier | undefined): void {
    const others = Object.entries(answers.barriers).filter(([other]) => other !== id);
    answer({ barriers: Object.fromEntries(barrier ? [...others, [id, barrier]] : others) });
  }

  const unrated = FEELINGS.some(feeling => errors[feeling]);
  const footer = (
    <Column gap="sm">
      <Notice
        kind="danger"
        text={emergency && 'This may be an emergency. See the advice under your note now.'}
      />
      <Notice
        kind="danger"
        text={problem ?? (unrated ? 'Rate your mood, energy and sleep to finish.' : null)}
      />
      <Button label="Finish check-in" busy={busy} onPress={send} />
    </Column>
  );
  return (
    <Screen title={`Week ${calendar.week} check-in`} footer={footer}>
      {!calendar.due && (
        <Notice
          text={`You have only just begun. This check-in stays open until ${nameWeekday(calendar.closesOn)}, and works best after a few days on your plan.`}
        />
      )}
      <Section title="How did you feel?">
        <Card>
          {FEELINGS.map(feeling => (
            <Scale
              key={feeling}
              {...SCALES[feeling]}
              value={answers[feeling]}
              error={errors[feeling]?.message}
              onPick={value => answer({ [feeling]: value })}
            />
          ))}
        </Card>
        <WeekFigures panel={cycle.wearables} />
      </Section>
      <Section title="Your last seven days">
        <Text type="small" tone="secondary">
          Filled in from your ticks. Change what is off.
        </Text>
        {cycle.actions.map(action => (
          <EffortCard
            key={action.id}
            action={action}
            done={counts[action.id] ?? 0}
            barrier={answers.barriers[action.id]}
            onCount={done => answer({ adherence: { ...answers.adherence, [action.id]: done } })}
            onBarrier={barrier => setBarrier(action.id, barrier)}
          />
        ))}
      </Section>
      <Input
        multiline
        label="Note (optional)"
        hint="For your own record. No doctor reads it."
        maxLength={MAX_NOTE_LENGTH}
        value={answers.note}
        error={errors.note?.message}
        onChangeText={text => answer({ note: text })}
      />
      {emergency && <EmergencyCard advice={emergency} />}
    </Screen>
  );
}
