import { getDistance } from 'geolib';

import type { Coordinate, Sport } from '../training';

export interface Fix {
  at: Coordinate;
  /** Milliseconds since 1970. */
  time: number;
  accuracyM: number | null;
}

/** What the filter keeps between fixes. */
export interface Bearing {
  last: Fix;
  /** Two running averages. The gap between them, over the gap between their lags, is the speed. */
  quick: Coordinate;
  slow: Coordinate;
  /** Where distance was last counted to. */
  anchor: Coordinate;
  /** Jumps in a row. */
  jumps: number;
}

export const WORST_ACCURACY_M = 30;
const USUAL_ACCURACY_M = 10;
const TOP_SPEED: Record<Sport, number> = { run: 10, ride: 30 };
const [QUICK_LAG_S, SLOW_LAG_S] = [2, 10];
const LEAST_SPEED = 0.7;
const LEAST_STEP_M = 15;
/** After this many jumps in a row, it is the earlier position that was wrong. */
export const MOST_JUMPS = 5;

export function measure(from: Coordinate, to: Coordinate): number {
  return getDistance(from, to, 0.01);
}

function approach([lng, lat]: Coordinate, to: Coordinate, share: number): Coordinate {
  // The short way round, across the date line too.
  const wrap = (degrees: number): number => ((degrees + 540) % 360) - 180;
  return [wrap(lng + wrap(to[0] - lng) * share), lat + (to[1] - lat) * share];
}

export function takeBearing(fix: Fix): Bearing {
  return { last: fix, quick: fix.at, slow: fix.at, anchor: fix.at, jumps: 0 };
}

export function isMoving({ quick, slow }: Bearing): boolean {
  return measure(slow, quick) / (SLOW_LAG_S - QUICK_LAG_S) >= LEAST_SPEED;
}

/** Moves the anchor only in steps well beyond the noise, and only at a walking speed or more. */
export function follow(bearing: Bearing, fix: Fix, sport: Sport): Bearing {
  const seconds = (fix.time - bearing.last.time) / 1000;
  const noise = 2 * (fix.accuracyM ?? USUAL_ACCURACY_M);
  if (measure(bearing.last.at, fix.at) > TOP_SPEED[sport] * seconds + noise)
    return { ...bearing, jumps: bearing.jumps + 1 };
  const next = {
    last: fix,
    quick: approach(bearing.quick, fix.at, seconds / (seconds + QUICK_LAG_S)),
    slow: approach(bearing.slow, fix.at, seconds / (seconds + SLOW_LAG_S)),
    anchor: bearing.anchor,
    jumps: 0,
  };
  const stepped =
    isMoving(next) && measure(next.anchor, next.quick) >= Math.max(LEAST_STEP_M, noise);
  return stepped ? { ...next, anchor: next.quick } : next;
}
