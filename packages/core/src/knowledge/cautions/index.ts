import type { Profile } from '../../account';
import { ageOn, daysBetween } from '../../dates';
import type { SeriesCode } from '../../markers';
import type { MemberRecord } from '../../member';
import { isRecentDraw } from '../../results';
import { findLatestResults, sideOfOptimal, sideOfRange, type LatestResults } from '../latest';
import type { Caution } from './types';
import { AVOIDING, CIRCUMSTANCES, DENIAL, FOODS, GERMAN_FOODS, SUPPLEMENTS, TAKING } from './words';

export * from './types';

/** What exclusions are checked against: worked out once from profile, results, habits and memories. */
export interface Screening {
  cautions: Set<Caution>;
  /** The member's own words for allergies, to catch the foods that no caution names. */
  allergens: string[];
  latest: LatestResults;
}

export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .trim();
}

function matchWords(words: Partial<Record<Caution, RegExp>>, texts: string[]): Caution[] {
  return Object.entries(words).flatMap(([caution, pattern]) =>
    texts.some(text => pattern.test(text)) ? (caution as Caution) : []
  );
}

function pickHolding(conditions: Partial<Record<Caution, boolean>>): Caution[] {
  return Object.entries(conditions).flatMap(([caution, holds]) =>
    holds ? (caution as Caution) : []
  );
}

const FILLER = /^(allerg\w*|intoleran\w*|severe|mild|with|and|has|the|food|foods|und|gegen)$/;

function readWords({ profile, memories, habits, today }: MemberRecord): {
  cautions: Caution[];
  allergens: string[];
} {
  const affirmed = (texts: string[]) =>
    texts.map(foldText).filter(text => /[a-z]/.test(text) && !DENIAL.test(text));
  // A summary of a conversation says what was asked, not what is true of the member.
  const facts = memories
    .map(memory => memory.summary)
    .filter(summary => !summary.startsWith('Asked '));
  const statements = [...profile.conditions, ...facts];
  // In this list, "no nuts" names an allergy and denies nothing.
  const allergies = profile.allergies.map(foldText);
  const avoided = statements
    .map(foldText)
    .filter(text => AVOIDING.test(text) && !/no longer|not allergic/.test(text));
  const medicines = [
    ...affirmed(profile.medicines),
    ...affirmed(facts).filter(text => TAKING.test(text)),
  ];
  const supplements = habits
    .filter(habit => habit.kind === 'supplement' && (habit.endsOn ?? today) >= today)
    .map(habit => foldText(habit.name));
  return {
    cautions: [
      ...matchWords(FOODS, [...allergies, ...avoided]),
      ...matchWords(CIRCUMSTANCES, [...affirmed(statements), ...medicines]),
      ...matchWords({ gluten: CIRCUMSTANCES.gluten }, allergies),
      ...matchWords({ no_alcohol: CIRCUMSTANCES.no_alcohol }, avoided),
      ...matchWords(SUPPLEMENTS, [...medicines, ...supplements]),
      ...pickHolding({ any_medicine: medicines.length > 0 }),
    ],
    allergens: [...allergies, ...avoided.filter(text => text.includes('allerg'))]
      .flatMap(text => text.match(/[a-z]{4,}/g) ?? [])
      .filter(word => !FILLER.test(word))
      .map(word => GERMAN_FOODS.find(([german]) => word.includes(german))?.[1] ?? word),
  };
}

const UNDERWEIGHT_BMI = 18.5;
const OVERWEIGHT_BMI = 25;
const ENOUGH_SLEEP_HOURS = 7;
const OLDEST_FOR_INTENSITY = 64;

function readProfile(profile: Profile, today: string): Caution[] {
  const { heightCm, weightKg, birthDate, activity, diet, pregnant } = profile;
  const bmi = heightCm && weightKg ? weightKg / (heightCm / 100) ** 2 : null;
  const trains = activity === 'moderate' || activity === 'high';
  return pickHolding({
    pregnant,
    vegan: diet === 'vegan',
    sleeps_enough: (profile.sleepHours ?? 0) >= ENOUGH_SLEEP_HOURS,
    vegetarian: diet === 'vegetarian',
    underweight: bmi !== null && bmi < UNDERWEIGHT_BMI,
    not_overweight: bmi === null || bmi < OVERWEIGHT_BMI,
    not_cleared_for_intensity:
      !trains || !birthDate || ageOn(birthDate, today) > OLDEST_FOR_INTENSITY,
  });
}

const REDUCED_EGFR = 60;
const SUFFICIENT_VITAMIN_D = 50;

function readResults(latest: LatestResults, today: string, vegan: boolean): Caution[] {
  const low = (series: SeriesCode) => sideOfRange(latest.get(series)) === 'low';
  const high = (series: SeriesCode) => sideOfRange(latest.get(series)) === 'high';
  const under = (series: SeriesCode, limit: number) => {
    const result = latest.get(series);
    return (
      result !== undefined &&
      result.comparator !== '>' &&
      (result.comparator ? result.siValue <= limit : result.siValue < limit)
    );
  };
  const lowB12 = low('VIT_B12') || low('HOLO_TC');
  return pickHolding({
    kidney:
      under('EGFR', REDUCED_EGFR) ||
      (!latest.has('EGFR') && (high('CREATININE') || high('CYSTATIN_C'))),
    raises_potassium: high('POTASSIUM'),
    gout: high('URIC_ACID'),
    low_sodium: low('SODIUM'),
    anaemia: low('HGB'),
    muscle_strain: high('CK'),
    high_calcium: high('CALCIUM') || high('VIT_D'),
    iron_overload: high('FERRITIN') || high('TSAT'),
    iron_not_low: sideOfOptimal(latest.get('FERRITIN')) !== 'low',
    b12_low_or_unknown: lowB12 || !(latest.has('VIT_B12') || latest.has('HOLO_TC')),
    b12_not_needed: !lowB12 && (!vegan || high('VIT_B12')),
    vitamin_d_not_low: !low('VIT_D') && !under('VIT_D', SUFFICIENT_VITAMIN_D),
    folate_not_needed: !low('FOLATE') && (!high('HOMOCYSTEINE') || high('FOLATE')),
    cholesterol_not_high: !high('LDL') && !high('NON_HDL') && !high('APOB'),
    critical: [...latest.values()].some(
      result => result.critical && isRecentDraw(result.drawnAt, today)
    ),
  });
}

const PREGNANCY_DAYS = 280;
const MEDICINE_CLASSES: Caution[] = ['blood_thinner', 'glucose_lowering', 'folate_medicine'];

export function screenMember(member: MemberRecord): Screening {
  const { profile, today, tests } = member;
  const latest = findLatestResults(tests);
  const words = readWords(member);
  const cautions = new Set([...words.cautions, ...readProfile(profile, today)]);
  for (const caution of readResults(latest, today, cautions.has('vegan'))) cautions.add(caution);
  const last = tests.at(-1);
  if (last?.context.pregnant && daysBetween(last.drawnAt, today) < PREGNANCY_DAYS)
    cautions.add('pregnant');
  if (cautions.has('vegan')) cautions.add('vegetarian');
  if (MEDICINE_CLASSES.some(caution => cautions.has(caution))) cautions.add('any_medicine');
  return { cautions, allergens: words.allergens, latest };
}
