import { addDays } from 'date-fns/addDays';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { Flow } from '@vena/core/cycle';
import type { Sample, Span } from '@vena/core/wearables';

import type { HealthStore } from './types';

const WEARABLE_TYPES = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'Steps',
] as const;
/** Awake, out of bed, and awake in bed. */
const AWAKE = [1, 3, 7];
/** By MenstruationFlow; 0 is "unknown". */
const FLOWS: Flow[] = ['medium', 'light', 'medium', 'heavy'];

function between({ from, to }: Span) {
  return { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() } as const;
}

/** Reading a type that was refused throws. */
async function mayRead(type: RecordType): Promise<boolean> {
  await initialize();
  return (await getGrantedPermissions()).some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === type
  );
}

async function readAll<Type extends RecordType>(
  type: Type,
  span: Span
): Promise<RecordResult<Type>[]> {
  const all: RecordResult<Type>[] = [];
  if (!(await mayRead(type))) return all;
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, {
      timeRangeFilter: between(span),
      ...(pageToken && { pageToken }),
    });
    all.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return all;
}

async function readSteps(span: Span): Promise<Sample[]> {
  const days: Sample[] = [];
  if (!(await mayRead('Steps'))) return days;
  for (let from = span.from; from < span.to; from = addDays(from, 1)) {
    const { COUNT_TOTAL } = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: between({ from, to: addDays(from, 1) }),
    });
    days.push({ at: from, value: COUNT_TOTAL });
  }
  return days;
}

export const healthStore: HealthStore | null = {
  name: 'Health Connect',
  source: 'health_connect',
  async allow(what) {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize()))
      return false;
    const types: readonly RecordType[] = what === 'periods' ? ['MenstruationFlow'] : WEARABLE_TYPES;
    // Without the history permission, only the 30 days before the first grant can be read.
    const history =
      what === 'periods'
        ? [{ accessType: 'read', recordType: 'ReadHealthDataHistory' } as const]
        : [];
    const granted = await requestPermission([
      ...types.map(recordType => ({ accessType: 'read' as const, recordType })),
      ...history,
    ]);
    return granted.some(({ recordType }) => types.includes(recordType as RecordType));
  },
  async readWearables(span) {
    const sessions = await readAll('SleepSession', span);
    const stretches = sessions.flatMap<{ startTime: string; endTime: string }>(session =>
      session.stages?.length
        ? session.stages.filter(({ stage }) => !AWAKE.includes(stage))
        : [session]
    );
    return {
      asleep: stretches.map(({ startTime, endTime }) => ({
        from: new Date(startTime),
        to: new Date(endTime),
      })),
      hrvMs: (await readAll('HeartRateVariabilityRmssd', span)).map(record => ({
        at: new Date(record.time),
        value: record.heartRateVariabilityMillis,
      })),
      restingHr: (await readAll('RestingHeartRate', span)).map(record => ({
        at: new Date(record.time),
        value: record.beatsPerMinute,
      })),
      steps: await readSteps(span),
    };
  },
  async readPeriods() {
    const records = await readAll('MenstruationFlow', { from: new Date(0), to: new Date() });
    return records.map(({ time, flow = 0 }) => ({
      from: new Date(time),
      to: new Date(time),
      flow: FLOWS[flow] ?? 'medium',
    }));
  },
};
