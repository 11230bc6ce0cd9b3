import { useState, type ReactNode } from 'react';

import { Card, Column, RoundButton, Row, SplitRow, Text } from '@/components/common';
import {
  Amount,
  bandsOf,
  Legend,
  StatusBadge,
  toneOf,
  TrendChart,
  type LegendEntry,
} from '@/components/health';
import { useResource, useUnits } from '@/hooks';
import { HABITS } from '@/services/habits';
import { countOf, nameStatus, presentPoint, type MarkerPoint } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import type { Habit } from '@vena/core/habits';
import { listHabitMarkers } from '@vena/core/knowledge';
import { MARKERS, type Bounds } from '@vena/core/markers';
import { formatBounds, inDisplayUnit, presentResult, type Change } from '@vena/core/results';

import type { MarkerView } from './useMarker';

interface TrendCardProps {
  latest: MarkerPoint;
  points: MarkerView['points'];
  change: Change | null;
}

const MAX_PERIODS = 3;
const VERDICTS = {
  real_rise: 'A real rise',
  real_fall: 'A real fall',
  within_noise: 'No clear change',
  unknown: 'Change unknown',
};

export function TrendCard({ latest, points, change }: TrendCardProps): ReactNode {
  const units = useUnits();
  const habits = useResource(HABITS).data?.items ?? [];
  const [chosenTest, chooseTest] = useState<string>();
  const { series } = latest;
  const last = points.length - 1;
  const found = points.findIndex(point => point.testId === chosenTest);
  const chosen = found < 0 ? last : found;
  const choose = (index: number) => chooseTest(points[index]?.testId);

  const shown = presentResult(latest, units);
  const drawn = points.map(point => {
    const { value, text } = presentPoint(point, latest, units);
    return {
      day: point.drawnAt,
      amount: inDisplayUnit(series, point.siValue, units),
      label: value,
      tone: toneOf(point),
      spoken: `${formatDay(point.drawnAt)}: ${text}, ${nameStatus(point)}`,
    };
  });
  const convert = (bounds: Bounds | null | undefined) =>
    (bounds?.map(limit => limit && inDisplayUnit(series, limit, units)) as Bounds | undefined) ??
    null;
  const bands = bandsOf(latest);
  const bearing = (habit: Habit) => Number(listHabitMarkers(habit).includes(series));
  const periods = habits
    .filter(
      ({ startsOn, endsOn }) =>
        last > 0 && startsOn < latest.drawnAt && (!endsOn || endsOn > (points[0]?.drawnAt ?? ''))
    )
    .sort((a, b) => bearing(a) - bearing(b) || a.startsOn.localeCompare(b.startsOn))
    .slice(-MAX_PERIODS);
  const legend: (LegendEntry | false)[] = [
    shown.reference !== null && {
      tone: bands.optimal && !shown.optimal ? 'optimal' : 'referenceBar',
      label: `Reference ${shown.reference}`,
    },
    shown.optimal !== null && { tone: 'optimal', label: `Optimal ${shown.optimal}` },
    change?.noise
      ? {
          tone: 'chartGlow',
          outline: 'chartLine',
          label: `Normal variation ${formatBounds(series, change.noise, units) ?? ''}`,
        }
      : false,
    periods.length > 0 && {
      tone: 'attention',
      label: `Habits: ${periods.map(period => period.name).join(', ')}`,
    },
  ];

  return (
    <Card feature testID="trend">
      <Column>
        <SplitRow>
          <Amount large {...shown} />
          <StatusBadge pill result={latest} />
        </SplitRow>
        <Text type="small" tone="secondary">
          {[
            formatDay(latest.drawnAt),
            latest.calculated && 'calculated from your other results',
            shown.printed && `printed as ${shown.printed}`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      <Column gap="sm">
        <TrendChart
          label={`${MARKERS[series].name} over time, ${countOf(points.length, 'result')}`}
          points={drawn}
          bands={{ reference: convert(bands.reference), optimal: convert(bands.optimal) }}
          noise={convert(change?.noise)}
          periods={periods}
          chosen={chosen}
          onChoose={choose}
        />
        {found >= 0 && last > 0 && (
          <Row>
            <RoundButton
              bare
              icon="chevron-back"
              label="Earlier result"
              disabled={chosen === 0}
              onPress={() => choose(chosen - 1)}
            />
            <Text type="smallStrong" aria-live="polite" centred fill>
              {drawn[chosen]?.spoken}
            </Text>
            <RoundButton
              bare
              icon="chevron-forward"
              label="Later result"
              disabled={chosen === last}
              onPress={() => choose(chosen + 1)}
            />
          </Row>
        )}
        <Legend entries={legend.filter(entry => entry !== false)} />
      </Column>
      <Column gap={2}>
        <Text type="label">
          {change
            ? `${VERDICTS[change.verdict]} since ${formatDay(points.at(-2)?.drawnAt ?? latest.drawnAt)}`
            : 'Your first result'}
        </Text>
        <Text type="small" tone="secondary">
          {change?.text ?? 'After your next test, you will see here whether it has really changed.'}
        </Text>
      </Column>
    </Card>
  );
}
