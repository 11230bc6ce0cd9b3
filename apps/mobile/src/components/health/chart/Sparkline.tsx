import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { PALETTE, type Tone } from '@/constants';
import type { Day } from '@vena/core/dates';

import { scaleAmounts, scaleDays, tracePath } from './layout';

interface SparklineProps {
  /** Oldest first. */
  points: { day: Day; amount: number }[];
  /** The colour of the last point. */
  tone?: Tone;
  width?: number;
  height?: number;
}

const DOT = 4;

/** The shape of a series, to go beside text that gives its numbers. */
export function Sparkline({
  points,
  tone = 'mint',
  width = 72,
  height = 32,
}: SparklineProps): ReactNode {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;
  const x = scaleDays(first.day, last.day, DOT, width - DOT);
  const { y } = scaleAmounts(
    points.map(point => point.amount),
    DOT,
    height - DOT
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={tracePath(points.map(({ day, amount }) => ({ x: x(day), y: y(amount) })))}
        fill="none"
        stroke={PALETTE.chartLine}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={x(last.day)} cy={y(last.amount)} r={DOT} fill={PALETTE[tone]} />
    </Svg>
  );
}
