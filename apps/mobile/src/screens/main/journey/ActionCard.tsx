import type { ReactNode } from 'react';

import { Card, Column, Icon, IconDisc, Row, Text } from '@/components/common';
import { ACTION_ICONS } from '@/components/health/actionIcons';
import type { ActionView } from '@vena/core/journey';

interface ActionCardProps {
  action: ActionView;
  onPress?: () => unknown;
  children?: ReactNode;
}

export function ActionCard({ action, onPress, children }: ActionCardProps): ReactNode {
  return (
    <Card onPress={onPress} testID="planned-action">
      <Row gap="between">
        <IconDisc name={ACTION_ICONS[action.kind]} />
        <Column flex={1}>
          <Text type="label">{action.title}</Text>
          <Text type="smallStrong" tone="mint">{`${action.dose} · ${action.frequency}`}</Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
      <Column gap="xs">
        <Text type="small" tone="secondary">
          {action.why}
        </Text>
        <Text type="caption" tone="muted">
          {action.citation}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
