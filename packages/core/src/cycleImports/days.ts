import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { FLOWS, type Flow, type ImportedDay, type Symptom } from '../cycle';
import { addDays, daysBetween, type Day } from '../dates';

/** A fault of the file, in words for the member. */
export class ImportFault extends Error {}

export const WRONG_FILE =
  'This is not an export that Vena reads. Choose the CSV from drip, measurements.json from Clue, the JSON from Flo or export.xml from Apple Health, unzipped first.';

const LONGEST_PERIOD_DAYS = 60;

/** With slashes and the year last, day and month could be either way round, so that is not among them. */
const SPELLINGS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy.M.d',
  'd.M.yyyy',
  'd MMM yyyy',
  'd MMMM yyyy',
  'd-MMM-yyyy',
  'MMM d, yyyy',
  'MMMM d, yyyy',
];

/** The day as printed, whatever time or zone follows it. */
export function readDay(printed: unknown): Day {
  const text = String(printed)
    .slice(0, 40)
    .trim()
    .replace(/[T ]\d\d?:.*/i, '');
  for (const spelling of SPELLINGS) {
    const date = parse(text, spelling, 0);
    if (date.getFullYear() >= 1900) return lightFormat(date, 'yyyy-MM-dd');
  }
  const fault = /^\d\d?[/-]\d\d?[/-]\d+$/.test(text)
    ? 'does not say whether day or month comes first'
    : 'is not a date';
  throw new ImportFault(
    `"${text}" ${fault}. Write dates as YYYY-MM-DD, or import the file as the app saved it.`
  );
}

export function spanDays(start: unknown, end: unknown): Day[] {
  const first = readDay(start);
  const length = daysBetween(first, end ? readDay(end) : first) + 1;
  if (length < 1 || length > LONGEST_PERIOD_DAYS)
    throw new ImportFault(`The period that starts on ${first} has an impossible end.`);
  return Array.from({ length }, (_, day) => addDays(first, day));
}

/** One entry a day, with its heaviest flow. Days after `today` are another app's predictions. */
export function mergeDays(
  days: { date: Day; flow?: Flow; symptoms?: Symptom[] }[],
  today: Day
): ImportedDay[] {
  const merged = new Map<Day, ImportedDay>();
  for (const { date, flow = 'none', symptoms = [] } of days) {
    if (date > today || (flow === 'none' && !symptoms.length)) continue;
    const before = merged.get(date) ?? { date, flow, symptoms };
    merged.set(date, {
      date,
      flow: FLOWS.indexOf(flow) > FLOWS.indexOf(before.flow) ? flow : before.flow,
      symptoms: [...new Set([...before.symptoms, ...symptoms])],
    });
  }
  return [...merged.values()].sort((a, b) => a.date.localeCompare(b.date));
}

export type Sighting = Parameters<typeof mergeDays>[0][number];

const SYMPTOM_WORDS: [RegExp, Symptom][] = [
  [/cramp/, 'cramps'],
  [/headache|migraine/, 'headache'],
  [/breast/, 'tender_breasts'],
  [/back/, 'backache'],
  [/nausea/, 'nausea'],
  [/bloat/, 'bloating'],
  [/fatigue|tired|exhausted/, 'tiredness'],
];

export function symptomsIn(names: string[]): Symptom[] {
  return SYMPTOM_WORDS.filter(([pattern]) => names.some(name => pattern.test(name))).map(
    ([, symptom]) => symptom
  );
}

/** A period whose strength the other app did not record counts as medium. */
export function flowIn(word: string): Flow {
  return FLOWS.find(flow => word.toLowerCase().endsWith(flow)) ?? 'medium';
}
