import { CYCLE_WEEKS, hasEnded } from './calendar';
import type { CycleView } from './viewTypes';

const NO_CYCLE =
  'You have no Journey under way. Open the Journey tab to see a 12-week plan fitted to you.';

/** The plan in plain text, for the coach. */
export function explainPlan(view: CycleView | null | undefined): string {
  if (!view || hasEnded(view.status)) return NO_CYCLE;
  const paused = view.status === 'paused' ? ', and paused' : '';
  const actions = view.actions.map(
    ({ title, dose, frequency, why }) => `• ${title}: ${dose}, ${frequency}. ${why}`
  );
  return `You are in week ${view.week} of ${CYCLE_WEEKS}${paused}. Your focus is ${view.focusName.toLowerCase()}. ${view.focusReason}\n\n${actions.join('\n')}`;
}

/** The latest change and its reason, or why the last check-in changed nothing. */
export function explainLastChange(view: CycleView | null | undefined): string {
  if (!view) return NO_CYCLE;
  const [last] = view.changes;
  const checkIn = view.checkIns.at(-1);
  const held =
    checkIn && checkIn.weekNo > (last?.weekNo ?? 0)
      ? `Your week ${checkIn.weekNo} check-in changed nothing. ${checkIn.summary}\n\n`
      : '';
  if (!last)
    return (
      held.trim() || 'Your plan has not changed since you started. It adapts when you check in.'
    );
  const together = view.changes
    .filter(
      ({ weekNo, cause, on }) => weekNo === last.weekNo && cause === last.cause && on === last.on
    )
    .reverse();
  return `${held}Your plan last changed in week ${last.weekNo}.\n\n${together.map(({ title, reason, detail }) => `• ${title}. ${reason} ${detail}`).join('\n')}`;
}
