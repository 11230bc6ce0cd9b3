import Constants from 'expo-constants';

import { NO_REPORTS, type CrashReports } from './types';

/** A message can quote a result, so only the error's kind and its stack frames are kept. */
function withoutMessage(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const kind = /^[A-Za-z]*Error$/.test(name) ? name : 'Error';
  const frames = stack
    .replace(`${name}: ${message}`, '')
    .split('\n')
    .filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line));
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join('\n') });
}

function startCrashlytics(): CrashReports {
  // Importing it throws in a build without Firebase's native half.
  const started = import('@react-native-firebase/crashlytics').then(firebase => {
    const crashlytics = firebase.getCrashlytics();
    // That installed a handler which sends each uncaught error whole, so ours goes in front of it.
    const send = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) => send(withoutMessage(error), fatal));
    return { firebase, crashlytics };
  });
  return {
    identify: id =>
      void started.then(({ firebase, crashlytics }) => firebase.setUserId(crashlytics, id ?? '')),
    record: error =>
      void started.then(({ firebase, crashlytics }) =>
        firebase.recordError(crashlytics, withoutMessage(error))
      ),
  };
}

export const crashReports = Constants.expoConfig?.extra?.crashlytics
  ? startCrashlytics()
  : NO_REPORTS;
