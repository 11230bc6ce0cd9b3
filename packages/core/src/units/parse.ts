/** What a unit measures. All but the last seven are per litre. */
export type Dimension =
  | 'grams'
  | 'moles'
  | 'equivalents'
  | 'units'
  | 'katals'
  | 'cells'
  | 'fraction'
  | 'molarRatio'
  | 'cellVolume'
  | 'cellMass'
  | 'cellMoles'
  | 'sedimentation'
  | 'filtration';

/** One reading of a unit's text: `size` of the dimension's base unit. */
export interface UnitReading {
  dimension: Dimension;
  size: number;
}

const PREFIXES: Record<string, number> = {
  k: 1e3,
  '': 1,
  d: 0.1,
  c: 0.01,
  m: 1e-3,
  u: 1e-6,
  n: 1e-9,
  p: 1e-12,
  f: 1e-15,
};

const AMOUNTS: [RegExp, Dimension][] = [
  [/^([munpf]?)mole?s?$/, 'moles'],
  [/^([munp]?)(?:g|gm|gms|grs?|grams?)$/, 'grams'],
  [/^(m?)(?:eq|val)$/, 'equivalents'],
  [/^([kmu]?)(?:iu|lu|ui|ul|ie|u|e|units?)$/, 'units'],
  [/^([un])kat$/, 'katals'],
];

const MULTIPLES: [RegExp, number][] = [
  [/^[1np#]?$/, 1],
  [/^(?:k|th|thou|thous|thousands?|tsd|tys|mil|miles|mille|mila|1[.,]?000)$/, 1e3],
  [/^(?:lakhs?|lacs?)$/, 1e5],
  [
    /^(?:m|mil|mill|millions?|millones|milhoes|milioni|mio|milj|miljoen|mln|1[.,]?000[.,]?000)$/,
    1e6,
  ],
  [/^(?:g|giga|gpt|mrd|bill?|billion)$/, 1e9],
  [/^(?:t|tera|tpt|tril|trillion)$/, 1e12],
];

const WHOLE_UNITS: [RegExp, Dimension, number][] = [
  [/^(?:%|percent|vol%|%(?:ngsp|dcct|cv|hb)|%of(?:total)?(?:hgb|hb))$/, 'fraction', 0.01],
  [/^(?:l\/l|ratio|fraction)$/, 'fraction', 1],
  [/^mmol\/mol(?:hb|ifcc)?$/, 'molarRatio', 1],
  [/^(?:fl|u(?:m)?\^?3|cumicrons?|micras?3|femtolit(?:re|er)s?)$/, 'cellVolume', 1],
  [/^(?:pg|pgs|picogram(?:s|os|mes)?|uug)(?:\/(?:cell|ery|zelle))?$/, 'cellMass', 1],
  [/^fmol(?:\/(?:cell|ery))?$/, 'cellMoles', 1],
  [/^umol\/(?:s[/*·x]?l|l[/*·x]?s)$/, 'katals', 1e-6],
  [/^amol$/, 'cellMoles', 1e-3],
  [
    /^mm(?:nw|\/60min|(?:\/|in|at(?:the)?endof|at)?(?:1(?:st|a|e|ere)?|first)?(?:h|hr|hrs|hour|std|u|uur|hora|heure|ora))?$/,
    'sedimentation',
    1,
  ],
  [/^ml\/(?:min|mn)(?:\/?1[.,]73?(?:m\^?2?|qm|sqm)?(?:kof?)?|\/bsa)?$/, 'filtration', 1],
  [/^ml\/s(?:ec)?(?:\/?1[.,]73(?:m\^?2?)?)?$/, 'filtration', 60],
];

function normalise(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\bper\b/g, '/')
    .replace(/[\u0300-\u036f\s()[\]]|\.(?!\d)/g, '')
    .replace(/μ|micro(?!ns?$)|mc(?=[glmiuk])/g, 'u')
    .replace(/milli(?!on)/g, 'm')
    .replace(/×/g, 'x')
    .replace(/[{}_-]|37°c?$/g, '')
    .replace(/^(m?g|gms?|ug)%$/, '$1/dl');
}

function litres(text: string): number | undefined {
  if (/^(?:mm\^?3|cumm|cmm|mmc)$/.test(text)) return 1e-6;
  if (text === '100ml') return 0.1;
  const prefix = /^([dmunp]?)(?:l|lt|lit(?:re|er))$/.exec(text)?.[1];
  return prefix === undefined ? undefined : PREFIXES[prefix];
}

function amounts(text: string): UnitReading[] {
  const readings: UnitReading[] = [];
  for (const [pattern, dimension] of AMOUNTS) {
    const size = PREFIXES[pattern.exec(text)?.[1] ?? '?'];
    if (size) readings.push({ dimension, size });
  }
  const multiple = text.replace(/^[x*]/, '').replace(/(?:cells?|celulas|zellen|cel)$/, '');
  const power = /^(?:10(?:\^|\*{1,2}|e\+?|exp|s|x)?|e)(3|5|6|9|12)$/.exec(multiple)?.[1];
  if (power) readings.push({ dimension: 'cells', size: 10 ** Number(power) });
  for (const [pattern, size] of MULTIPLES) {
    if (pattern.test(multiple)) readings.push({ dimension: 'cells', size });
  }
  return readings;
}

/**
 * Every way to read a unit, from its parts. `g/l` is grams for lipids and 10⁹ cells for a blood
 * count, so the choice between readings is the marker's.
 */
export function parseUnit(text: string): UnitReading[] {
  const unit = normalise(text);
  for (const [pattern, dimension, size] of WHOLE_UNITS) {
    if (pattern.test(unit)) return [{ dimension, size }];
  }
  const [, amount, volume] =
    /^([^/]*)\/([^/]+)$/.exec(unit) ?? /^(.*?)(cumm|cmm|mm3)$/.exec(unit) ?? [];
  const per = volume === undefined ? undefined : litres(volume);
  if (amount === undefined || per === undefined) return [];
  return amounts(amount).map(({ dimension, size }) => ({ dimension, size: size / per }));
}
