import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Card, Notice, Screen, Text } from '@/components/common';
import { useResource, useToday } from '@/hooks';
import { CYCLE } from '@/services/cycle';
import type { CycleLog } from '@vena/core/cycle';
import { formatDay, type Day } from '@vena/core/dates';

import { Calendar } from './Calendar';
import { Imports } from './Imports';
import { LogSheet } from './LogSheet';

function Prediction({
  log: { nextPeriodOn, cycleDays, cyclesUsed },
  today,
}: {
  log: CycleLog;
  today: Day;
}): ReactNode {
  if (!nextPeriodOn)
    return <Text>Tap the first day of your last period, and Vena predicts the next.</Text>;
  return (
    <>
      <Text type="strong">{`${nextPeriodOn < today ? 'Your period was expected on' : 'Next period around'} ${formatDay(nextPeriodOn)}`}</Text>
      <Text type="small" tone="secondary">
        {cyclesUsed
          ? `Your last ${cyclesUsed} cycles averaged ${cycleDays} days.`
          : `Counting ${cycleDays} days until you have logged two whole cycles.`}
      </Text>
    </>
  );
}

export function CycleScreen(): ReactNode {
  const state = useResource(CYCLE);
  const today = useToday();
  const [day, setDay] = useState<Day>();
  return (
    <Screen title="Cycle" onRefresh={state.refresh}>
      <Loaded state={state} skeleton={[140, 340]}>
        {log => (
          <>
            <Card feature>
              <Prediction log={log} today={today} />
              <Button label="Log today" onPress={() => setDay(today)} />
            </Card>
            <Calendar log={log} today={today} onPick={setDay} />
            {day && (
              <LogSheet
                date={day}
                entry={log.entries.find(({ date }) => date === day)}
                onClose={() => setDay(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
      <Notice text="This is an estimate. It is not contraception." />
      <Imports onImported={state.refresh} />
    </Screen>
  );
}
