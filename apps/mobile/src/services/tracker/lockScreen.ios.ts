import { countSeconds, type Recording } from '@vena/core/tracker';
import { formatClock, formatDistance, formatPace, SESSION_NAMES } from '@vena/core/training';

import { workoutActivity } from './WorkoutActivity';

/** The system marks the figures as out of date if the app stops sending them. */
const FRESH_MS = 60_000;

export async function showOnLockScreen(recording: Recording): Promise<void> {
  const { type, distanceM, resumedAt } = recording;
  const seconds = countSeconds(recording, Date.now());
  const figures = {
    title: resumedAt === null ? 'Paused' : SESSION_NAMES[type],
    time: formatClock(seconds),
    distance: formatDistance(distanceM),
    pace: formatPace(type, distanceM, seconds),
  };
  const staleAt = new Date(Date.now() + FRESH_MS);
  try {
    const [shown] = workoutActivity.getInstances();
    if (shown) await shown.update(figures, staleAt);
    else workoutActivity.start(figures, 'vena://app/tracker', staleAt);
  } catch {
    // The member may have switched Live Activities off; tracking does not need them.
  }
}

export async function endOnLockScreen(): Promise<void> {
  await Promise.allSettled(workoutActivity.getInstances().map(shown => shown.end('immediate')));
}
