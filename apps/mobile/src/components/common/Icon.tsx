import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { PALETTE, type Tone } from '@/constants';

import { Column } from './Stacks';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the text or label beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={PALETTE[tone]} />;
}

/** An icon in a dark disc, to lead a card or row. */
export function IconDisc({ name, size = 44, tone = 'mint' }: IconProps): ReactNode {
  return (
    <Column
      width={size}
      height={size}
      borderRadius="pill"
      backgroundColor={PALETTE.inset}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </Column>
  );
}
