import { foldName, getLexicon } from '@vena/core/aliases';
import { nameInSentence } from '@vena/core/knowledge';
import { isMarkerCode, MARKERS, SERIES_CODES, type SeriesCode } from '@vena/core/markers';
import { WEARABLE_METRICS, type WearableMetric } from '@vena/core/wearables';

import { normalise, phrases, toWords } from './text';
import { DESCRIPTIONS } from '../vocabulary/hints';
import { LAY_NAMES, METRIC_NAMES, PANELS, UNTRACKED } from '../vocabulary/markers';

/** One marker, or a word such as "thyroid" that stands for several. */
export interface MarkerSubject {
  label: string;
  series: SeriesCode[];
  condition?: true;
}

export interface Subjects {
  markers: MarkerSubject[];
  metrics: WearableMetric[];
  untracked: string[];
  /** The words that named none of them. */
  rest: string[];
}

type Entry = { marker: MarkerSubject } | { metric: WearableMetric } | { untracked: string };

/** A marker's name as it reads inside a sentence. */
export function nameOf(series: SeriesCode): string {
  return series === 'APOB' ? 'ApoB' : nameInSentence(series);
}

export function subjectFor(series: SeriesCode): MarkerSubject {
  return { label: nameOf(series), series: series === 'LPA' ? ['LPA', 'LPA_MASS'] : [series] };
}

const ENTRIES = new Map<string, Entry>();

function enter(names: string[], entry: Entry): void {
  for (const name of names) {
    // "Hämoglobin" is also typed without its dots, and "blood sugar" without its space.
    for (const spelling of [name, name.normalize('NFD').replace(/\u0308/g, '')]) {
      const key = normalise(spelling);
      for (const form of /^\w{3,} \w{3,}$/.test(key) ? [key, key.replace(' ', '')] : [key]) {
        if (form && !ENTRIES.has(form)) ENTRIES.set(form, entry);
      }
    }
  }
}

// The first entry for a name wins, so "iron" means the stores and not the catalogue's serum iron.
for (const { names, ...marker } of PANELS) enter(names.split(','), { marker });
for (const metric of WEARABLE_METRICS) enter(METRIC_NAMES[metric].split(','), { metric });
for (const [untracked, names] of Object.entries(UNTRACKED)) enter(names.split(','), { untracked });
for (const series of SERIES_CODES.filter(code => !/RATIO|LPA_MASS/.test(code))) {
  const { name, fullName } = MARKERS[series];
  enter([name, fullName, ...(LAY_NAMES[series]?.split(',') ?? [])], { marker: subjectFor(series) });
}

export const SUBJECT_WORDS = new Set([...ENTRIES.keys()].flatMap(toWords));
/** The words that name a subject by themselves. */
export const SUBJECT_NAMES = new Set([...ENTRIES.keys()].filter(name => !name.includes(' ')));
const LONGEST_NAME = 6;

/** Everyday uses of words that are also subjects. */
const OTHER_SENSES = phrases(
  `
  (wie|jahre|zu) alt|(next|what|which|first|practical|concrete|simple|nächsten?) steps?(?! (count|did|have|total|average))|steps? (to|i can|can i|should i|by step)(?! date)|(eat|eating|beef|chicken|calf|lamb|is) liver(?! (function|enzym*|ok|fine|health*|test*|damage))|leber essen
  heart(?= (\\w+ ){0,2}at rest) \\w+|chat ?gpt|(a|hot cross|burger) bun|(?<=a )(good|bad) one|vitamin a(?= (day|lot|good))|(thyroid|cholesterol|blood pressure|sleeping|sleep) (med*|pills?|tablets?|drugs?)|(schilddrüsen|blutdruck|schlaf) tablette*|sleep apno?ea
`,
  'g'
);

const SHORTEST_LAB_NAME = 6;

/** A name as laboratories print it, in any of their languages. Short ones and "protein" are also everyday words. */
function findLabName(word: string): Entry[] {
  const code = word.length >= SHORTEST_LAB_NAME && getLexicon().get(foldName(word));
  return isMarkerCode(code) && code !== 'PROTEIN_TOTAL' ? [{ marker: subjectFor(code) }] : [];
}

/** The markers and wearable measures that a normalised text names, in its order. */
export function findSubjects(text: string): Subjects {
  const words = toWords(
    text
      .replace(OTHER_SENSES, sense => sense.replaceAll(' ', '_'))
      .replace(
        /\b(good|bad) (and|vs|or|to) (good|bad) cholesterol/,
        '$1 cholesterol $2 $3 cholesterol'
      )
  );
  const found = new Set<Entry>();
  const rest: string[] = [];
  for (let at = 0; at < words.length;) {
    let length = Math.min(LONGEST_NAME, words.length - at);
    let entry: Entry | undefined;
    while (length && !(entry = ENTRIES.get(words.slice(at, at + length).join(' ')))) length -= 1;
    if (entry) found.add(entry);
    else rest.push(...(words[at]?.split('_') ?? []));
    at += length || 1;
  }
  const described = DESCRIPTIONS.flatMap(
    ([name, description]) => (description.test(text) && ENTRIES.get(name)) || []
  );
  const entries = found.size ? [...found] : [...described, ...rest.flatMap(findLabName)];
  return {
    markers: entries.flatMap(entry => ('marker' in entry ? entry.marker : [])),
    metrics: entries.flatMap(entry => ('metric' in entry ? entry.metric : [])),
    untracked: entries.flatMap(entry => ('untracked' in entry ? entry.untracked : [])),
    rest,
  };
}
