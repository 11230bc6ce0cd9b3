import { joinWithAnd, sideOfRange } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';

import { unique } from '../language/text';
import type { Question } from '../question';
import type { Composer } from './composer';
import { findConflict, findFoodCautions, namePregnancy, noteFoodLimits } from './limits';
import { findFlagged } from './overview';
import { mention } from './wording';
import { EVERYDAY_FOODS, FOOD_LISTS, MEALS, type FoodList } from '../vocabulary/foods';

const MAX_FOODS = 6;
const WANTED_LOW: SeriesCode[] = ['LDL', 'TRIG', 'GLUCOSE', 'CRP'];

/** The foods for a marker, unless the member already has too much of what they supply. */
export function findFoodList(composer: Composer, series: SeriesCode): FoodList | undefined {
  const list = FOOD_LISTS.find(one => one.series.includes(series));
  const latest = composer.latestOf(series);
  if (!list || (list.series[0] === 'FERRITIN' && composer.screening.cautions.has('iron_overload')))
    return undefined;
  const lowers =
    WANTED_LOW.some(code => list.series.includes(code)) !== (series === 'HDL') ||
    series === 'HOMOCYSTEINE';
  return latest && sideOfRange(latest) === (lowers ? 'low' : 'high') ? undefined : list;
}

export function sayFoods(
  composer: Composer,
  { whole }: Question,
  { purpose, foods, tip }: Pick<FoodList, 'purpose' | 'foods' | 'tip'>
): void {
  const cautions = findFoodCautions(composer, whole);
  const allowed = foods.filter(food => !findConflict(composer, food, cautions)).slice(0, MAX_FOODS);
  const several = allowed.some(food => food.includes(' and '));
  if (several) composer.list(`Good choices ${purpose}:`, allowed);
  composer.say(
    !several && allowed.length > 0 && `Good choices ${purpose} are ${joinWithAnd(allowed)}.`,
    tip,
    noteFoodLimits(composer),
    (cautions.has('kidney') || cautions.has('raises_potassium')) &&
      'Some of these are rich in potassium or protein, so check them with your doctor first.'
  );
}

export function findMeal(text: string): (typeof MEALS)[number] | undefined {
  return MEALS.find(({ cue }) => cue?.test(text));
}

export function notePregnancy(composer: Composer, subject: string): void {
  const state = namePregnancy(composer);
  composer.say(
    state &&
      `As ${state}, please talk to your midwife or doctor about ${subject} before you change anything or take a supplement.`
  );
}

/** What to eat, where no marker is named: for a nutrient, for a meal, or for the member's flagged results. */
export function answerFood(composer: Composer, question: Question): void {
  const nutrient = FOOD_LISTS.find(({ cue }) => cue?.test(question.text));
  const meal = findMeal(question.text);
  const flagged = findFlagged(composer).filter(
    ({ series, critical }) => !critical && findFoodList(composer, series)
  );
  const lists = unique(flagged.flatMap(({ series }) => findFoodList(composer, series) ?? [])).slice(
    0,
    2
  );
  const leads = lists.flatMap(
    list => flagged.find(({ series }) => list.series.includes(series)) ?? []
  );
  if (nutrient) sayFoods(composer, question, nutrient);
  else {
    composer.say(
      leads.length > 0 &&
        `Food can do most for your ${joinWithAnd(leads.map(point => mention(composer, point)))}.`
    );
    for (const { series } of leads) composer.show(series);
    for (const list of meal ? [meal] : lists.length ? lists : [EVERYDAY_FOODS])
      sayFoods(composer, question, list);
  }
  notePregnancy(composer, 'your diet');
}
