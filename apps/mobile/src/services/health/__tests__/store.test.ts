import { Platform } from 'react-native';

import { healthStore, readRecentDays } from '..';

const mockAt = (day, hour) => new Date(2026, 5, day, hour);
const mockIso = (day, hour) => mockAt(day, hour).toISOString();

// A watch and a phone record the same night, 23:00 to 07:00, with an hour awake in it.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailable: () => true,
  requestAuthorization: async ({ toRead }) => toRead.length > 0,
  queryCategorySamples: async type =>
    (type.endsWith('Flow')
      ? [[4, 2, 12, 2, 12]]
      : [
          [0, 9, 22, 10, 8],
          [3, 9, 23, 10, 3],
          [2, 10, 3, 10, 4],
          [5, 10, 4, 10, 7],
          [1, 10, 0, 10, 3],
        ]
    ).map(([value, ...times]) => ({
      value,
      startDate: mockAt(times[0], times[1]),
      endDate: mockAt(times[2], times[3]),
    })),
  queryStatisticsCollectionForQuantity: async (
    _type,
    [statistic],
    _anchor,
    _interval,
    { unit }
  ) => [
    { startDate: mockAt(9, 0) },
    {
      startDate: mockAt(10, 0),
      [statistic === 'cumulativeSum' ? 'sumQuantity' : 'averageQuantity']: {
        quantity: { ms: 45, count: 8000, 'count/min': 3 }[unit],
      },
    },
  ],
}));

jest.mock('react-native-health-connect', () => {
  const granted = ['SleepSession', 'HeartRateVariabilityRmssd', 'Steps', 'MenstruationFlow'].map(
    recordType => ({ accessType: 'read', recordType })
  );
  const stretch = (from, to, stage) => ({
    startTime: mockIso(...from),
    endTime: mockIso(...to),
    stage,
  });
  const pages = () => ({
    SleepSession: [
      [
        {
          stages: [
            stretch([9, 23], [10, 3], 4),
            stretch([10, 3], [10, 4], 1),
            stretch([10, 4], [10, 7], 6),
          ],
        },
        stretch([10, 0], [10, 3]),
      ],
    ],
    HeartRateVariabilityRmssd: [40, 50].map(heartRateVariabilityMillis => [
      { time: mockIso(10, 5), heartRateVariabilityMillis },
    ]),
    MenstruationFlow: [[{ time: mockIso(2, 12), flow: 3 }]],
  });
  return {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => 3,
    initialize: async () => true,
    requestPermission: async () => granted,
    getGrantedPermissions: async () => granted,
    readRecords: async (type, { pageToken = '0' }) => ({
      records: pages()[type][pageToken],
      pageToken: pages()[type][+pageToken + 1] && String(+pageToken + 1),
    }),
    aggregateRecord: async ({ timeRangeFilter }) => ({
      COUNT_TOTAL: timeRangeFilter.startTime === mockIso(10, 0) ? 8000 : 0,
    }),
  };
});

it('reads days without counting sleep twice, and leaves out what is refused or impossible', async () => {
  expect(await healthStore.allow('wearables')).toBe(true);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  expect(await readRecentDays(healthStore, 3, timeZone, mockAt(10, 12))).toEqual([
    {
      date: '2026-06-10',
      sleepMin: 420,
      hrvMs: 45,
      steps: 8000,
      source: Platform.select({ ios: 'healthkit', android: 'health_connect' }),
    },
  ]);
});

it('reads period days', async () => {
  expect(await healthStore.readPeriods()).toEqual([
    { from: mockAt(2, 12), to: mockAt(2, 12), flow: 'heavy' },
  ]);
});
