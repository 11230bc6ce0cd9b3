import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, EmptyState, ListRow, Notice, Screen, Section } from '@/components/common';
import { useAccount, useAppDispatch, useResource, useTask, useToday } from '@/hooks';
import { WEARABLE_DAYS } from '@/services/wearables';
import { saveConsents } from '@/store/api/session';
import { formatMetric, summariseWearables } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { WEARABLE_METRICS, type WearableDay } from '@vena/core/wearables';

import { DaySheet } from './DaySheet';
import { MetricCard } from './MetricCard';

const LISTED_DAYS = 7;

function describeDay(day: WearableDay): string {
  return WEARABLE_METRICS.flatMap(metric => {
    const amount = day[metric];
    return amount === null
      ? []
      : formatMetric(metric, amount) + (metric === 'steps' ? ' steps' : '');
  }).join(' · ');
}

function Days({
  days,
  onEdit,
}: {
  days: WearableDay[];
  onEdit: (day: WearableDay) => void;
}): ReactNode {
  const today = useToday();
  if (!days.length)
    return (
      <EmptyState
        icon="watch-outline"
        title="No readings yet"
        text="Copy a day from your watch or ring. After about two weeks you can see how a week compares with your usual."
      />
    );
  const panel = summariseWearables(days, today);
  return (
    <>
      {WEARABLE_METRICS.map(metric => (
        <MetricCard key={metric} {...{ metric, days, panel, today }} />
      ))}
      <Section title="Latest days">
        {days
          .slice(-LISTED_DAYS)
          .reverse()
          .map(day => (
            <ListRow
              key={day.date}
              title={formatDay(day.date)}
              detail={describeDay(day)}
              onPress={() => onEdit(day)}
            />
          ))}
      </Section>
    </>
  );
}

export function WearablesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const allowed = useAccount().consents.wearables;
  const days = useResource(allowed ? WEARABLE_DAYS : null);
  const consent = useTask();
  const [editing, setEditing] = useState<WearableDay | 'new' | null>(null);
  return (
    <Screen
      title="Wearables"
      onRefresh={days.refresh}
      footer={
        allowed && <Button icon="add" label="Enter a day" onPress={() => setEditing('new')} />
      }
    >
      {allowed ? (
        <Loaded state={days}>{({ items }) => <Days days={items} onEdit={setEditing} />}</Loaded>
      ) : (
        <EmptyState
          icon="watch-outline"
          title="Sleep, HRV and steps"
          text="With your consent, Vena keeps your sleep, HRV, resting pulse and steps, shows them beside your results and lets the coach use them. You can withdraw it in your profile."
        >
          <Button
            label="Allow wearable data"
            busy={consent.busy}
            onPress={() => consent.run(() => dispatch(saveConsents({ wearables: true })))}
          />
        </EmptyState>
      )}
      <Notice kind="danger" text={consent.problem} />
      {editing && (
        <DaySheet day={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
