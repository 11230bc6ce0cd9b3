import { EMPTY_PROFILE } from '@vena/core/account';
import { addDays } from '@vena/core/dates';
import { MARKERS } from '@vena/core/markers';
import { interpretTest, UNSTATED_CONTEXT } from '@vena/core/results';

import { answer } from '..';

export const TODAY = '2027-03-10';

const TESTS = [
  [
    420,
    {
      CHOL: 5.1,
      LDL: 2.9,
      HDL: 1.5,
      TRIG: 1.1,
      FERRITIN: 55,
      HGB: 138,
      VIT_D: 28,
      CRP: 0.8,
      TSH: 1.6,
      HBA1C: 33,
    },
  ],
  [
    210,
    {
      CHOL: 5.8,
      LDL: 3.6,
      HDL: 1.45,
      TRIG: 1.3,
      FERRITIN: 30,
      HGB: 133,
      VIT_D: 61,
      CRP: 3.4,
      TSH: 1.8,
      HBA1C: 35,
    },
  ],
  [
    20,
    {
      CHOL: 6.4,
      LDL: 4.3,
      HDL: 1.4,
      TRIG: 1.25,
      FERRITIN: 12,
      HGB: 126,
      VIT_D: 79,
      CRP: 0.9,
      TSH: 2.2,
      HBA1C: 36,
      PLT: 281,
      VIT_B12: 350,
      CREATININE: 70,
    },
  ],
];

/** The day before today first: sleep in minutes, HRV, resting pulse and steps. */
const DAYS = [
  [360, 40, 66, 5000],
  [400, 42, 64, 12_000],
  [330, 35, 68, 3000],
  [410, 45, 63, 8000],
  [430, 47, 62, 9000],
  [380, 41, 65, 7000],
  [420, 44, 64, 10_600],
  [450, 55, 58, 9000],
  [440, 54, 59, 9500],
  [470, 60, 57, 11_000],
  [430, 52, 60, 8500],
  [445, 53, 59, 9900],
  [455, 56, 58, 10_100],
  [460, 55, 59, 12_000],
];

/** A result is its SI value, or the fields of a printed row. */
export function memberWith({
  tests = TESTS,
  days = DAYS,
  memories = [],
  others = [],
  profile = {},
  ...rest
} = {}) {
  const person = {
    ...EMPTY_PROFILE,
    sex: 'female',
    birthDate: '1985-06-01',
    heightCm: 170,
    weightKg: 65,
    ...profile,
  };
  const row = ([markerCode, result]) => ({
    markerCode,
    unit: MARKERS[markerCode].siUnit,
    comparator: null,
    refLow: null,
    refHigh: null,
    ...(typeof result === 'number' ? { value: result } : result),
  });
  return {
    today: TODAY,
    profile: person,
    habits: [],
    memories: memories.map(summary => ({ id: summary, summary })),
    tests: tests.map(([age, results], index) =>
      interpretTest(
        {
          id: String(index),
          drawnAt: addDays(TODAY, -age),
          context: UNSTATED_CONTEXT,
          others,
          results: Object.entries(results).map(row),
        },
        person
      )
    ),
    wearables:
      days &&
      days
        .map(([sleepMin, hrvMs, restingHr, steps], index) => ({
          date: addDays(TODAY, -1 - index),
          source: 'manual',
          sleepMin,
          hrvMs,
          restingHr,
          steps,
        }))
        .reverse(),
    ...rest,
  };
}

/** Plays turns separated by " / " as the server would, and returns the last reply with the memories then held. */
export function chat(turns, start = memberWith()) {
  const member = { ...start };
  const recentTurns = [];
  let reply;
  for (const text of turns.split(' / ')) {
    reply = answer({ text, member, recentTurns });
    const { forget, remember } = reply;
    member.memories = [
      ...member.memories.filter(({ id }) => !forget.includes(id)),
      ...remember.map(summary => ({ id: summary, summary })),
    ];
    recentTurns.push({ role: 'user', text }, { role: 'assistant', text: reply.text });
  }
  return { ...reply, memories: member.memories.map(({ summary }) => summary) };
}
