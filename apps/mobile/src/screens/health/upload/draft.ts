import { randomUUID } from 'expo-crypto';

import type { Day } from '@vena/core/dates';
import { isMarkerCode, type MarkerCode } from '@vena/core/markers';
import {
  MAX_OTHER_RESULTS,
  UNSTATED_CONTEXT,
  type Comparator,
  type DrawContext,
} from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';
import type { PagePlace, ReadRow, UnreadRow, Upload } from '@vena/core/uploads';

/** A row of the table as it is typed, with what the reader knew of it. */
export interface DraftRow {
  markerCode: MarkerCode;
  value: string;
  unit: string;
  comparator: Comparator | null;
  refLow: string;
  refHigh: string;
  confirmed?: boolean;
  /** Why the member must look at this row. Saving waits until it is cleared. */
  doubt?: string | null;
  printedName?: string;
  place?: PagePlace | null;
  alternatives?: ReadRow['alternatives'];
}

export interface TableValues {
  drawnAt: Day | null;
  results: DraftRow[];
  others: UnreadRow[];
  context: Partial<DrawContext>;
}

/** A table that has not been confirmed yet. */
export interface TestDraft extends Pick<Upload, 'problem' | 'warnings' | 'dateChoices'> {
  id: string;
  fileId: string | null;
  values: TableValues;
}

type Printed = Pick<ReadRow, 'value' | 'unit' | 'comparator' | 'refLow' | 'refHigh'>;

export function asTyped({
  value,
  unit,
  comparator,
  refLow,
  refHigh,
}: Printed): Omit<DraftRow, 'markerCode'> {
  return {
    value: String(value),
    unit: unit ?? '',
    comparator: comparator ?? null,
    refLow: String(refLow ?? ''),
    refHigh: String(refHigh ?? ''),
  };
}

/** "<0.5" as its sign and its number. */
export function splitSign(text: string): Pick<DraftRow, 'comparator' | 'value'> {
  const [, sign, value = ''] = /^\s*([<>]?)(.*)$/s.exec(text) ?? [];
  return { comparator: sign ? (sign as Comparator) : null, value };
}

export function blankDraft(): TestDraft {
  // Pregnancy is left out, so that the server takes it from the profile.
  const { pregnant, ...context } = UNSTATED_CONTEXT;
  return {
    id: randomUUID(),
    fileId: null,
    problem: null,
    warnings: [],
    dateChoices: [],
    values: { drawnAt: null, results: [], others: [], context },
  };
}

function toDraftRow(row: ReadRow): DraftRow {
  const { markerCode, needsCheck, reason, printedName, place, alternatives } = row;
  return {
    ...asTyped(row),
    markerCode,
    printedName,
    place,
    alternatives,
    doubt: needsCheck ? (reason ?? 'Compare this with your report.') : null,
  };
}

function clip({ name, value, unit, range, ...rest }: UnreadRow): UnreadRow {
  return {
    ...rest,
    name: name.slice(0, 120),
    value: value.slice(0, 60),
    unit: unit?.slice(0, 40) ?? null,
    range: range?.slice(0, 120) ?? null,
  };
}

/** Doubtful rows come first; the rest keep the report's order. */
export function draftFromUpload({
  fileId,
  problem,
  warnings,
  dateChoices,
  drawnAt,
  rows,
  unread,
}: Upload): TestDraft {
  const blank = blankDraft();
  const results = [
    ...rows.filter(row => row.needsCheck),
    ...rows.filter(row => !row.needsCheck),
  ].map(toDraftRow);
  const others = unread.slice(0, MAX_OTHER_RESULTS).map(clip);
  return {
    ...blank,
    fileId,
    problem,
    warnings,
    dateChoices,
    values: { ...blank.values, drawnAt, results, others },
  };
}

export function draftFromTest({
  id,
  fileId,
  drawnAt,
  results,
  others,
  context,
}: SavedTest): TestDraft {
  const rows = results.flatMap(result =>
    !result.calculated && isMarkerCode(result.markerCode)
      ? { ...asTyped(result), markerCode: result.markerCode, confirmed: true }
      : []
  );
  return {
    ...blankDraft(),
    id,
    fileId,
    values: {
      drawnAt,
      context,
      results: rows,
      others: others.map(other => ({ ...other, place: null })),
    },
  };
}
