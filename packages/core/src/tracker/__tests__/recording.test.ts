import { expect, it } from 'vitest';

import {
  addFix,
  addHeartRate,
  beginRecording,
  findCue,
  pause,
  readHeartRate,
  recover,
  resume,
  summarise,
} from '..';
import { scriptTrack } from './tracks';
import { MAX_ROUTE_POINTS, workoutSchema } from '../../training';

const record = (fixes, type = 'run') => fixes.reduce(addFix, beginRecording('id', type, 0));
const metresOf = (fixes, type) => summarise(record(fixes, type), fixes.at(-1).time).distanceM;
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

it.each([
  ['run', 1.25],
  ['run', 1000 / 300],
  ['ride', 8],
])('measures a noisy kilometre closely: %s at %d m/s', (type, speed) => {
  for (const seed of SEEDS)
    expect(
      Math.abs(
        metresOf(scriptTrack({ seconds: Math.round(1000 / speed), speed, seed }), type) - 1000
      )
    ).toBeLessThan(30);
});

it('adds under 20 m in ten minutes of standing', () => {
  for (const seed of SEEDS)
    expect(metresOf(scriptTrack({ seconds: 600, speed: 0, seed }))).toBeLessThan(20);
});

it('does not count a wrong first fix, or poor ones', () => {
  const fixes = scriptTrack({ seconds: 100, speed: 3 });
  expect(metresOf([{ ...fixes[0], at: [13.5, 52.5] }, ...fixes.slice(1)])).toBeLessThan(310);
  expect(metresOf(fixes.map(fix => ({ ...fix, accuracyM: 80 })))).toBe(0);
});

it('leaves a pause out of time, distance, route and heart rate', () => {
  const fixes = scriptTrack({ seconds: 300, speed: 3 });
  const paused = fixes
    .slice(101, 200)
    .reduce(addFix, pause(addHeartRate(record(fixes.slice(0, 101)), 150), 100_000));
  const workout = summarise(
    fixes.slice(200).reduce(addFix, resume(addHeartRate(paused, 60), 200_000)),
    300_000
  );
  expect(workout).toMatchObject({ durationS: 200, avgHr: 150 });
  expect(Math.abs(workout.distanceM - 600)).toBeLessThan(25);
  expect(workout.route.coordinates).toHaveLength(2);
});

it('goes on after a short absence, and pauses where it was last seen after a long one', () => {
  const recording = record(scriptTrack({ seconds: 100, speed: 3 }));
  expect(recover(recording, 120_000).resumedAt).toBe(0);
  expect(summarise(recover(recording, 9e6), 9e6).durationS).toBe(100);
});

it('keeps a five-hour ride small, with one cue a kilometre', () => {
  let [recording, cues] = [beginRecording('id', 'ride', 0), 0];
  for (const fix of scriptTrack({ seconds: 18_000, speed: 8, radius: 5000 })) {
    const next = addFix(recording, fix);
    if (findCue(recording, next)) cues++;
    recording = next;
  }
  const workout = summarise(recording, 18e6);
  expect(cues).toBe(Math.floor(recording.distanceM / 1000));
  expect(workout.route.coordinates.flat().length).toBeLessThanOrEqual(MAX_ROUTE_POINTS);
  expect(workoutSchema.isValidSync(workout)).toBe(true);
});

it.each([
  [[0, 72], 72],
  [[1, 4, 1], 260],
  [[0x16, 140, 9, 3], 140],
  [[4, 72], null],
  [[1, 72], null],
  [[0, 0], null],
  [[], null],
])('reads the heart rate bytes %j as %s', (bytes, rate) => {
  expect(readHeartRate(Uint8Array.from(bytes))).toBe(rate);
});
