import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PALETTE, RADIUS, SPACE, type Tone } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: Kind;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is unclear. */
  spoken?: string;
}

const LABEL_TONES: Record<Kind, Tone> = {
  primary: 'ink',
  secondary: 'mint',
  danger: 'error',
  link: 'mint',
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  spoken,
}: ButtonProps): ReactNode {
  const tone = LABEL_TONES[kind];
  const small = compact ?? kind === 'link';
  return (
    <Touchable
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={Boolean(disabled) || busy}
      onPress={onPress}
      style={[styles.button, small && styles.compact, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={PALETTE[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text type={small ? 'smallStrong' : 'strong'} tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  badge?: number;
  /** No disc, for use on a card. */
  bare?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  badge,
  bare,
  disabled,
}: RoundButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge} unread` : label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, !bare && styles.disc]}
    >
      <Icon name={icon} size={22} />
      {badge ? (
        <Column
          position="absolute"
          top={-4}
          right={-4}
          minWidth={20}
          paddingHorizontal="xs"
          paddingVertical={1}
          borderRadius="pill"
          backgroundColor={PALETTE.mint}
        >
          <Text type="caption" tone="ink" centred>
            {badge}
          </Text>
        </Column>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 15,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: PALETTE.clear,
  },
  compact: { paddingVertical: SPACE.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: PALETTE.mint },
  secondary: { borderColor: PALETTE.mint },
  danger: { borderColor: PALETTE.error },
  link: { paddingHorizontal: 0 },
  round: { alignItems: 'center', borderRadius: RADIUS.pill },
  disc: { backgroundColor: PALETTE.roundButton },
});
