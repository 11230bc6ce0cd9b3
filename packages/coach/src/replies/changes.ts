import { compareTests } from '@vena/core/body';
import { daysBetween, formatDay } from '@vena/core/dates';
import { needsAttention, type Result } from '@vena/core/results';

import { nameOf } from '../language/lexicon';
import { capitalise, phrases } from '../language/text';
import { type Question } from '../question';
import type { Composer } from './composer';
import { pickSpan } from './draws';
import { findFlagged, isPrimary, lacksTests, listCapped, warnOfSerious } from './overview';
import { describeMove } from './trends';
import { amountOf, scaleFor } from './wording';

const FOR_WORSE = phrases(
  'wors*|wrong|declin*|deteriorat*|slipp*|schlechter|verschlechter*|falsche*'
);

const FOR_BETTER = phrases('better|best|improv*|right (?:direction|way)|besser|verbesser*');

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
