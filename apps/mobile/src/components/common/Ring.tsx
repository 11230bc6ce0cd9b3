import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { PALETTE } from '@/constants';

import { Column } from './Stacks';

const STROKE = 10;

/** Fills clockwise from twelve o'clock. Its children, in the middle, say the figure in words. */
export function Ring({
  share,
  size = 84,
  children,
}: {
  share: number;
  size?: number;
  children: ReactNode;
}): ReactNode {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <Column minWidth={size} minHeight={size} alignItems="center" justifyContent="center">
      <Svg aria-hidden width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={PALETTE.ringTrack} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={PALETTE.mint}
            strokeLinecap="round"
            strokeDasharray={[length * Math.min(share, 1), length]}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
