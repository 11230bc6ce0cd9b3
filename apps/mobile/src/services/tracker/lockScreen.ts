import type { Recording } from '@vena/core/tracker';

/** Only iOS has Live Activities. Android's ongoing notification comes with the location service. */
export const showOnLockScreen: (recording: Recording) => Promise<void> = () => Promise.resolve();
export const endOnLockScreen = (): Promise<void> => Promise.resolve();
