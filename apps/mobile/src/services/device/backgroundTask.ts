import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'vena.sync';
/** The shortest that Android allows. Both systems choose the moment themselves, and may skip it. */
const EVERY_MINUTES = 15;

/** Call while the bundle loads: the system starts this work with no screen mounted. */
export function scheduleInBackground(work: () => Promise<void>): void {
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
  // Where background work is switched off, the next launch does the same work.
  registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
}
