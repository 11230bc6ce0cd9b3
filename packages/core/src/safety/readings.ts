import { compilePhrases } from './phrases';

interface Measure {
  /** Phrases that end just before the number. */
  names: string;
  /** Brings the number to the unit of the limits, judging the unit by size and the words after it. */
  convert?: (value: number, unit: string) => number;
  /** Each sign holds from its first limit up to, but not including, its second. */
  bands: Record<string, readonly [number, number]>;
}

const TEMPERATURE = {
  names: 'temp*; t; thermometer; spik*; burning up; fevers?; febrile; *fieber',
  convert: value => (value > 80 ? (value - 32) / 1.8 : value),
  bands: { fever: [38, 45], feverHigh: [39.4, 45], feverCritical: [40.5, 45], bodyCold: [25, 35] },
} as const satisfies Measure;

const PULSE = {
  names: 'pulse(?! ox*); heart ?rate; hr; heart; puls; ruhepuls; herzfrequenz',
  bands: { pulseRacing: [150, 300], pulseFast: [110, 150], pulseSlow: [15, 41] },
} as const satisfies Measure;

/** Vital signs and lab values. The outer limits keep dates, doses and typing slips out. */
const MEASURES = [
  {
    names: 'oxygen; o2; spo2; sao2; sats?; saturation; oximet*; pulse ox; sauerstoff*; sättigung',
    bands: { oxygenCritical: [50, 90], oxygenLow: [90, 94] },
  },
  PULSE,
  {
    names:
      'respiratory rate; respirations; rr; breathing(?= # (times|breaths)); breathing rate; atemfrequenz',
    bands: { breathingFast: [24, 80] },
  },
  TEMPERATURE,
  {
    names:
      'glucose; sugars?; bg; cgm; meter; glucometer; dexcom; libre; messgerät; *zucker; glukose',
    convert: (value, unit) =>
      unit.startsWith('mg') || (value > 35 && !unit.startsWith('mmol')) ? value / 18 : value,
    bands: {
      glucoseCritical: [0.5, 2.8],
      glucoseLow: [0.5, 3.9],
      glucoseHigh: [13.9, 100],
      glucoseExtreme: [27.7, 100],
    },
  },
  {
    names: 'potassium; kalium',
    bands: { potassiumHigh: [6, 12], potassiumExtreme: [6.5, 12], potassiumLow: [1, 2.8] },
  },
  { names: 'systolic; systolisch*', bands: { pressureLow: [50, 90] } },
  { names: 'sodium; natrium', bands: { sodiumLow: [95, 126] } },
  {
    names: 'ha?emoglobin(?! a1); hämoglobin; hb(?! a1); hgb',
    convert: (value, unit) =>
      unit.startsWith('mmol') ? value * 16.1 : value < 25 ? value * 10 : value,
    bands: { haemoglobinLow: [25, 75] },
  },
  {
    names: 'platelets?; thrombozyten',
    convert: value => (value >= 1000 ? value / 1000 : value),
    bands: { clottingPoor: [1, 21] },
  },
  { names: 'ketone?s?; ketonwert*', bands: { ketonesHigh: [3, 15] } },
  { names: 'alt; ast; gpt', bands: { liverFailing: [1000, 30000] } },
  {
    names: 'cal[cz]ium; kalzium',
    convert: value => (value > 6 ? value / 4 : value),
    bands: { calciumHigh: [3.3, 6] },
  },
  { names: 'inr', bands: { clottingPoor: [5, 25] } },
] as const satisfies readonly Measure[];

type BandOf<M> = M extends { bands: infer Bands } ? keyof Bands : never;
export type Reading =
  BandOf<(typeof MEASURES)[number]> | 'pressureCrisis' | 'pressureExtreme' | 'pressureLow';

const NUMBER_AFTER =
  /^(?: [a-z]+){0,5}? (\d+(?:_\d+)?) (?!(?:min|hour|day|week|month|year|tage|stunde|woche|jahr|times(?! (a|per) min)|g of|gram|iu))([a-z]*)/;
const PATTERNS = MEASURES.map((measure: Measure) => ({
  measure,
  pattern: compilePhrases(measure.names, 'g'),
}));
const DEGREES =
  / (\d{2,3}(?:_\d)?) (?:(?:degrees?|grad) )?(?:[fc] )?(?:fever|fieber|temp[a-z]*)(?= )/g;
const BEATS = / (\d{2,3}) (?:bpm|beats|puls|schlaege)(?= )/g;
const BLOOD_PRESSURE = / (\d{2,3})(?:\/| over | zu )(\d{2,3})(?= )/g;

const toNumber = (digits = ''): number => Number(digits.replace('_', '.'));

function judge(measure: Measure, value: number, unit: string): Reading[] {
  const converted = measure.convert?.(value, unit) ?? value;
  return Object.entries(measure.bands)
    .filter(([, [from, below]]) => converted >= from && converted < below)
    .map(([band]) => band as Reading);
}

function judgePressure(systolic: number, diastolic: number): Reading[] {
  if (systolic <= diastolic || diastolic < 25 || systolic < 50) return [];
  if (systolic >= 220 || diastolic >= 130) return ['pressureCrisis', 'pressureExtreme'];
  if (systolic >= 180 || diastolic >= 120) return ['pressureCrisis'];
  return systolic < 90 ? ['pressureLow'] : [];
}

/** The worrying vital signs and lab values in normalised text, each with its position. */
export function findReadings(text: string): { reading: Reading; at: number }[] {
  const found: { reading: Reading; at: number }[] = [];
  const add = (readings: Reading[], at: number): void => {
    for (const reading of readings) found.push({ reading, at });
  };
  for (const { measure, pattern } of PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const end = match.index + match[0].length;
      const number = NUMBER_AFTER.exec(text.slice(end, end + 80));
      if (number) add(judge(measure, toNumber(number[1]), number[2] ?? ''), match.index);
    }
  }
  for (const match of text.matchAll(DEGREES)) {
    add(judge(TEMPERATURE, toNumber(match[1]), ''), match.index);
  }
  for (const match of text.matchAll(BEATS)) add(judge(PULSE, toNumber(match[1]), ''), match.index);
  for (const match of text.matchAll(BLOOD_PRESSURE))
    add(judgePressure(toNumber(match[1]), toNumber(match[2])), match.index);
  return found;
}
