import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { Circle, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { PALETTE, type Tone } from '@/constants';
import { TYPE } from '@/theme/fonts';
import { formatMonth } from '@vena/core/body';
import type { Day } from '@vena/core/dates';
import type { Bounds } from '@vena/core/markers';

import { thinLabels, tracePath, WELL, type ValueAxis } from './layout';
import type { Period, Spot } from './types';

export function Label({
  tone = 'muted',
  ...text
}: ComponentProps<typeof SvgText> & { tone?: Tone }): ReactNode {
  return (
    <SvgText
      fontFamily={TYPE.caption.fontFamily}
      fontSize={12}
      textAnchor="middle"
      fill={PALETTE[tone]}
      {...text}
    />
  );
}

interface BandProps {
  bounds: Bounds;
  y: ValueAxis['y'];
  width: number;
  optimal?: boolean;
}

export function Band({ bounds: [low, high], y, width, optimal }: BandProps): ReactNode {
  const [top, bottom] = [y(high ?? Infinity), y(low || -Infinity)];
  return (
    <>
      <Rect
        y={top}
        width={width}
        height={bottom - top}
        fill={optimal ? PALETTE.optimalBand : PALETTE.referenceBand}
      />
      {[top, bottom].map(
        (at, edge) =>
          at > 0 &&
          at < WELL.height && (
            <Line
              key={edge}
              x2={width}
              y1={at}
              y2={at}
              stroke={optimal ? PALETTE.optimal : PALETTE.normal}
              strokeDasharray={optimal ? undefined : '4 4'}
            />
          )
      )}
    </>
  );
}

export const LANE = 20;
const CHARACTER_WIDTH = 6.6;

/** Each period is a shaded stretch of time, named in a lane of its own. */
export function Periods({
  periods,
  x,
  width,
}: {
  periods: Period[];
  x: (day: Day) => number;
  width: number;
}): ReactNode {
  return periods.map(({ name, startsOn, endsOn }, lane) => {
    const from = Math.max(WELL.left, x(startsOn));
    const length = Math.max(3, Math.min(width, endsOn ? x(endsOn) : width) - from);
    const short = name.length > 28 ? `${name.slice(0, 27)}…` : name;
    const fits = from + 4 + short.length * CHARACTER_WIDTH < width;
    return (
      <Fragment key={lane}>
        <Rect
          x={from}
          width={length}
          height={WELL.height}
          fill={PALETTE.periodBand}
          opacity={0.35 / periods.length}
        />
        <Rect x={from} y={lane * LANE + 19} width={length} height={3} fill={PALETTE.attention} />
        <Label
          x={fits ? from + 4 : width - 6}
          y={lane * LANE + 15}
          textAnchor={fits ? 'start' : 'end'}
          tone="attention"
        >
          {short}
        </Label>
      </Fragment>
    );
  });
}

/** Fans out from the result before to where the last one could have landed by chance alone. */
export function NoiseFan({
  spots,
  top,
  bottom,
}: {
  spots: Spot[];
  top: number;
  bottom: number;
}): ReactNode {
  const [before, last] = spots.slice(-2);
  if (!before || !last) return null;
  return (
    <Path
      d={`${tracePath([before, { x: last.x, y: top }, { x: last.x, y: bottom }])}Z`}
      fill={PALETTE.chartGlow}
    />
  );
}

/** A label goes under a point that the line dips to, so that the line does not cross it. */
function isTrough(spots: Spot[], index: number): boolean {
  const y = spots[index]?.y ?? 0;
  const neighbours = [spots[index - 1], spots[index + 1]].flatMap(spot => spot ?? []);
  return y < WELL.height - 26 && neighbours.length > 0 && neighbours.every(spot => spot.y < y - 12);
}

export function Trace({ spots, chosen }: { spots: Spot[]; chosen: number }): ReactNode {
  // Among many points, a label could be taken for its neighbour's.
  const labelled = thinLabels(
    spots.map(spot => spot.x),
    chosen,
    spots.length > 8 ? Infinity : 38
  );
  const line = {
    d: tracePath(spots),
    fill: 'none',
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  const crowded = spots.length > 24;
  return (
    <>
      <Path {...line} stroke={PALETTE.chartGlow} strokeWidth={crowded ? 4 : 7} />
      <Path {...line} stroke={PALETTE.chartLine} strokeWidth={crowded ? 2 : 3.5} />
      {spots.map(({ x, y, tone, label }, index) => (
        <Fragment key={index}>
          <Circle
            cx={x}
            cy={y}
            r={index === chosen ? 8 : crowded ? 3 : 5}
            fill={PALETTE[tone]}
            stroke={index === chosen ? PALETTE.text : PALETTE.indigo}
            strokeWidth={crowded ? 1 : 2}
          />
          {labelled.has(index) && (
            <Label x={x} y={isTrough(spots, index) ? y + 23 : y - 14} tone="text">
              {label}
            </Label>
          )}
        </Fragment>
      ))}
    </>
  );
}

const PILL_WIDTH = 60;

export function TimeAxis({
  spots,
  chosen,
  width,
}: {
  spots: Spot[];
  chosen: number;
  width: number;
}): ReactNode {
  const xs = spots.map(spot => Math.min(spot.x, width - PILL_WIDTH / 2));
  const labelled = thinLabels(xs, chosen, PILL_WIDTH - 2);
  return spots.map(({ day }, index) => {
    const x = xs[index] ?? 0;
    return (
      labelled.has(index) && (
        <Fragment key={index}>
          {index === chosen && (
            <Rect
              x={x - PILL_WIDTH / 2}
              y={WELL.height + 8}
              width={PILL_WIDTH}
              height={22}
              rx={8}
              fill={PALETTE.mint}
            />
          )}
          <Label x={x} y={WELL.height + 23} tone={index === chosen ? 'ink' : 'muted'}>
            {formatMonth(day)}
          </Label>
        </Fragment>
      )
    );
  });
}
