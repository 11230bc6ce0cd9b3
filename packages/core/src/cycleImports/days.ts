import { FLOWS, type Flow, type ImportedDay, type Symptom } from '../cycle';
import { addDays, daysBetween, isDay, type Day } from '../dates';

/** A fault of the file, in words for the member. */
export class ImportFault extends Error {}

export const WRONG_FILE =
  'This is not an export that Vena reads. Choose the CSV from drip, measurements.json from Clue, the JSON from Flo or export.xml from Apple Health, unzipped first.';

const LONGEST_PERIOD_DAYS = 60;

/** The day as printed, whatever time or zone follows it. */
export function readDay(printed: unknown): Day {
  const [, year, month = '', day = ''] =
    /^\s*(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/.exec(String(printed)) ?? [];
  const date = `${year ?? ''}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (isDay(date) && date >= '1900') return date;
  throw new ImportFault(
    `"${String(printed).slice(0, 30)}" is not a date of the form YYYY-MM-DD. Import the file as the app saved it, without opening it in a spreadsheet.`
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
