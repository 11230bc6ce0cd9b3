import type { MarkerPoint } from '@vena/core/body';
import { addDays, daysBetween, type Day } from '@vena/core/dates';
import type { SeriesCode } from '@vena/core/markers';

import type { Question } from '../question';
import type { Composer } from './composer';
import type { Period } from '../question/period';

interface Dated {
  drawnAt: Day;
}

export function findNearest<Item extends Dated>(items: Item[], day: Day): Item | undefined {
  const gap = ({ drawnAt }: Item) => Math.abs(daysBetween(drawnAt, day));
  return items.toSorted((a, b) => gap(a) - gap(b))[0];
}

/** People date a test loosely: "six months ago" may be off by a quarter of that. */
const LOOSENESS = 0.25;

function pickIn<Item extends Dated>(
  items: Item[],
  { from, to }: Period,
  today: Day
): { item: Item | undefined; exact: boolean } {
  // Of a test, "last year" means about a year ago, and "this week" the latest in it.
  const aYearBack = to === addDays(today, -1) && daysBetween(from, today) === 365;
  const inside = aYearBack
    ? undefined
    : items.findLast(
        ({ drawnAt }) =>
          drawnAt >= from && drawnAt <= addDays(to, Number(to === addDays(today, -1)))
      );
  const item = inside ?? findNearest(items, from);
  const slack = LOOSENESS * daysBetween(from, today);
  return {
    item,
    exact:
      item === inside || (item !== undefined && Math.abs(daysBetween(item.drawnAt, from)) <= slack),
  };
}

/** The one of these tests or results that a question dates; the latest where it dates none. */
export function pickOne<Item extends Dated>(
  items: Item[],
  { draws, periods }: Question,
  today: Day
): { item: Item | undefined; exact: boolean } {
  const [period] = periods;
  if (period && !draws.includes(0)) return pickIn(items, period, today);
  const item = items.at(draws[0] ?? -1);
  return { item, exact: item !== undefined };
}

export function pickDated(
  composer: Composer,
  question: Question,
  series: SeriesCode
): { point: MarkerPoint | undefined; exact: boolean } {
  const { item, exact } = pickOne(composer.pointsOf(series), question, composer.member.today);
  return { point: item, exact };
}

/** The run of tests or results between the times that a question names, or from one of them to now. */
export function pickSpan<Item extends Dated>(
  items: Item[],
  { draws, periods }: Question,
  today: Day
): Item[] | null {
  const ends = [
    ...draws.map(place => items.at(place)),
    ...periods
      .filter(({ to, from }) => from !== today || to !== today)
      .map(period =>
        period.to >= addDays(today, -1)
          ? findNearest(items.slice(0, -1), period.from)
          : pickIn(items, period, today).item
      ),
  ].flatMap(item => (item ? items.indexOf(item) : []));
  if (!ends.length) return null;
  const [first, last] = [Math.min(...ends), Math.max(...ends)];
  return items.slice(
    Math.max(0, Math.min(first, items.length - 2)),
    last > first ? last + 1 : undefined
  );
}
