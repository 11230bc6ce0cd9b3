import { setAudioModeAsync } from 'expo-audio';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { launch } from '@/__tests__/fakeServer';
import { recordFixes, releaseSensors, startRecording } from '@/store/api/tracker';
import { signedIn, wiped } from '@/store/slices/session';

import { askForLocation } from '../location';
import { receiveFixes } from '../positions';

const mockPlayer = { play: jest.fn(), pause: jest.fn() };
const mockActivity = { update: jest.fn(), end: jest.fn() };
const mockShown = [];
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => ({
  createLiveActivity: () => ({
    getInstances: () => mockShown,
    start: () => mockShown.push(mockActivity),
  }),
}));
jest.mock('expo-location', () => {
  let started = false;
  return {
    Accuracy: {},
    ActivityType: {},
    requestForegroundPermissionsAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async () => started,
    startLocationUpdatesAsync: jest.fn(async () => (started = true)),
    stopLocationUpdatesAsync: async () => (started = false),
  };
});

it.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'denied'],
  [{ granted: false, status: 'denied' }, 'denied'],
])('takes the permission %j as %s', async (answer, access) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await askForLocation()).toBe(access);
});

it('records with no screen, speaks over ducked music, stores the run, and stops on signing out', async () => {
  const store = await launch();
  store.dispatch(signedIn({ id: 'member', role: 'member' }));
  receiveFixes(fixes => store.dispatch(recordFixes(fixes)));

  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('location is off'));
  await expect(store.dispatch(startRecording('run'))).rejects.toThrow();
  expect(store.getState().tracker.recording).toBeNull();

  await store.dispatch(startRecording('run'));
  const [task, deliver] = defineTask.mock.calls[0];
  expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
    task,
    expect.objectContaining({ foregroundService: expect.anything() })
  );
  const locations = Array.from({ length: 320 }, (_, second) => ({
    timestamp: Date.now() + second * 1000,
    coords: { longitude: 13.4, latitude: 52.5 + second * 3e-5, accuracy: 5 },
  }));
  setAudioModeAsync.mockResolvedValue();
  await deliver({ data: { locations } });

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'duckOthers' })
  );
  expect(Speech.speak.mock.calls).toEqual([
    [expect.stringMatching(/^1 kilometre/), expect.anything()],
  ]);
  expect([mockPlayer.play.mock.calls.length, mockPlayer.pause.mock.calls.length]).toEqual([1, 0]);
  Speech.speak.mock.calls[0][1].onDone();
  expect(mockPlayer.pause).toHaveBeenCalled();
  expect(mockActivity.update.mock.lastCall?.[0].distance).toEqual(
    Platform.OS === 'ios' ? expect.stringMatching(/^1\.0\d km/) : undefined
  );

  const next = await launch();
  expect(next.getState().tracker.recording.distanceM).toBeGreaterThan(1000);

  store.dispatch(wiped());
  await store.dispatch(releaseSensors());
  expect(await Location.hasStartedLocationUpdatesAsync(task)).toBe(false);
  expect(mockActivity.end).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  await Promise.all([store.persistor.flush(), next.persistor.flush()]);
});
