import type { ReactNode } from 'react';

import { Card, Column, Row, Section, SplitRow, Text } from '@/components/common';
import { PALETTE, type Tone } from '@/constants';
import { CYCLE_WEEKS, measureAdherence, type CheckIn } from '@vena/core/journey';

interface Series {
  title: string;
  tone: Tone;
  height: number;
  /** From 0 to 1. */
  share: (checkIn: CheckIn) => number;
  words: (checkIn: CheckIn) => string;
}

const SERIES: Series[] = [
  {
    title: 'Plan done',
    tone: 'mint',
    height: 64,
    share: measureAdherence,
    words: checkIn => `${Math.round(measureAdherence(checkIn) * 100)}%`,
  },
  ...(
    [
      ['Mood', 'mood', 'attention'],
      ['Energy', 'energy', 'chartLine'],
      ['Sleep', 'sleep', 'low'],
    ] as const
  ).map(([title, feeling, tone]): Series => ({
    title,
    tone,
    height: 36,
    share: checkIn => checkIn[feeling] / 5,
    words: checkIn => `${checkIn[feeling]} of 5`,
  })),
];

function WeekBars({
  series: { title, tone, height, share, words },
  checkIns,
}: {
  series: Series;
  checkIns: CheckIn[];
}): ReactNode {
  const last = checkIns.at(-1);
  const spoken = checkIns.map(checkIn => `week ${checkIn.weekNo}, ${words(checkIn)}`).join('; ');
  return (
    <Column gap={6}>
      <SplitRow>
        <Text type="small">{title}</Text>
        {last && (
          <Text type="caption" tone="secondary">{`${words(last)} in week ${last.weekNo}`}</Text>
        )}
      </SplitRow>
      <Row role="img" aria-label={`${title}: ${spoken}`} gap={4}>
        {Array.from({ length: CYCLE_WEEKS }, (_, index) => {
          const checkIn = checkIns.find(({ weekNo }) => weekNo === index + 1);
          return (
            <Column
              key={index}
              flex={1}
              height={height}
              borderRadius={6}
              justifyContent="flex-end"
              backgroundColor={PALETTE.inset}
            >
              {checkIn && (
                <Column
                  height={Math.max(3, share(checkIn) * height)}
                  borderRadius={6}
                  backgroundColor={PALETTE[tone]}
                />
              )}
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

export function ProgressCharts({ checkIns }: { checkIns: CheckIn[] }): ReactNode {
  if (checkIns.length === 0) return null;
  return (
    <Section title="Week by week">
      <Card>
        {SERIES.map(series => (
          <WeekBars key={series.title} series={series} checkIns={checkIns} />
        ))}
        <SplitRow>
          <Text type="caption" tone="muted">
            Week 1
          </Text>
          <Text type="caption" tone="muted">{`Week ${CYCLE_WEEKS}`}</Text>
        </SplitRow>
      </Card>
    </Section>
  );
}
