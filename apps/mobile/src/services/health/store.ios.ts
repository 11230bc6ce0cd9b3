import {
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import type { Flow } from '@vena/core/cycle';
import type { Sample, Span } from '@vena/core/wearables';

import type { HealthStore } from './types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PERIOD = 'HKCategoryTypeIdentifierMenstrualFlow';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const PULSE = 'HKQuantityTypeIdentifierRestingHeartRate';
const STEPS = 'HKQuantityTypeIdentifierStepCount';

/** HKCategoryValueSleepAnalysis, without "in bed" (0) and "awake" (2). */
const ASLEEP: number[] = [1, 3, 4, 5];
/** By HKCategoryValueVaginalBleeding; 1 is "unspecified". */
const FLOWS: Partial<Record<number, Flow>> = { 1: 'medium', 2: 'light', 3: 'medium', 4: 'heavy' };
const NO_LIMIT = 0;

function within({ from, to }: Span) {
  return { date: { startDate: from, endDate: to } };
}

async function readDaily(
  type: typeof HRV | typeof PULSE | typeof STEPS,
  unit: 'ms' | 'count/min' | 'count',
  span: Span
): Promise<Sample[]> {
  const days = await queryStatisticsCollectionForQuantity(
    type,
    [type === STEPS ? 'cumulativeSum' : 'discreteAverage'],
    span.from,
    { day: 1 },
    { unit, filter: within(span) }
  );
  return days.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
    const amount = sumQuantity ?? averageQuantity;
    return startDate && amount ? { at: startDate, value: amount.quantity } : [];
  });
}

export const healthStore: HealthStore | null = {
  name: 'Apple Health',
  source: 'healthkit',
  // HealthKit never says what was refused: a refused type just reads as empty.
  allow: async what =>
    isHealthDataAvailable() &&
    requestAuthorization({ toRead: what === 'periods' ? [PERIOD] : [SLEEP, HRV, PULSE, STEPS] }),
  async readWearables(span) {
    const sleep = await queryCategorySamples(SLEEP, { limit: NO_LIMIT, filter: within(span) });
    return {
      asleep: sleep
        .filter(({ value }) => ASLEEP.includes(value))
        .map(({ startDate, endDate }) => ({ from: startDate, to: endDate })),
      hrvMs: await readDaily(HRV, 'ms', span),
      restingHr: await readDaily(PULSE, 'count/min', span),
      steps: await readDaily(STEPS, 'count', span),
    };
  },
  async readPeriods() {
    const samples = await queryCategorySamples(PERIOD, { limit: NO_LIMIT });
    return samples.map(({ startDate, endDate, value }) => ({
      from: startDate,
      to: endDate,
      flow: FLOWS[value] ?? 'none',
    }));
  },
};
