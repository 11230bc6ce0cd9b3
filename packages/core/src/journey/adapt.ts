import { countOf } from '../body';
import { daysBetween } from '../dates';
import { ACTIONS, joinWithAnd, stepOf, type ActionId } from '../knowledge';
import { CYCLE_WEEKS } from './calendar';
import { changePlan, findReplacement, removeAction, type NewChange } from './changes';
import { MIN_ACTIONS, SETTLING_WEEKS } from './choose';
import { findStrain, isGoodWeek, LOW_RATING, wasIll, wasKept, type Report } from './signals';
import type { Situation } from './situation';
import type { Cycle, Effort, PlanChange, Slot } from './types';

/** One check-in's work on a plan. Each action changes at most once in it. */
class Revision {
  readonly #firstChange: number;

  constructor(
    public cycle: Cycle,
    readonly report: Report,
    readonly situation: Situation
  ) {
    this.#firstChange = cycle.changes.length;
  }

  get changes(): PlanChange[] {
    return this.cycle.changes.slice(this.#firstChange);
  }

  get untouched(): Slot[] {
    return this.cycle.plan.filter(({ id }) => !this.changes.some(({ to }) => to?.id === id));
  }

  apply(change: Omit<NewChange, 'cause'>): void {
    this.cycle = changePlan(
      this.cycle,
      { ...change, cause: 'check_in', weekNo: this.report.weekNo },
      this.situation
    );
  }

  remember(list: 'harmful' | 'disliked', id: ActionId): void {
    this.cycle = { ...this.cycle, [list]: [...this.cycle[list], id] };
  }

  stop(from: Slot, reason: string): void {
    this.remember('harmful', from.id);
    this.cycle = removeAction(
      this.cycle,
      from,
      { kind: 'stopped', cause: 'check_in', weekNo: this.report.weekNo, reason },
      this.situation
    );
  }

  /** Swaps for something quicker that is no training, where there is such an action. */
  swap(from: Slot, reason: string): void {
    const to = findReplacement(
      this.cycle,
      from,
      this.situation,
      ({ minutes, kind }) => kind !== 'training' && minutes <= ACTIONS[from.id].minutes
    );
    this.apply({ kind: to ? 'swapped' : 'dropped', from, to, reason });
  }

  /** One step down; from the smallest step, out of a long plan or, once a week, in exchange for another. */
  lighten(from: Slot, why: string): void {
    if (from.step > 0)
      this.apply({
        kind: 'lightened',
        from,
        to: { ...from, step: from.step - 1 },
        reason: `${why}, so it is now smaller.`,
      });
    else if (this.cycle.plan.length > MIN_ACTIONS)
      this.apply({
        kind: 'dropped',
        from,
        to: null,
        reason: `${why}, so it makes room for the rest.`,
      });
    else if (this.changes.every(({ kind }) => kind === 'lightened'))
      this.swap(from, `${why}, and it was already at its smallest.`);
  }
}

const MAX_UNEXPLAINED_CHANGES = 2;
/** Check-ins closer together than this report much the same days, so they are not two weeks. */
const MIN_DAYS_APART = 4;

function describeEffort({ done, planned }: Effort): string {
  return done === 0 ? 'It did not happen this week' : `You managed ${done} of ${planned} days`;
}

function answerBarrier(revision: Revision, slot: Slot, effort: Effort): void {
  const { barrier, done, planned } = effort;
  if (barrier === 'disliked') revision.remember('disliked', slot.id);
  if (barrier === 'side_effects')
    revision.stop(
      slot,
      'You had side effects, so stop it now. Please tell a doctor, and soon if they were strong or go on.'
    );
  else if (barrier === 'disliked')
    revision.swap(slot, 'You did not like it, and a habit only lasts if you do.');
  else if (barrier === 'too_hard') revision.lighten(slot, 'It felt too hard');
  else if (barrier === 'time') revision.lighten(slot, 'There was no time for it');
  else if (barrier === 'ill_or_away' || (barrier === 'forgot' && done > 0)) return;
  else if (
    done < planned / 2 &&
    !wasIll(revision.report) &&
    revision.changes.length < MAX_UNEXPLAINED_CHANGES
  )
    revision.lighten(slot, describeEffort(effort));
}

function weeklyMinutes({ id, step }: Slot): number {
  return ACTIONS[id].minutes * stepOf(ACTIONS[id], step).perWeek;
}

/** Training before anything else, supplements last; then whatever asks most. */
function findHeaviest(slots: Slot[]): Slot | undefined {
  const rank = ({ id, step }: Slot) =>
    (ACTIONS[id].kind === 'training' ? 4 : 0) +
    (step > 0 ? 2 : 0) +
    (ACTIONS[id].kind === 'supplement' ? 0 : 1);
  return [...slots].sort(
    (a, b) => rank(b) - rank(a) || b.step - a.step || weeklyMinutes(b) - weeklyMinutes(a)
  )[0];
}

function isTraining(slot: Slot | null): boolean {
  return slot !== null && ACTIONS[slot.id].kind === 'training';
}

function easeTraining(revision: Revision, strain: string): void {
  const slot = findHeaviest(
    revision.untouched.filter(candidate => isTraining(candidate) && candidate.step > 0)
  );
  if (slot && !revision.changes.some(({ from }) => isTraining(from)))
    revision.lighten(slot, strain);
}

/** An action done not once, or energy of 2 or less, always lightens or swaps something. */
function relieveBadWeek(revision: Revision): void {
  const { report, untouched } = revision;
  const undone = untouched.filter(({ id }) =>
    report.efforts.some(effort => effort.id === id && effort.done === 0)
  );
  const slot = findHeaviest(
    undone.length > 0 ? undone : report.energy <= LOW_RATING ? untouched : []
  );
  if (!slot || revision.changes.length > 0) return;
  const why =
    undone.length > 0
      ? 'It did not happen this week'
      : `You rated your energy ${report.energy} of 5`;
  revision.lighten(slot, wasIll(report) ? 'You were ill or away and should come back gently' : why);
}

function mayRaise({ id, step }: Slot, { cycle, report }: Revision): boolean {
  if (ACTIONS[id].kind === 'supplement' || step + 1 >= ACTIONS[id].steps.length) return false;
  const history = cycle.changes.filter(({ from }) => from?.id === id);
  const setbacks = history.filter(({ kind }) => kind !== 'raised');
  const triedBefore = setbacks.length > 0 && setbacks.length < history.length;
  return !triedBefore && setbacks.every(({ weekNo }) => report.weekNo - weekNo >= SETTLING_WEEKS);
}

/** Steps one action up if it may, and otherwise says why the plan stays as it is. */
function raiseOrHold(
  revision: Revision,
  previous: Report | undefined,
  strain: string | null
): string | null {
  const { report, cycle } = revision;
  if (wasIll(report))
    return 'You were ill or away, so your plan holds. Pick it up when you are ready; there is nothing to catch up on.';
  if (strain) return `${strain}, so nothing gets harder, and there is no training left to ease.`;
  if (report.weekNo === CYCLE_WEEKS)
    return 'That was your last check-in of this cycle, so your plan stays as it is.';
  if (!report.efforts.every(wasKept))
    return 'You did a fair share of your plan, so it stays as it is and has time to settle.';
  if (!isGoodWeek(report))
    return 'You kept to your plan in a week that felt hard, so nothing is added.';
  const changedLately = cycle.changes.some(
    ({ weekNo, cause }) => weekNo >= report.weekNo - (cause === 'check_in' ? 1 : 0)
  );
  const spacedOut = previous && daysBetween(previous.filledOn, report.filledOn) >= MIN_DAYS_APART;
  if (!isGoodWeek(previous) || !spacedOut || changedLately)
    return 'A good week. Your plan stays as it is: it steps up only after two good weeks in a row on the same plan.';
  const [from] = cycle.plan
    .filter(slot => mayRaise(slot, revision))
    .sort((a, b) => a.step - b.step);
  if (!from) return 'Two good weeks. Nothing in your plan should go higher for now, so keep it up.';
  revision.apply({
    kind: 'raised',
    from,
    to: { ...from, step: from.step + 1 },
    reason: 'You had two good weeks in a row, so this one thing steps up.',
  });
  return null;
}

function remindOfCues({ report, untouched }: Revision): string {
  const forgotten = untouched.filter(({ id }) =>
    report.efforts.some(effort => effort.id === id && effort.barrier === 'forgot')
  );
  const titles = joinWithAnd(forgotten.map(({ id }) => `“${ACTIONS[id].title}”`));
  return (
    titles &&
    ` To remember ${titles}, choose a fixed moment, such as right after brushing your teeth.`
  );
}

const NOTHING_LEFT =
  'Nothing else in our library suits you for now. A doctor can help you find what does, and you can start afresh at any time.';

/** Adapts a plan to one week's report. The rules, in this order, are listed in docs/journey.md. */
export function adaptPlan(
  cycle: Cycle,
  report: Report,
  situation: Situation,
  alarming: boolean
): { cycle: Cycle; summary: string } {
  const revision = new Revision(cycle, report, situation);
  const previous = cycle.checkIns.find(({ weekNo }) => weekNo === report.weekNo - 1);
  const worstFirst = [...report.efforts].sort(
    (a, b) => Number(!a.barrier) - Number(!b.barrier) || a.done / a.planned - b.done / b.planned
  );
  for (const effort of worstFirst) {
    const slot = revision.untouched.find(({ id }) => id === effort.id);
    if (slot) answerBarrier(revision, slot, effort);
  }
  const strain = findStrain(report, previous, situation.wearables);
  if (strain) easeTraining(revision, strain);
  relieveBadWeek(revision);
  const held =
    revision.changes.length > 0
      ? null
      : alarming
        ? 'Your note comes first, so nothing in your plan gets harder.'
        : raiseOrHold(revision, previous, strain);
  const changed = `Your plan has ${countOf(revision.changes.length, 'change')} .`;
  const summary = revision.cycle.plan.length === 0 ? NOTHING_LEFT : (held ?? changed);
  return { cycle: revision.cycle, summary: summary + remindOfCues(revision) };
}
