import { countOf } from '../body';
import { MAX_ROUTE_POINTS, type Coordinate, type Sport, type Workout } from '../training';
import {
  follow,
  isMoving,
  measure,
  MOST_JUMPS,
  takeBearing,
  WORST_ACCURACY_M,
  type Bearing,
  type Fix,
} from './filter';

/** A workout under way. It is plain data of bounded size, so it can be stored at any moment. */
export interface Recording {
  id: string;
  type: Sport;
  startedAt: number;
  /** Null while paused. */
  resumedAt: number | null;
  /** The time recorded before `resumedAt`. */
  bankedMs: number;
  /** The last sign of life, from any fix however poor. */
  seenAt: number;
  distanceM: number;
  /** Null until a stretch has its first good fix. */
  bearing: Bearing | null;
  lines: Coordinate[][];
  /** The least distance between the route's points; it doubles whenever the route is thinned. */
  spacingM: number;
  beats: { sum: number; count: number };
}

export function beginRecording(id: string, type: Sport, now: number): Recording {
  return {
    id,
    type,
    startedAt: now,
    resumedAt: now,
    bankedMs: 0,
    seenAt: now,
    distanceM: 0,
    bearing: null,
    lines: [],
    spacingM: 10,
    beats: { sum: 0, count: 0 },
  };
}

export function countSeconds({ bankedMs, resumedAt }: Recording, now: number): number {
  return (bankedMs + (resumedAt === null ? 0 : Math.max(0, now - resumedAt))) / 1000;
}

function round([lng, lat]: Coordinate): Coordinate {
  return [Number(lng.toFixed(5)), Number(lat.toFixed(5))];
}

function travel(recording: Recording, from: Coordinate, to: Coordinate, isEnd = false): Recording {
  const moved = { ...recording, distanceM: recording.distanceM + measure(from, to) };
  const line = recording.lines.at(-1) ?? [];
  if (!isEnd && measure(line.at(-1) ?? from, to) < recording.spacingM) return moved;
  const lines = [...recording.lines.slice(0, -1), [...line, round(to)]];
  if (lines.reduce((sum, { length }) => sum + length, 0) <= MAX_ROUTE_POINTS)
    return { ...moved, lines };
  const thinned = lines.map(points =>
    points.filter((_point, index) => index % 2 === 0 || index === points.length - 1)
  );
  return { ...moved, lines: thinned, spacingM: recording.spacingM * 2 };
}

export function addFix(before: Recording, fix: Fix): Recording {
  // A device may begin by repeating a position from before the start.
  if (before.resumedAt === null || fix.time < before.resumedAt) return before;
  const recording = { ...before, seenAt: Math.max(before.seenAt, fix.time) };
  const { bearing } = recording;
  if ((fix.accuracyM ?? 0) > WORST_ACCURACY_M || (bearing && fix.time <= bearing.last.time))
    return recording;
  if (!bearing || bearing.jumps >= MOST_JUMPS) {
    const lines = [...recording.lines.filter(line => line.length > 1), [round(fix.at)]];
    return { ...recording, bearing: takeBearing(fix), lines };
  }
  const next = follow(bearing, fix, recording.type);
  const followed = { ...recording, bearing: next };
  return next.anchor === bearing.anchor ? followed : travel(followed, bearing.anchor, next.anchor);
}

export function addHeartRate(recording: Recording, rate: number): Recording {
  const { sum, count } = recording.beats;
  return recording.resumedAt === null
    ? recording
    : { ...recording, beats: { sum: sum + rate, count: count + 1 } };
}

/** Counts the last, unfinished step too. */
export function pause(recording: Recording, now: number): Recording {
  const { bearing } = recording;
  const closed =
    bearing && isMoving(bearing)
      ? travel(recording, bearing.anchor, bearing.last.at, true)
      : recording;
  return {
    ...closed,
    bankedMs: countSeconds(recording, now) * 1000,
    resumedAt: null,
    bearing: null,
  };
}

export function resume(recording: Recording, now: number): Recording {
  return { ...recording, resumedAt: recording.resumedAt ?? now, seenAt: now };
}

const LONGEST_ABSENCE_MS = 60_000;

/** After the app was ended: goes on if it was only just, else is paused where it was last seen. */
export function recover(recording: Recording, now: number): Recording {
  return now - recording.seenAt > LONGEST_ABSENCE_MS
    ? pause(recording, recording.seenAt)
    : recording;
}

/** What to say if a kilometre was completed between the two. */
export function findCue(before: Recording, after: Recording): string | null {
  const kilometres = Math.floor(after.distanceM / 1000);
  if (kilometres <= Math.floor(before.distanceM / 1000)) return null;
  const seconds = Math.floor(countSeconds(after, after.seenAt));
  return `${countOf(kilometres, 'kilometre')} in ${countOf(Math.floor(seconds / 60), 'minute')} and ${countOf(seconds % 60, 'second')}.`;
}

export function summarise(recording: Recording, now: number): Workout {
  const { id, type, startedAt, bankedMs, distanceM, beats, lines } = pause(recording, now);
  return {
    id,
    type,
    startedAt: new Date(startedAt).toISOString(),
    durationS: Math.round(bankedMs / 1000),
    distanceM: Math.round(distanceM),
    avgHr: beats.count ? Math.round(beats.sum / beats.count) : null,
    route: { type: 'MultiLineString', coordinates: lines.filter(line => line.length > 1) },
  };
}
