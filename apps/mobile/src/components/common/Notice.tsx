import type { ReactNode } from 'react';

import { PALETTE, type Tone } from '@/constants';
import { DISCLAIMER } from '@vena/core/api';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

const LOOKS = {
  info: { icon: 'information-circle-outline', tone: 'muted' },
  success: { icon: 'checkmark-circle-outline', tone: 'mint' },
  attention: { icon: 'alert-circle-outline', tone: 'attention' },
  danger: { icon: 'warning-outline', tone: 'error' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface NoticeProps {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  title?: string;
  /** With no text, nothing is drawn: pass an error that may be absent as it is. */
  text: string | null | undefined;
  children?: ReactNode;
}

export function Notice({ kind = 'info', icon, title, text, children }: NoticeProps): ReactNode {
  if (!text) return null;
  const look = LOOKS[kind];
  return (
    <Row
      role={kind === 'danger' ? 'alert' : undefined}
      alignItems="flex-start"
      gap="between"
      padding="between"
      borderRadius="control"
      borderWidth={1}
      borderColor={kind === 'info' ? PALETTE.line : PALETTE[look.tone]}
      backgroundColor={PALETTE.inset}
    >
      <Icon name={icon ?? look.icon} tone={look.tone} />
      <Column flex={1} gap="xs">
        {title ? (
          <Text type="smallStrong" tone={kind === 'info' ? 'text' : look.tone}>
            {title}
          </Text>
        ) : null}
        <Text type="small">{text}</Text>
        {children}
      </Column>
    </Row>
  );
}

export function Disclaimer(): ReactNode {
  return (
    <Row justifyContent="center" gap={6} paddingVertical="sm">
      <Icon name="information-circle-outline" size={14} tone="secondary" />
      <Column flexShrink={1}>
        <Text type="caption" tone="secondary">
          {DISCLAIMER}
        </Text>
      </Column>
    </Row>
  );
}
