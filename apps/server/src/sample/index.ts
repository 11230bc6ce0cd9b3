import { randomUUID } from 'node:crypto';

import { addDays, type Day } from '@vena/core/dates';
import { MARKER_CODES, MARKERS } from '@vena/core/markers';
import { testSchema } from '@vena/core/results';
import type { WearableDay } from '@vena/core/wearables';

import type { Scope } from '../access';
import { changeConsents, changeProfile } from '../account';
import { saveHabit } from '../habits';
import { validate } from '../http';
import type { Subject } from '../services';
import { saveTest } from '../tests';
import { saveWearables } from '../wearables';
import { DAYS_AGO, VALUES } from './values';

const WEARABLE_DAYS = 400;

/** A slow gain in fitness under day-to-day variation. */
function makeWearableDay(today: Day, daysAgo: number): WearableDay {
  const progress = 1 - daysAgo / WEARABLE_DAYS;
  const vary = (base: number, gain: number, swing: number, pace: number): number =>
    Math.round(base + gain * progress + swing * Math.sin(daysAgo * pace));
  return {
    date: addDays(today, -daysAgo),
    sleepMin: vary(395, 35, 38, 1.7),
    hrvMs: vary(41, 10, 7, 2.3),
    restingHr: vary(65, -6, 2, 1.1),
    steps: vary(6400, 2900, 2300, 0.9),
    source: 'sample',
  };
}

async function fillSample(me: Scope): Promise<void> {
  const { today } = me;
  await changeProfile(me, {
    name: 'Alex Sample',
    sex: 'female',
    birthDate: `${Number(today.slice(0, 4)) - 39}-03-12`,
    heightCm: 169,
    weightKg: 66,
    goals: ['heart_health', 'energy'],
    activity: 'moderate',
    sleepHours: 7,
    diet: 'omnivore',
    onboarded: true,
  });
  await changeConsents(me, { wearables: true });
  await saveWearables(
    me,
    Array.from({ length: WEARABLE_DAYS }, (_, index) => makeWearableDay(today, index + 1))
  );
  await saveHabit(me, {
    id: randomUUID(),
    kind: 'supplement',
    name: 'Vitamin D',
    actionId: null,
    startsOn: addDays(today, -340),
    endsOn: null,
  });
  for (const [index, daysAgo] of DAYS_AGO.entries()) {
    const results = MARKER_CODES.flatMap(markerCode => {
      const value = VALUES[markerCode]?.[index];
      return value ? { markerCode, value, unit: MARKERS[markerCode].siUnit } : [];
    });
    const input = {
      drawnAt: addDays(today, -daysAgo),
      results,
      context: { fasted: true, morning: true },
    };
    await saveTest(me, validate(testSchema, input, { today }));
  }
}

export const sample: Subject = { on: { sampleCreated: fillSample } };
