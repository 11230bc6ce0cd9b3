import { sideOfRange } from '@vena/core/knowledge';
import { countOf, compareTests, type MarkerPoint } from '@vena/core/body';
import { daysBetween, formatDay } from '@vena/core/dates';
import { MARKERS } from '@vena/core/markers';
import { byUrgency, needsAttention, type InterpretedTest, type Result } from '@vena/core/results';

import type { Composer } from './composer';
import { pickOne, pickSpan } from './draws';
import { describeMove } from './trends';
import { amountOf, itemFor, mention, scaleFor, isNearMiss, warnAbout } from './wording';
import { nameOf } from '../language/lexicon';
import { capitalise, joinWords, phrases } from '../language/text';
import { hasCue, type Question } from '../question';

const MAX_ITEMS = 8;

export function lacksTests(composer: Composer): boolean {
  if (composer.member.tests.length) return false;
  composer.say(
    'I have no blood results for you yet. Upload a lab report or buy a test from Home, and I can go through it with you.'
  );
  return true;
}

/** Calculated ratios and scores only restate the results that they come from. */
export function isPrimary({ calculated, series }: Result): boolean {
  return !calculated || series === 'EGFR' || series === 'LDL' || series === 'TSAT';
}

function pointsIn({ id, drawnAt, results }: InterpretedTest): MarkerPoint[] {
  return results.map(result => ({ ...result, testId: id, drawnAt }));
}

/** The latest results that need attention, most pressing first. */
export function findFlagged(composer: Composer): MarkerPoint[] {
  const weight = ({ series }: MarkerPoint) => Number(series === 'LDL');
  return composer
    .latestResults()
    .filter(point => isPrimary(point) && needsAttention(point))
    .sort((a, b) => byUrgency(a, b) || weight(b) - weight(a));
}

function listCapped(composer: Composer, lead: string, items: string[]): void {
  const more = items.length - MAX_ITEMS;
  composer.list(lead, [
    ...items.slice(0, MAX_ITEMS),
    more > 0 && `and ${more} more, which My Body shows`,
  ]);
}

export function warnOfSerious(composer: Composer, points: MarkerPoint[]): void {
  for (const point of points.filter(({ critical }) => critical))
    composer.say(`About your ${nameOf(point.series)}:`, ...warnAbout(composer, point).slice(1));
  const past = points.filter(({ guideline, critical }) => guideline && !critical);
  composer.cite(...past.flatMap(({ guideline }) => guideline?.evidenceId ?? []));
  composer.say(
    past.length > 0 &&
      `Please show your ${joinWords(past.map(({ series }) => nameOf(series)))} to a doctor, as ${past.length > 1 ? 'they are' : 'it is'} past a guideline’s threshold.`
  );
}

const ONLY_LOW = phrases('low|lacking|deficien*|short|missing|niedrig*|mangel|mängel|fehlt');
const ONLY_HIGH = phrases('high|elevated|raised|hoch|hohe*|erhöht*');
const NEAR_MISSES = phrases('optimal|suboptimal|borderline|grenzwertig');

function findScope(
  composer: Composer,
  question: Question
): { test: InterpretedTest | undefined; points: MarkerPoint[]; current: boolean } {
  const { tests, today } = composer.member;
  const test = pickOne(tests, question, today).item ?? tests.at(-1);
  const current = test === tests.at(-1);
  return {
    test,
    current,
    points: (current || !test ? composer.latestResults() : pointsIn(test)).filter(isPrimary),
  };
}

export function answerFlagged(composer: Composer, question: Question): void {
  if (lacksTests(composer)) return;
  const { test, points, current } = findScope(composer, question);
  if (!test) return;
  const [low, high] = [ONLY_LOW.test(question.text), ONLY_HIGH.test(question.text)];
  const side = low === high ? null : low ? 'low' : 'high';
  const all = current ? findFlagged(composer) : points.filter(needsAttention);
  const flagged = all.filter(point => !side || sideOfRange(point) === side);
  const others = test.others.filter(({ flag }) => flag && (!side || flag === side));
  const where = `${current ? 'latest results' : 'test'} (${formatDay(test.drawnAt)})`;
  const count = flagged.length + others.length;
  if (!count)
    composer.say(
      `Nothing in your ${where} is ${side ? `flagged ${side}` : 'outside its reference range'}.`
    );
  const verb = current ? (count === 1 ? 'is' : 'are') : count === 1 ? 'was' : 'were';
  listCapped(
    composer,
    `In your ${where}, ${countOf(count, 'marker')} ${verb} ${side ?? 'flagged'}:`,
    [
      ...flagged.map(point =>
        itemFor(composer, point, question.unit, point.drawnAt !== test.drawnAt)
      ),
      ...others.map(
        ({ name, value, unit, flag }) =>
          `${name}: ${[value, unit].filter(Boolean).join(' ')}, marked ${flag} by the lab (I cannot interpret this test, so ask a doctor)`
      ),
    ]
  );
  const nearMisses = points.filter(isNearMiss);
  if (NEAR_MISSES.test(question.text))
    listCapped(
      composer,
      'In range, but outside the optimal band:',
      nearMisses.map(point => itemFor(composer, point, question.unit))
    );
  if (current)
    warnOfSerious(
      composer,
      all.filter(point => point.critical || flagged.includes(point))
    );
  if (count && !side && points.every(({ flag }) => flag))
    composer.say(`Everything else ${current ? 'is' : 'was'} within range.`);
}

export function answerGood(composer: Composer, question: Question): void {
  if (lacksTests(composer)) return;
  const { points } = findScope(composer, question);
  const good = points.filter(point => point.flag && !needsAttention(point));
  const banded = good.filter(({ flag, range }) => flag === 'optimal' && range.optimal);
  const shown = (banded.length ? banded : good).slice(0, 5);
  composer.say(
    `${good.length} of your ${countOf(points.length, 'marker')} ${good.length === 1 ? 'is' : 'are'} within range.`,
    shown.length > 0 &&
      `${banded.length ? 'In the optimal band' : 'Among them'}: ${joinWords(shown.map(point => mention(composer, point)))}.`
  );
  const flagged = findFlagged(composer);
  composer.say(
    flagged.length > 0 &&
      `Still to work on: ${joinWords(flagged.slice(0, 4).map(({ series }) => nameOf(series)))}.`
  );
  warnOfSerious(
    composer,
    flagged.filter(({ critical }) => critical)
  );
}

export function answerOverview(composer: Composer, question: Question): void {
  if (lacksTests(composer)) return;
  const { points } = findScope(composer, question);
  const inRange = points.filter(point => point.flag && !needsAttention(point)).length;
  composer.say(
    `${inRange} of your ${countOf(points.length, 'marker')} ${inRange === 1 ? 'is' : 'are'} within range.`
  );
  answerFlagged(composer, { ...question, text: '' });
}

const FOR_WORSE = phrases(
  'wors*|wrong|declin*|deteriorat*|slipp*|schlechter|verschlechter*|falsche*'
);
const FOR_BETTER = phrases('better|improv*|right (?:direction|way)|besser|verbesser*');

export function answerChanges(composer: Composer, question: Question): void {
  if (lacksTests(composer)) return;
  const { tests, today, profile } = composer.member;
  const named = pickSpan(tests, question, today);
  const last = named?.at(-1) ?? tests.at(-1);
  // A slow drift hides within the noise of two neighbouring tests, so the default looks a little further back.
  const first =
    named?.[0] ??
    tests.slice(-3, -1).find(test => last && daysBetween(test.drawnAt, last.drawnAt) <= 550) ??
    tests.at(-2);
  if (!first || !last || first === last) {
    composer.say(
      `You have one test so far, from ${formatDay(tests[0]?.drawnAt ?? today)}, so there is nothing to compare yet.`
    );
    return;
  }
  const compared = compareTests(first, last, profile.sex).markers.filter(({ after }) =>
    isPrimary(after)
  );
  const [worse, better] = [FOR_WORSE.test(question.text), FOR_BETTER.test(question.text)];
  const span = `from ${formatDay(first.drawnAt)} to ${formatDay(last.drawnAt)}`;
  const size = ({ before, after }: { before: Result; after: Result }) =>
    Math.abs(Math.log(after.siValue / before.siValue)) || 0;
  const groups = [
    {
      shown: worse || !better,
      title: 'Worse',
      none: 'Nothing got clearly worse',
      markers: compared.filter(({ outcome }) => outcome === 'worse'),
    },
    {
      shown: better || !worse,
      title: 'Better',
      none: 'Nothing got clearly better',
      markers: compared.filter(({ outcome }) => outcome === 'better'),
    },
  ];
  for (const { shown, title, none, markers } of groups) {
    if (!shown) continue;
    if (!markers.length) composer.say(`${none} ${span}.`);
    listCapped(
      composer,
      `${title}, ${span}:`,
      markers
        .toSorted((a, b) => size(b) - size(a))
        .map(({ series, before, after }) => {
          const [from, to] = [
            { ...before, testId: first.id, drawnAt: first.drawnAt },
            { ...after, testId: last.id, drawnAt: last.drawnAt },
          ];
          const scale = scaleFor(composer, series, question.unit);
          composer.show(series);
          return `${capitalise(nameOf(series))} ${describeMove(from, to, scale)}, from ${amountOf(from, scale)} to ${amountOf(to, scale)}${needsAttention(after) && after.flag !== 'normal' ? `, and is ${after.flag}` : ''}`;
        })
    );
  }
  const unsure = compared.filter(
    ({ outcome, before, after }) =>
      outcome !== 'worse' &&
      outcome !== 'better' &&
      (needsAttention(before) ||
        needsAttention(after) ||
        (outcome === 'unknown' && size({ before, after }) > 0.4))
  );
  listCapped(
    composer,
    'Changed too, though I cannot tell these from normal variation:',
    unsure
      .filter(
        ({ before, after }) =>
          before.siValue !== after.siValue && (worse === better || needsAttention(after) === worse)
      )
      .map(({ series, before, after }) => {
        const scale = scaleFor(composer, series, question.unit);
        const amount = (result: Result) =>
          amountOf({ ...result, testId: '', drawnAt: last.drawnAt }, scale);
        return `${capitalise(nameOf(series))} went ${after.siValue > before.siValue ? 'up' : 'down'} from ${amount(before)} to ${amount(after)}`;
      })
  );
  warnOfSerious(
    composer,
    findFlagged(composer).filter(({ critical }) => critical)
  );
}

export function answerTests(composer: Composer, { text }: Question): void {
  if (lacksTests(composer)) return;
  const { tests, today } = composer.member;
  const last = tests.at(-1);
  if (!last) return;
  const measured = last.results.filter(({ calculated }) => !calculated);
  const age = daysBetween(last.drawnAt, today);
  const earlier = tests
    .slice(-6, -1)
    .toReversed()
    .map(({ drawnAt }) => formatDay(drawnAt));
  composer.say(
    `Your latest test was on ${formatDay(last.drawnAt)}${age > 0 ? `, ${countOf(age, 'day')} ago,` : ''} and has ${countOf(measured.length + last.others.length, 'result')}.`,
    earlier.length > 0 &&
      `You have ${tests.length} tests in all; before it came ${joinWords(earlier)}${tests.length > 6 ? `, and the first was on ${formatDay(tests[0]?.drawnAt ?? today)}` : ''}.`,
    /\b(?:what|which|welche|was wurde)\b/.test(text) &&
      !hasCue(text, 'trend') &&
      !/date/.test(text) &&
      `It covers ${joinWords(measured.toSorted((a, b) => MARKERS[a.series].group.localeCompare(MARKERS[b.series].group)).map(({ series }) => nameOf(series)))}.`
  );
}
