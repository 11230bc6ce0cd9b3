import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE, RADIUS, SPACE, type Tone } from '@/constants';

import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row, SplitRow } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The screen's leading card. */
  feature?: boolean;
  outline?: Tone;
  onPress?: () => unknown;
  spoken?: string;
  testID?: string;
}

/** One layer of glass. Never put a card on a card: its text would lose contrast. */
export function Card({
  children,
  feature,
  outline,
  onPress,
  spoken,
  testID,
}: CardProps): ReactNode {
  const style = [
    styles.card,
    feature && styles.feature,
    outline && { borderColor: PALETTE[outline] },
  ];
  return onPress ? (
    <Touchable style={style} onPress={onPress} aria-label={spoken} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {children}
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

/** A card of one line, or two, that leads somewhere. */
export function ListRow({
  title,
  detail,
  icon,
  iconTone,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap="between">
        {icon && <IconDisc name={icon} tone={iconTone} />}
        <Column flex={1}>
          <Text type="label">{title}</Text>
          {detail ? (
            <Text type="small" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        {trailing}
        {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Row>
    </Card>
  );
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="between" marginTop="between">
      <SplitRow>
        <Text type="heading">{title}</Text>
        {aside}
      </SplitRow>
      {children}
    </Column>
  );
}

export function Pill({
  label,
  tone = 'secondary',
  solid,
}: {
  label: string;
  tone?: Tone;
  solid?: boolean;
}): ReactNode {
  return (
    <Column
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="pill"
      backgroundColor={solid ? PALETTE[tone] : PALETTE.inset}
    >
      <Text type="caption" tone={solid ? 'ink' : tone}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.between,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: PALETTE.line,
    backgroundColor: PALETTE.glass,
  },
  feature: {
    gap: SPACE.md,
    padding: SPACE.gutter,
    borderRadius: RADIUS.feature,
    borderColor: PALETTE.featureLine,
    backgroundColor: PALETTE.featureFill,
  },
});
