// Refits the points in packages/core/src/safety/weights.ts: npx tsx checks/emergencies.ts
import { readFileSync } from 'node:fs';

import { readMessage } from '../packages/core/src/safety/read';
import { screenEmergency } from '../packages/core/src/safety/screen';
import { measure, tellsOfHarm } from '../packages/core/src/safety/weights';

const LABELLED = new URL('../packages/core/src/safety/__tests__/messages.txt', import.meta.url);
/** These may only lower the score, and all others only raise it. */
const CALMING =
  /longStanding|settled|explained|minorIllness|coaching|caseReport|subject|training|asking|habitual|harmless/;
const [STEPS, RATE, SHRINKAGE, LOG_ODDS_NEEDED] = [6000, 0.25, 0.004, 0.8];

const cases = readFileSync(LABELLED, 'utf8')
  .trim()
  .split('\n')
  .map(line => ({
    label: Number(line.startsWith('+')),
    amounts: measure(readMessage(line.slice(2))),
    concern: screenEmergency(line.slice(2))?.concern,
  }));
for (const label of [1, 0]) {
  const group = cases.filter(each => each.label === label);
  console.log(
    `${label ? 'Caught' : 'False alarms'}: ${group.filter(({ concern }) => concern).length} of ${group.length}`
  );
}

const rows = cases
  .filter(({ amounts }) => tellsOfHarm(amounts))
  .map(({ label, amounts, concern = 'very unwell' }) => ({
    label,
    inputs: Object.entries({ ...amounts, bias: 1 }),
    // What no red flag catches is what the points are for.
    share: label && concern === 'very unwell' ? 2 : 1,
  }));
const weights = new Map<string, number>();
for (let step = 0; step < STEPS; step += 1) {
  const slopes = new Map<string, number>();
  for (const { label, inputs, share } of rows) {
    const score = inputs.reduce(
      (sum, [name, amount]) => sum + amount * (weights.get(name) ?? 0),
      0
    );
    const error = (share * (1 / (1 + Math.exp(-score)) - label)) / rows.length;
    for (const [name, amount] of inputs) slopes.set(name, (slopes.get(name) ?? 0) + error * amount);
  }
  for (const [name, slope] of slopes) {
    const weight = weights.get(name) ?? 0;
    const clamp = CALMING.test(name) ? Math.min : Math.max;
    weights.set(
      name,
      name === 'bias'
        ? weight - RATE * slope
        : clamp(0, weight - RATE * (slope + SHRINKAGE * weight))
    );
  }
}
const { bias = 0, ...points } = Object.fromEntries(
  Array.from(weights, ([name, weight]) => [name, Math.round(weight * 10)])
);
console.log(JSON.stringify({ POINTS: points, THRESHOLD: LOG_ODDS_NEEDED * 10 - bias }));
