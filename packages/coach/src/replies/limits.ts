import { CAUTIONS, joinWithAnd, type Caution } from '@vena/core/knowledge';

import { normalise, phrases, toSentences } from '../language/text';
import { isConversationSummary } from '../memory';
import type { Question } from '../question';
import type { Composer, Sentence } from './composer';
import { INGREDIENTS, type FoodLimit } from '../vocabulary/foods';

/** The member's lasting facts and conditions, as one lower-case text. */
export function listCircumstances({ member }: Composer): string {
  const facts = member.memories
    .filter(memory => !isConversationSummary(memory))
    .map(({ summary }) => summary);
  return [...facts, ...member.profile.conditions].join(' ').toLowerCase();
}

/** A diet named in the question holds for this answer, whether or not it is the member's own. */
const ASKED_FOR: [RegExp, FoodLimit[]][] = [
  [phrases('vegan*|plant based|plant (?:sources?|foods?)|pflanzlich*'), ['vegan', 'vegetarian']],
  [
    phrases(
      'vegetari*|veggie|meat free|(?:without|no|ohne|besides|other than) (?:red )?(?:meat|fleisch|fish|fisch)'
    ),
    ['vegetarian'],
  ],
  [phrases('nut free|(?:without|no|ohne) (?:nuts|nüsse)'), ['nut_allergy']],
  [phrases('gluten ?fre[ei]*'), ['gluten']],
  [phrases('dairy free|lactose free|laktosefrei*'), ['dairy']],
];

const AVOIDED: [RegExp, FoodLimit][] = [
  [/dairy|milk|milch|la[ck]tose/, 'dairy'],
  [/\b(?:eggs?|eier?)\b/, 'eggs'],
];

export function findFoodCautions(composer: Composer, asked = ''): Set<FoodLimit> {
  const avoided = `${listCircumstances(composer)} ${composer.member.profile.allergies.join(' ').toLowerCase()}`;
  const own = AVOIDED.flatMap(([names, limit]) => (names.test(avoided) ? limit : []));
  return new Set([
    ...composer.screening.cautions,
    ...own,
    ...ASKED_FOR.flatMap(([cue, cautions]) => (cue.test(asked) ? cautions : [])),
  ]);
}

/** The caution that rules out a food in this text, if any. */
export function findConflict(
  composer: Composer,
  text: string,
  cautions = findFoodCautions(composer)
): FoodLimit | 'allergen' | undefined {
  const words = normalise(text);
  const caution = INGREDIENTS.flatMap(([names, ruling]) => (names.test(words) ? ruling : [])).find(
    one => cautions.has(one)
  );
  if (caution) return caution;
  if (
    /\b(?:meat|beef|chicken)\b/.test(words) &&
    (composer.member.profile.diet === 'pescatarian' ||
      /pescatarian/.test(listCircumstances(composer)))
  )
    return 'vegetarian';
  return composer.screening.allergens.some(allergen => new RegExp(`\\b${allergen}`).test(words))
    ? 'allergen'
    : undefined;
}

const WARNS = /saturated|raise|allerg|little red/i;

/** A library text without the sentences that would recommend a food that the member avoids. */
export function omitAvoided(composer: Composer, text: string): string {
  return toSentences(text)
    .filter(sentence => {
      const conflict = findConflict(composer, sentence);
      return (
        !conflict || (WARNS.test(sentence) && conflict !== 'nut_allergy' && conflict !== 'allergen')
      );
    })
    .join(' ');
}

function isAllergy(composer: Composer, names: RegExp): boolean {
  return composer.screening.allergens.some(allergen => names.test(allergen));
}

function explainFood(composer: Composer, caution: FoodLimit | 'allergen'): string {
  if (caution === 'dairy' || caution === 'eggs')
    return isAllergy(composer, /dairy|milk|egg/)
      ? `you have an allergy to ${caution}`
      : `you avoid ${caution}`;
  if (caution === 'allergen') return 'you have an allergy to it';
  if (caution === 'nut_allergy' && isAllergy(composer, /nut|nuss|almond|cashew/))
    return 'you have a nut allergy';
  if (caution === 'fish_allergy' && isAllergy(composer, /fish|fisch|seafood/))
    return 'you have a fish or seafood allergy';
  if (caution === 'vegan' || (caution === 'vegetarian' && composer.screening.cautions.has('vegan')))
    return 'you are vegan';
  if (caution === 'vegetarian')
    return composer.member.profile.diet === 'vegetarian' ||
      /vegetarian/.test(listCircumstances(composer))
      ? 'you are vegetarian'
      : 'you avoid meat';
  return CAUTIONS[caution];
}

const FOOD_CAUTIONS: FoodLimit[] = [
  'vegan',
  'vegetarian',
  'nut_allergy',
  'fish_allergy',
  'legume_allergy',
  'gluten',
  'dairy',
  'eggs',
];

/** Tells the member that what they said about food has shaped the answer. */
export function noteFoodLimits(composer: Composer): Sentence {
  const reasons = new Set(
    FOOD_CAUTIONS.filter(caution => findFoodCautions(composer).has(caution)).map(caution =>
      explainFood(composer, caution)
    )
  );
  return reasons.size > 0 && `I chose these knowing that ${joinWithAnd([...reasons])}.`;
}

/** "you are pregnant", or the other states that call for the same care. */
export function namePregnancy(composer: Composer): string | null {
  if (!composer.screening.cautions.has('pregnant')) return null;
  const known = listCircumstances(composer);
  if (composer.member.profile.pregnant || /is pregnant/.test(known)) return 'you are pregnant';
  return /breastfeeding/.test(known)
    ? 'you are breastfeeding'
    : /conceive/.test(known)
      ? 'you are trying to conceive'
      : CAUTIONS.pregnant;
}

export function nameInjury(composer: Composer): string | null {
  if (!composer.screening.cautions.has('joint')) return null;
  const parts = [...listCircumstances(composer).matchAll(/has an? (\w+) injury/g)].map(
    match => match[1] ?? ''
  );
  return parts.length
    ? `your ${joinWithAnd(parts)} ${parts.length > 1 ? 'injuries' : 'injury'}`
    : 'your injury or joint problem';
}

const PROPOSALS: { name: string; cue: RegExp; unless: Caution[] }[] = [
  {
    name: 'fasting or a strict diet',
    cue: phrases(
      '(?:intermittent|try|start|do|to|water|\\d+ hours?|intervall) ?fast(?:ing|en)?(?! before)|^fasting|is fasting|16 8|omad|skip* (?:breakfast|meals?)|keto*|detox|cleanse|fasten'
    ),
    unless: ['pregnant', 'eating_disorder', 'underweight', 'glucose_lowering'],
  },
  {
    name: 'trying to lose weight',
    cue: phrases(
      'los(?:e|ing) ~ (?:weight|kg|kilos?|pounds|fat)|weight loss|calorie deficit|cut* calories|abnehmen'
    ),
    unless: ['pregnant', 'eating_disorder', 'underweight'],
  },
  {
    name: 'alcohol',
    cue: phrases('alcohol|wine|beers?|alkohol|wein|bier'),
    unless: ['pregnant', 'alcohol_dependence'],
  },
  {
    name: 'eating liver',
    cue: phrases('(?:eat|eating|beef|chicken|calf|lamb|is) liver|liver pate|leber essen'),
    unless: ['pregnant', 'iron_overload', 'gout'],
  },
  {
    name: 'very hard efforts',
    cue: phrases('hiit|intervals?|sprints?|max effort|crossfit'),
    unless: ['pregnant', 'heart', 'exertion', 'anaemia', 'joint'],
  },
  {
    name: 'extra protein or creatine',
    cue: phrases('creatine|kreatin|protein (?:shakes?|powder)|high protein|more protein|whey'),
    unless: ['kidney'],
  },
  {
    name: 'omega-3 supplements',
    cue: phrases('fish oil|fischöl|omega 3 (?:supplement|capsule)*'),
    unless: ['blood_thinner'],
  },
  {
    name: 'a sauna or ice bath',
    cue: phrases('sauna|ice baths?|cold plunge'),
    unless: ['pregnant', 'heart'],
  },
];

/** Advises against what a question proposes, where it does not suit this member. True if it did. */
export function objectToProposal(composer: Composer, { text }: Question): boolean {
  for (const { name, cue, unless } of PROPOSALS) {
    const caution = cue.test(text)
      ? unless.find(one => composer.screening.cautions.has(one))
      : undefined;
    if (!caution) continue;
    composer.say(
      `I would not recommend ${name}, because ${(caution === 'pregnant' && namePregnancy(composer)) || CAUTIONS[caution]}.`,
      `Your ${caution === 'pregnant' ? 'midwife or ' : ''}doctor can tell you what is safe for you.`
    );
    composer.fix();
    return true;
  }
  return false;
}

const RULING_OUT = phrases(
  '(?:without|no|ohne|instead of|besides|other than|replace|alternatives? to|allergic to|dont eat|cant eat) \\w+(?: \\w+)?|\\w+ (?:free|allergy)',
  'g'
);

/** Warns where a question proposes a food that the member avoids. True if it did. */
export function objectToFood(composer: Composer, { text, whole }: Question): boolean {
  const proposed =
    `${text} ${/\b(?:it|them|that|those|some|handful)\b/.test(text) ? whole : ''}`.replace(
      RULING_OUT,
      ''
    );
  const conflict = findConflict(composer, proposed);
  if (!conflict) return false;
  const reason = explainFood(composer, conflict);
  composer.say(
    reason.includes('allergy')
      ? `No, please avoid that: ${reason}, and no benefit is worth a reaction.`
      : `You can skip that, since ${reason}.`
  );
  composer.fix();
  return true;
}
