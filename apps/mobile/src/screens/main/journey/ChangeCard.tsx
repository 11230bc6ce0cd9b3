import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  IconDisc,
  Notice,
  Pill,
  Row,
  Text,
  type IconName,
} from '@/components/common';
import { useEdit, useOnline, useTask } from '@/hooks';
import { undoPlanChange } from '@/services/journey';
import type { ChangeKind, ChangeView } from '@vena/core/journey';

const ICONS: Record<ChangeKind, IconName> = {
  lightened: 'arrow-down',
  raised: 'arrow-up',
  swapped: 'swap-horizontal',
  dropped: 'remove',
  stopped: 'hand-left-outline',
  excluded: 'shield-checkmark-outline',
  undone: 'arrow-undo-outline',
};

export function ChangeCard({ change }: { change: ChangeView }): ReactNode {
  const [edit, online, { run, busy, problem }] = [useEdit(), useOnline(), useTask()];
  const forSafety = change.kind === 'stopped' || change.kind === 'excluded';
  return (
    <Card testID="plan-change" outline={forSafety ? 'attention' : undefined}>
      <Row gap="between">
        <IconDisc name={ICONS[change.kind]} tone={forSafety ? 'attention' : 'mint'} />
        <Text type="label" fill>
          {change.title}
        </Text>
      </Row>
      <Column gap="xs">
        <Text type="small">{change.reason}</Text>
        <Text type="small" tone="secondary">
          {change.detail}
        </Text>
      </Column>
      {change.undone && (
        <Row>
          <Pill label="Undone" />
        </Row>
      )}
      {change.canUndo && (
        <Row>
          <Button
            compact
            kind="secondary"
            label="Undo"
            spoken={`Undo: ${change.title}`}
            busy={busy}
            disabled={!online}
            onPress={() => run(() => edit(undoPlanChange(change.id)))}
          />
        </Row>
      )}
      <Notice kind="danger" text={problem} />
    </Card>
  );
}
