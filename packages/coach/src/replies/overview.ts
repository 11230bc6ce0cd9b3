import { countOf, type MarkerPoint } from '@vena/core/body';
import { daysBetween, formatDay } from '@vena/core/dates';
import { joinWithAnd, sideOfRange } from '@vena/core/knowledge';
import { MARKERS } from '@vena/core/markers';
import { byUrgency, needsAttention, type InterpretedTest, type Result } from '@vena/core/results';

import { nameOf } from '../language/lexicon';
import { phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer } from './composer';
import { pickOne } from './draws';
import { isNearMiss, itemFor, mention, warnAbout } from './wording';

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

export function listCapped(composer: Composer, lead: string, items: string[]): void {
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
      `Please show your ${joinWithAnd(past.map(({ series }) => nameOf(series)))} to a doctor, as ${past.length > 1 ? 'they are' : 'it is'} past a guideline’s threshold.`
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
      `${banded.length ? 'In the optimal band' : 'Among them'}: ${joinWithAnd(shown.map(point => mention(composer, point)))}.`
  );
  const flagged = findFlagged(composer);
  composer.say(
    flagged.length > 0 &&
      `Still to work on: ${joinWithAnd(flagged.slice(0, 4).map(({ series }) => nameOf(series)))}.`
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
      `You have ${tests.length} tests in all; before it came ${joinWithAnd(earlier)}${tests.length > 6 ? `, and the first was on ${formatDay(tests[0]?.drawnAt ?? today)}` : ''}.`,
    /\b(?:what|which|welche|was wurde)\b/.test(text) &&
      !hasCue(text, 'trend') &&
      !/date/.test(text) &&
      `It covers ${joinWithAnd(measured.toSorted((a, b) => MARKERS[a.series].group.localeCompare(MARKERS[b.series].group)).map(({ series }) => nameOf(series)))}.`
  );
}
