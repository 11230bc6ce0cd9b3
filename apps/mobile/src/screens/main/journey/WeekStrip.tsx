import type { ReactNode } from 'react';

import { Column, Icon, Row, Text } from '@/components/common';
import { PALETTE } from '@/constants';
import type { WeekState } from '@vena/core/journey';

const WORDS: Record<WeekState, string> = {
  checked: 'checked in',
  missed: 'missed',
  open: 'open now',
  ahead: 'to come',
};

/** Twelve weeks at a glance. A miss is a dash, not a warning. */
export function WeekStrip({ weeks }: { weeks: WeekState[] }): ReactNode {
  const count = (state: WeekState) => weeks.filter(week => week === state).length;
  return (
    <Column gap="sm">
      <Row gap={4}>
        {weeks.map((state, index) => (
          <Column
            key={index}
            role="img"
            aria-label={`Week ${index + 1}: ${WORDS[state]}`}
            flex={1}
            height={28}
            borderRadius={8}
            alignItems="center"
            justifyContent="center"
            borderWidth={2}
            borderColor={state === 'open' ? PALETTE.mint : PALETTE.clear}
            backgroundColor={state === 'checked' ? PALETTE.mint : PALETTE.inset}
          >
            {state === 'checked' && <Icon name="checkmark" size={14} tone="ink" />}
            {state === 'missed' && <Icon name="remove" size={14} tone="muted" />}
          </Column>
        ))}
      </Row>
      <Text type="caption" tone="secondary">
        {`${count('checked') || 'No week'} checked in${count('missed') > 0 ? ` · ${count('missed')} missed, with nothing to catch up on` : ''}`}
      </Text>
    </Column>
  );
}
