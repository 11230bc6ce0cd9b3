import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { PALETTE, type Tone } from '@/constants';
import { TYPE, type TypeName } from '@/theme/fonts';

export interface TextProps extends NativeTextProps {
  type?: TypeName;
  tone?: Tone;
  centred?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

const HEADING_LEVELS: Partial<Record<TypeName, number>> = { display: 1, title: 1, heading: 2 };

export function Text({
  type = 'body',
  tone = 'text',
  centred,
  fill,
  style,
  ...rest
}: TextProps): ReactNode {
  const level = HEADING_LEVELS[type];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        TYPE[type],
        styles.text,
        { color: PALETTE[tone] },
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
