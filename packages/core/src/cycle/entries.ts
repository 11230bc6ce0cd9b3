import { array, object, string, type InferType } from 'yup';

import { decimalField, pastDayField } from '../api';
import type { Day } from '../dates';

/** From least to most. */
export const FLOWS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export const SYMPTOMS = [
  'cramps',
  'headache',
  'tender_breasts',
  'backache',
  'nausea',
  'bloating',
  'tiredness',
] as const;
export type Flow = (typeof FLOWS)[number];
export type Symptom = (typeof SYMPTOMS)[number];

export interface CycleEntry {
  date: Day;
  flow: Flow;
  symptoms: Symptom[];
  /** From 1 to 5. */
  mood: number | null;
  imported: boolean;
}

export type ImportedDay = Pick<CycleEntry, 'date' | 'flow' | 'symptoms'>;

export interface ImportCounts {
  added: number;
  /** Days that had an entry already. */
  kept: number;
}

export const MAX_IMPORTED_DAYS = 1500;

export const cycleEntrySchema = object({
  flow: string().oneOf(FLOWS).default('none'),
  symptoms: array(string().oneOf(SYMPTOMS).required()).max(SYMPTOMS.length).default([]),
  mood: decimalField().integer().min(1).max(5).nullable().default(null),
});

export const cycleDateSchema = object({ date: pastDayField().required() });

export const cycleImportSchema = object({
  days: array(cycleEntrySchema.omit(['mood']).concat(cycleDateSchema))
    .required()
    .max(MAX_IMPORTED_DAYS),
});

export type CycleEntryInput = InferType<typeof cycleEntrySchema>;

function byDate(entries: CycleEntry[]): CycleEntry[] {
  return entries.sort((a, b) => a.date.localeCompare(b.date));
}

/** Replaces the day's entry; null removes it. */
export function setEntry(
  entries: CycleEntry[],
  date: Day,
  input: CycleEntryInput | null
): CycleEntry[] {
  return byDate([
    ...entries.filter(entry => entry.date !== date),
    ...(input ? [{ ...input, date, imported: false }] : []),
  ]);
}

/** Adds the days that have no entry yet, so nothing that the member logged is ever overwritten. */
export function addImported(entries: CycleEntry[], days: ImportedDay[]): CycleEntry[] {
  const all = new Map(entries.map(entry => [entry.date, entry]));
  for (const day of days)
    if (!all.has(day.date)) all.set(day.date, { ...day, mood: null, imported: true });
  return byDate([...all.values()]);
}
