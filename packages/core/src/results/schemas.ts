import {
  array,
  boolean,
  object,
  string,
  type InferType,
  type TestContext,
  type ValidationError,
} from 'yup';

import { decimalField, pastDayField, textField } from '../api';
import {
  CYCLE_PHASES,
  isMarkerCode,
  isPlausible,
  MARKER_CODES,
  MARKERS,
  mayBeZero,
} from '../markers';
import { conversionFor, toSi, unitChoices } from '../units';
import { COMPARATORS } from './types';

type Problem = [field: string, message: string];

interface Row {
  markerCode?: unknown;
  value?: unknown;
  unit?: unknown;
  comparator?: unknown;
  refLow?: unknown;
  refHigh?: unknown;
  confirmed?: unknown;
}

/** How the message about an implausible value begins, so that a form can offer to confirm it. */
export const IMPLAUSIBLE = 'This is far from any usual';

/** The rules that span a row's fields. Each field's own rule reports what is missing or mistyped. */
function problemWith({
  markerCode: code,
  value,
  unit,
  comparator,
  refLow,
  refHigh,
  confirmed,
}: Row): Problem | undefined {
  if (!isMarkerCode(code) || typeof value !== 'number' || Number.isNaN(value)) return undefined;
  if (value < 0 || (value === 0 && (!mayBeZero(code) || comparator === '<')))
    return ['value', 'The value must be greater than 0'];
  if (typeof unit !== 'string' || !unit) return undefined;
  const conversion = conversionFor(code, unit);
  if (!conversion) {
    return code === 'UREA' && conversionFor(code, `${unit} BUN`)
      ? [
          'unit',
          `Urea and urea nitrogen (BUN) differ 2.14-fold. Use "${unit} BUN" or "${unit} urea", as your report names it.`,
        ]
      : ['unit', `Unknown unit for ${MARKERS[code].name}. Use ${unitChoices(code).join(' or ')}.`];
  }
  const siValue = toSi(value, conversion);
  if (siValue < 0)
    return [
      'value',
      `${MARKERS[code].name} cannot be this low in ${unit}. Check the value and the unit.`,
    ];
  if (confirmed !== true && !isPlausible(conversion.series, siValue)) {
    return [
      'value',
      `${IMPLAUSIBLE} ${MARKERS[code].name} in ${unit}. Check the value and the unit.`,
    ];
  }
  if (typeof refLow === 'number' && typeof refHigh === 'number' && refLow > refHigh) {
    return ['refHigh', 'The upper limit must not be below the lower one'];
  }
  return undefined;
}

function errorAt(context: TestContext, path: string, message: string): ValidationError {
  // As a function, so that yup does not expand `${…}` in a unit that the member typed.
  return context.createError({ path, message: () => message });
}

const limit = decimalField().min(0, 'A limit cannot be negative').nullable().default(null);

export const resultSchema = object({
  markerCode: string().oneOf(MARKER_CODES, 'Choose a marker').required('Choose a marker'),
  value: decimalField().required('Enter the value'),
  unit: textField(40).required('Choose a unit'),
  comparator: string().oneOf(COMPARATORS).nullable().default(null),
  refLow: limit,
  refHigh: limit,
  /** The member has checked a value outside the marker's plausible span, and stands by it. */
  confirmed: boolean(),
}).test('row', (row: Row | null | undefined, context) => {
  const problem = row ? problemWith(row) : undefined;
  return (
    !problem ||
    errorAt(context, context.path ? `${context.path}.${problem[0]}` : problem[0], problem[1])
  );
});

export const otherResultSchema = object({
  name: textField(120).required('Enter the name'),
  value: textField(60).required('Enter the value'),
  unit: textField(40).nullable().default(null),
  range: textField(120).nullable().default(null),
  flag: string()
    .oneOf(['low', 'high', 'abnormal'] as const)
    .nullable()
    .default(null),
});

export const drawContextSchema = object({
  fasted: boolean().nullable().default(null),
  morning: boolean().nullable().default(null),
  hardTraining: boolean().default(false),
  illness: boolean().default(false),
  biotin: boolean().default(false),
  creatine: boolean().default(false),
  cyclePhase: string().oneOf(CYCLE_PHASES).nullable().default(null),
  /** Left out, it follows the profile for a recent draw. */
  pregnant: boolean(),
});

/** Lp(a) by mass and by moles are two series, so a test may hold both. */
function seriesOf(row: Row | null): unknown {
  const { markerCode, unit } = row ?? {};
  return (
    (isMarkerCode(markerCode) && typeof unit === 'string'
      ? conversionFor(markerCode, unit)?.series
      : undefined) ?? markerCode
  );
}

export const MAX_OTHER_RESULTS = 200;

export const testSchema = object({
  drawnAt: pastDayField().required('Enter the date of the blood draw'),
  fileId: string().uuid().nullable(),
  results: array(resultSchema)
    .required('Add at least one result')
    .max(MARKER_CODES.length + 1, 'A test holds one result per marker')
    .test('once', (rows: unknown, context) => {
      const series = Array.isArray(rows) ? (rows as (Row | null)[]).map(seriesOf) : [];
      const repeat = series.findIndex((code, index) => code && series.indexOf(code) < index);
      return (
        repeat < 0 ||
        errorAt(
          context,
          `${context.path}[${repeat}].markerCode`,
          'This marker is already in the test'
        )
      );
    })
    .test('some', 'Add at least one result', (rows: unknown, { parent }) => {
      const { others } = parent as { others?: unknown };
      return [rows, others].some(list => Array.isArray(list) && list.length > 0);
    }),
  others: array(otherResultSchema).max(MAX_OTHER_RESULTS).default([]),
  context: drawContextSchema,
});

export type ResultInput = InferType<typeof resultSchema>;
export type TestInput = InferType<typeof testSchema>;
