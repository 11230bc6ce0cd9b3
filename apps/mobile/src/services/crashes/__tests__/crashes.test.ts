const mockFirebase = { getCrashlytics: jest.fn(), setUserId: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => mockFirebase);

async function crash(crashlytics) {
  jest.resetModules();
  jest.requireMock('expo-constants').default.expoConfig.extra.crashlytics = crashlytics;
  const { crashReports } = jest.requireActual('..');
  crashReports.identify('member-id');
  crashReports.record(new TypeError('ferritin 12\n    at ferritin.js:12:1'));
  await new Promise(resolve => setTimeout(resolve, 0));
}

it('stays off without the operator’s files', async () => {
  await crash(false);
  expect(mockFirebase.getCrashlytics).not.toHaveBeenCalled();
});

it('sends the account id and the stack, and no message', async () => {
  const uncaught = jest.fn();
  ErrorUtils.setGlobalHandler(uncaught);
  await crash(true);
  ErrorUtils.getGlobalHandler()('ferritin 12', true);
  const sent = [mockFirebase.recordError.mock.calls[0][1], uncaught.mock.calls[0][0]];
  expect(mockFirebase.setUserId.mock.calls[0][1]).toBe('member-id');
  expect(sent[0].stack).toMatch(/^TypeError\n.*crashes\.test/);
  expect(sent.map(error => error.message + error.stack).join()).not.toContain('ferritin');
});
