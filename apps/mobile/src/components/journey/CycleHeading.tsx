import type { ReactNode } from 'react';

import { Column, Icon, Ring, Row, Text } from '@/components/common';
import type { DatedCycle } from '@/hooks/useJourney';
import { capGrowth, growWithText } from '@/theme/fonts';
import type { Day } from '@vena/core/dates';
import { CYCLE_WEEKS, type Calendar } from '@vena/core/journey/calendar';

/** With less room than this, the words move under the ring. */
const WORDS_WIDTH = 150;

export function nameWeekday(day: Day): string {
  return new Date(day).toLocaleDateString('en-GB', { weekday: 'long', timeZone: 'UTC' });
}

function describeCheckIn({ status, checkedIn, nextOpensOn, closesOn }: Calendar): string {
  if (status === 'paused') return 'Paused';
  if (status !== 'active') return status === 'completed' ? 'Cycle complete' : 'Cycle ended';
  return checkedIn && nextOpensOn
    ? `Checked in · next on ${nameWeekday(nextOpensOn)}`
    : `Check-in open until ${nameWeekday(closesOn)}`;
}

export function CycleHeading({
  cycle,
  calendar,
  leads,
}: DatedCycle & { leads?: boolean }): ReactNode {
  const { week } = calendar;
  return (
    <Row gap="md" flexWrap="wrap">
      <Ring share={week / CYCLE_WEEKS}>
        <Text type="value" {...capGrowth('value')}>
          {week}
        </Text>
        <Text type="caption" tone="muted" {...capGrowth('caption')}>{`of ${CYCLE_WEEKS}`}</Text>
      </Ring>
      <Column flexGrow={1} flexShrink={1} flexBasis={growWithText(WORDS_WIDTH)} gap={2}>
        <Text type="caption" tone="muted">{`Your Journey · week ${week}`}</Text>
        <Text type="strong" {...capGrowth('strong')}>
          {cycle.focusName}
        </Text>
        <Text type="small" tone="secondary">
          {describeCheckIn(calendar)}
        </Text>
      </Column>
      {leads && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
}
