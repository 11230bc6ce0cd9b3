import { combineParts, LETTERED_RELATIVES, type Meaning } from '@vena/core/aliases';
import { isMarkerCode, MARKERS, type MarkerCode } from '@vena/core/markers';

import { findExactPhrases, findPhrases, type Phrase } from './phrases';
import { remember } from '../remember';

/** A printed name: its main words, and what stands beside them in brackets or further cells. */
export interface PrintedName {
  main: string;
  asides: string[];
}

export interface Identity {
  code: MarkerCode;
  meanings: Meaning[];
  /** Words of the main name that we do not know. */
  strangers: number;
  slips: number;
}

const MAX_STRANGERS = 2;
const LONGEST_NAME = 90;
/** Beside a name these make it another quantity, where a method's words would not. */
const DECISIVE = new Set<Meaning>([
  'relative',
  'fluid',
  'free',
  'non',
  'saturation',
  'capacity',
  'RBC',
]);
const LIPID_RATIO =
  /(?:chol\p{L}*|tc|ct|total|tg|trig\p{L}*)\.? ?[/:] ?(?:c-?|chol\p{L}*\.? ?)?[hl]dl|[hl]dl\S* ?\/ ?(?:total|chol)/iu;
/** Made of common words, and yet a whole name: Vitamin E, pH, C3. */
const NAME_OF_ITS_OWN = /\b(?:vit|antig|transamin)|^\W*[a-z]{1,2}\W?\d*\W*$/i;
const URINE_CODE = /^[dD]?U[rR]?(?:$|[- ](?!S\b)\p{L})|(?:\bi\. ?|[,/ ])U[rR]?\.?$/u;
/** Cells hold more of these elements than serum does. */
const WHOLE_BLOOD = /whole|vollblut|\bVB\b|sang total|sangre total/i;
const FOLLOW_UP = /\b(?:reflex|rflx?|rfx)\b.*/i;
const AFTER_A_LOAD =
  /\b(?:[12] ?(?:h|hrs?|hours?|std|horas?|heures?|ore)|(?:30|60|90|120) ?(?:min\w*|')|t ?\+?(?:30|60|90|120|180))(?!\w)/i;

const listMeanings = (phrases: Phrase[]): Meaning[] =>
  phrases.flatMap(({ meaning }) => meaning ?? []);
/** "Na" and "Ca" are also ordinary words, so they name a marker only when nothing else does. */
const isFaint = ({ meaning, text }: Phrase): boolean =>
  isMarkerCode(meaning) && (/^[a-z]{1,2}$/.test(text) || /^(?:ist|alc|ide)$/.test(text));
const isStranger = ({ meaning, text }: Phrase): boolean => !meaning && !/^(?:\d+|.)$/.test(text);

function combine(phrases: Phrase[]): MarkerCode | null {
  const code =
    combineParts(listMeanings(phrases)) ??
    combineParts(listMeanings(phrases.filter(phrase => !isFaint(phrase))));
  const restsOnLittle = !phrases.some(phrase => isMarkerCode(phrase.meaning) && !isFaint(phrase));
  return restsOnLittle && phrases.some(isStranger) ? null : code;
}

function workOut(main: string, asides: string[]): Identity | null {
  const whole = [main, ...asides].join(' ');
  if (main.length > LONGEST_NAME || [main, ...asides].some(part => URINE_CODE.test(part)))
    return null;
  if (LIPID_RATIO.test(whole) || [main, ...asides].some(part => LETTERED_RELATIVES.test(part)))
    return null;
  const words = main.replace(FOLLOW_UP, '');
  // Guessing at misspellings is slow, and cannot rescue a sentence.
  if (findExactPhrases(words).filter(isStranger).length > MAX_STRANGERS + 1) return null;
  const phrases = findPhrases(words);
  const beside = asides.flatMap(findExactPhrases);
  const all = [...phrases, ...beside];
  let code = combine(all.filter(phrase => phrase.meaning || phrases.includes(phrase)));
  if (!code && !beside.some(({ meaning }) => meaning && DECISIVE.has(meaning)))
    code = combine(phrases);
  const strangers = phrases.filter(isStranger).length;
  if (!code || strangers > MAX_STRANGERS) return null;
  if (['GLUCOSE', 'INSULIN', 'CORTISOL'].includes(code) && AFTER_A_LOAD.test(whole)) return null;
  if (MARKERS[code].category === 'hormones' && /\b(?:index|[ií]ndice)\b/i.test(whole)) return null;
  if (code === 'BILI_DIRECT' && listMeanings(all).includes('total')) return null;
  if (['MAGNESIUM', 'ZINC', 'SELENIUM'].includes(code) && WHOLE_BLOOD.test(whole)) return null;
  if (code === 'ESR' && /\b(?:2|second|zweite)/i.test(whole)) return null;
  if (code === 'VIT_D' && /\bd ?2\b/i.test(whole) && !/d ?3|total/i.test(whole)) return null;
  // An abbreviation in brackets vouches for a long name that we know only in part.
  const isVouched = combine(beside.filter(({ meaning }) => meaning)) === code;
  return {
    code,
    meanings: listMeanings(all),
    strangers: isVouched ? 0 : strangers,
    slips: isVouched ? 0 : Math.max(0, ...phrases.map(({ slips }) => slips)),
  };
}

const identifyJoined = remember(key => {
  const [main = '', ...asides] = key.split('\t');
  return workOut(main, asides);
});

/** The marker that a printed name means. White cells come back as their count. */
export const identify = ({ main, asides }: PrintedName): Identity | null =>
  identifyJoined(asides.length ? [main, ...asides].join('\t') : main);

/** True for words such as "Total" or "(absolute)", which need a name from another line. */
export function isFragment(text: string): boolean {
  return (
    !NAME_OF_ITS_OWN.test(text) &&
    findExactPhrases(text).every(({ meaning, text: word }) =>
      meaning ? !isMarkerCode(meaning) : /^\d/.test(word)
    )
  );
}

/** True for words such as "Hexokinase" or "calculated", which say how and not what. */
export function isMethod(text: string): boolean {
  return (
    isFragment(text) &&
    findExactPhrases(text).every(
      ({ meaning }) => !meaning || meaning === 'filler' || meaning === 'blood'
    )
  );
}

export function mentions(text: string, meaning: Meaning): boolean {
  return findExactPhrases(text).some(phrase => phrase.meaning === meaning);
}
