import { addDays, daysBetween, type Day } from '../dates';
import { CAUTIONS, screenMember, type Caution } from '../knowledge';
import type { MemberRecord } from '../member';
import { listWeek, nameWeekday, weekdayOf, type PlanRequest, type PlanSession } from '../training';

type Kind = Exclude<PlanSession['type'], 'rest'>;
type Planned = Pick<PlanSession, 'date' | 'type' | 'targetMin'>;

/** With one of these, training is for a doctor to advise on. */
export const NEEDS_CLEARANCE: Caution[] = [
  'heart',
  'exertion',
  'anaemia',
  'lungs',
  'cannot_walk',
  'eating_disorder',
];

const NO_PLAN: Caution[] = [...NEEDS_CLEARANCE, 'muscle_strain', 'underweight'];

/** In order of importance: a member with three free days gets the first three. */
const MIXES: Record<PlanRequest['goal'], Kind[]> = {
  fitness: ['run', 'strength', 'ride', 'strength', 'run', 'mobility'],
  running: ['run', 'run', 'strength', 'run', 'mobility', 'run'],
  cycling: ['ride', 'ride', 'strength', 'ride', 'mobility', 'ride'],
  strength: ['strength', 'ride', 'strength', 'mobility', 'strength', 'run'],
};
const FIRST_MINUTES = { sedentary: 15, light: 20, moderate: 30, high: 40 };
const LENGTHS: Record<Kind, number> = { run: 1, ride: 1.5, strength: 1, mobility: 0.7 };
const LOW_IMPACT: Partial<Record<Kind, Kind>> = { run: 'ride', strength: 'mobility' };
const MINUTES = { least: 10, most: 90, mostWithCare: 30 };
const [RAISE, EASE] = [1.1, 0.8];
const CRITICAL_DAYS = 30;

function findObstacle({ tests, today }: MemberRecord, cautions: Set<Caution>): string | undefined {
  const critical = tests.some(
    ({ drawnAt, results }) =>
      daysBetween(drawnAt, today) <= CRITICAL_DAYS && results.some(result => result.critical)
  );
  if (critical) return 'a recent result needs medical care';
  const caution = NO_PLAN.find(candidate => cautions.has(candidate));
  return caution && CAUTIONS[caution];
}

function isEasing({ journey, today }: MemberRecord): boolean {
  const isRecent = (day: Day): boolean => daysBetween(day, today) <= 7;
  const last = journey?.checkIns.at(-1);
  return (
    Boolean(last && last.energy <= 2 && isRecent(last.filledOn)) ||
    Boolean(
      journey?.changes.some(
        ({ kind, undone, on }) => kind === 'lightened' && !undone && isRecent(on)
      )
    )
  );
}

/** A session that is still to come is neither done nor missed. */
function chooseLoad(
  member: MemberRecord,
  before: PlanSession[]
): { factor: number; reason: string } {
  if (isEasing(member))
    return {
      factor: EASE,
      reason: 'Your Journey eased off after your check-in, so sessions are shorter too.',
    };
  if (!before.length)
    return { factor: 1, reason: 'Lengths start from the activity level in your profile.' };
  const done = before.filter(session => session.done).length;
  const missed = before.filter(session => !session.done && session.date < member.today).length;
  const tally = `You did ${done} of ${before.length} the week before`;
  if (done / before.length >= 0.8)
    return { factor: RAISE, reason: `${tally}, so sessions grow by up to a tenth.` };
  if (missed / before.length > 0.5)
    return { factor: EASE, reason: `${tally}, so sessions are shorter.` };
  return { factor: 1, reason: `${tally}, so their length stays.` };
}

/**
 * Fills the free days of a week that are still to come. `kept` holds the week before, and what
 * stays of this one.
 */
export function planWeek(
  { goal, freeDays, weekOf }: PlanRequest,
  member: MemberRecord,
  kept: PlanSession[]
): { sessions: Planned[]; reasons: string[] } | { refusal: string } {
  const { cautions } = screenMember(member);
  const obstacle = findObstacle(member, cautions);
  if (obstacle)
    return {
      refusal: `Ask your doctor what training is safe first, because ${obstacle}. You can add the sessions that you agree on by hand.`,
    };

  const lastWeek = listWeek(addDays(weekOf, -7));
  const before = kept.filter(({ date, type }) => type !== 'rest' && lastWeek.includes(date));
  const { factor, reason } = chooseLoad(member, before);
  const care = (['pregnant', 'joint'] as const).find(caution => cautions.has(caution));
  const reasons = [reason];
  if (care)
    reasons.push(
      `As ${CAUTIONS[care]}, the plan keeps to an easy indoor bike and mobility, for ${MINUTES.mostWithCare} minutes at most. Check it with whoever treats you.`
    );

  const free = listWeek(weekOf).filter(day => freeDays.includes(weekdayOf(day)));
  const barred = free.filter(day =>
    member.memories.some(({ summary }) =>
      summary.startsWith(`Does not train on ${nameWeekday(day)}`)
    )
  );
  reasons.push(
    ...barred.map(day => `You told the coach that you do not train on ${nameWeekday(day)}s.`)
  );

  const measure = (kind: Kind): number => {
    const earlier = before.filter(({ type }) => type === kind);
    const usual = earlier.length
      ? earlier.reduce((sum, { targetMin }) => sum + targetMin, 0) / earlier.length
      : FIRST_MINUTES[member.profile.activity ?? 'sedentary'] * LENGTHS[kind];
    return Math.min(
      care ? MINUTES.mostWithCare : MINUTES.most,
      Math.max(MINUTES.least, Math.floor(usual * factor))
    );
  };
  const sessions = free
    .filter(day => !barred.includes(day))
    .map((date, index): Planned => {
      const wanted = MIXES[goal][index];
      if (!wanted) return { date, type: 'rest', targetMin: 0 };
      const type = (care && LOW_IMPACT[wanted]) ?? wanted;
      return { date, type, targetMin: measure(type) };
    })
    .filter(({ date }) => date >= member.today && !kept.some(session => session.date === date));
  return sessions.length
    ? { sessions, reasons }
    : {
        refusal:
          'None of those days is still free in this week. Choose other days, or plan the next week.',
      };
}
