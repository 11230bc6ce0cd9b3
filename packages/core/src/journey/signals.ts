import type { WearablePanel } from '../body';
import type { CheckIn, Effort } from './types';

export type Report = Omit<CheckIn, 'summary'>;

export const LOW_RATING = 2;
const SHARP_FALL = 2;
const GOOD_SHARE = 0.8;
const HRV_FALL = 0.85;
const SLEEP_FALL_MIN = 45;
const MIN_WEARABLE_DAYS = 3;

export function wasIll(report: Report | undefined): boolean {
  return report?.efforts.some(({ barrier }) => barrier === 'ill_or_away') ?? false;
}

export function wasKept({ done, planned }: Pick<Effort, 'done' | 'planned'>): boolean {
  return done >= planned * GOOD_SHARE;
}

export function isGoodWeek(report: Report | undefined): boolean {
  if (!report) return false;
  const untroubled = report.efforts.every(
    effort => wasKept(effort) && (effort.barrier === null || effort.barrier === 'forgot')
  );
  return untroubled && Math.min(report.mood, report.energy, report.sleep) > LOW_RATING;
}

/** A sign that the member is not recovering, in words; null where there is none. */
export function findStrain(
  report: Report,
  previous: Report | undefined,
  wearables: WearablePanel | null
): string | null {
  for (const feeling of ['energy', 'sleep'] as const) {
    if (report[feeling] <= LOW_RATING) return `You rated your ${feeling} ${report[feeling]} of 5`;
    if (previous && previous[feeling] - report[feeling] >= SHARP_FALL)
      return `Your ${feeling} fell from ${previous[feeling]} to ${report[feeling]}`;
  }
  const fell = (metric: 'hrvMs' | 'sleepMin', limit: (usual: number) => number) => {
    const [recent, usual] = [wearables?.recent[metric], wearables?.baseline[metric]];
    return (
      recent && usual && recent.days >= MIN_WEARABLE_DAYS && recent.average < limit(usual.average)
    );
  };
  // No figures: the reason is stored, and must not outlive the consent to wearable data.
  if (fell('hrvMs', usual => usual * HRV_FALL)) return 'Your HRV was well below your usual';
  return fell('sleepMin', usual => usual - SLEEP_FALL_MIN)
    ? 'You slept much less than you usually do'
    : null;
}

/** Low mood in the last two check-ins. */
export function offerSupport(checkIns: Report[]): string | null {
  const recent = checkIns.slice(-2);
  return recent.length === 2 && recent.every(({ mood }) => mood <= LOW_RATING)
    ? 'Your mood has been low for a couple of weeks. That is common, and help works. Consider telling your doctor or someone you trust. If you would like to talk now, findahelpline.com lists free lines in your country.'
    : null;
}
