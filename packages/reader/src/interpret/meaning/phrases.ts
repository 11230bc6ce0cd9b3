import { distance } from 'fastest-levenshtein';

import { foldWord, getLexicon, splitName, type Meaning } from '@vena/core/aliases';
import { isMarkerCode } from '@vena/core/markers';

import { remember } from '../remember';

export interface Phrase {
  /** Null for a word that we do not know. */
  meaning: Meaning | null;
  text: string;
  /** How many letters had to be changed to recognise it. */
  slips: number;
}

const ENDINGS = /^(?:e|a|o|i|s|n|es|en|as|os|er|ie|ia|ne|is|eos|emi[ae]?)$/;
/** What joins the parts of a German or Dutch compound. */
const LINKS = ['e', 'en', 's'];
const SHORTEST_STEM = 4;
const SHORTEST_MISSPELT = 7;
const LONGEST_PHRASE = 48;
const MAX_WORDS = 24;

let beginnings: Set<string> | undefined;

function beginsPhrase(text: string): boolean {
  beginnings ??= new Set(
    [...getLexicon().keys()].flatMap(key => [...key].map((_, index) => key.slice(0, index + 1)))
  );
  return beginnings.has(text);
}

/** The known phrase that a misspelt or cut-off word must be, if all near ones mean the same. */
const guessPhrase = remember((text: string): Phrase | null => {
  const lexicon = getLexicon();
  const lookalike = lexicon.get(text.replace(/rn/g, 'm'));
  if (lookalike) return { meaning: lookalike, text, slips: 1 };
  const allowed = text.length >= 11 ? 2 : text.length >= SHORTEST_MISSPELT - 1 ? 1 : 0;
  const stem = text.replace(/(?:e|a|o|es|en|os|s)$/, '');
  let nearest: Phrase[] = [];
  for (const [key, meaning] of lexicon) {
    if (Math.max(key.length, text.length) < SHORTEST_MISSPELT || key.length < SHORTEST_MISSPELT - 1)
      continue;
    const isCutOff =
      text.length >= (isMarkerCode(meaning) ? 5 : 4) &&
      key.length - text.length <= 6 &&
      key.startsWith(text);
    if (!isCutOff && (!allowed || Math.abs(key.length - text.length) > allowed + 2)) continue;
    // A first letter can be misread, but one more or less makes another word: ALKALINE, F. ALCALINA.
    if (key[0] !== text[0] && key[1] !== text[1]) continue;
    const slips = isCutOff ? 1 : Math.min(distance(key, text), distance(key, stem));
    if (!isCutOff && slips > allowed) continue;
    if (slips < (nearest[0]?.slips ?? Infinity)) nearest = [];
    if (slips <= (nearest[0]?.slips ?? Infinity)) nearest.push({ meaning, text, slips });
  }
  return nearest.every(({ meaning }) => meaning === nearest[0]?.meaning)
    ? (nearest[0] ?? null)
    : null;
});

interface Path {
  cost: number;
  phrases: Phrase[];
}

/**
 * Covers a name with as few known phrases as possible. Spaces do not count, so `H.D.L.`,
 * `Gesamtcholesterin` and words that OCR ran together need no entries of their own.
 */
function cover(words: string[], mayGuess: boolean): Path {
  const text = words.join('');
  const wordEnds: number[] = [];
  for (const word of words) wordEnds.push((wordEnds.at(-1) ?? 0) + word.length);
  const isEdge = (index: number): boolean => index === 0 || wordEnds.includes(index);
  const best: (Path | undefined)[] = [{ cost: 0, phrases: [] }];
  for (let start = 0; start < text.length; start++) {
    const path = best[start];
    if (!path) continue;
    const extend = (end: number, cost: number, phrase: Phrase): void => {
      if (path.cost + cost < (best[end]?.cost ?? Infinity))
        best[end] = { cost: path.cost + cost, phrases: [...path.phrases, phrase] };
    };
    for (let end = start + 1; end <= text.length && beginsPhrase(text.slice(start, end)); end++) {
      const key = text.slice(start, end);
      const meaning = getLexicon().get(key);
      if (!meaning) continue;
      const phrase = { meaning, text: key, slips: 0 };
      const isWhole = isEdge(start) && isEdge(end);
      if (isWhole || key.length >= (meaning === 'filler' ? SHORTEST_STEM : 3))
        extend(end, (isWhole ? 1 : 1.2) + (meaning === 'filler' ? 0.05 : 0), phrase);
      const wordEnd = wordEnds.find(edge => edge > end) ?? end;
      if (key.length < SHORTEST_STEM || isEdge(end)) continue;
      if (ENDINGS.test(text.slice(end, wordEnd)))
        extend(wordEnd, meaning === 'filler' ? 1.15 : 1.1, phrase);
      for (const link of LINKS)
        if (text.startsWith(link, end) && end + link.length < wordEnd)
          extend(end + link.length, 1.4, phrase);
    }
    if (!isEdge(start)) continue;
    wordEnds
      .filter(edge => edge > start)
      .slice(0, 3)
      .forEach((end, index) => {
        const run = text.slice(start, end);
        if (!index) extend(end, 10, { meaning: null, text: run, slips: 0 });
        const guess =
          mayGuess &&
          run.length <= LONGEST_PHRASE &&
          (!index || run.length >= 11) &&
          guessPhrase(run);
        if (guess) extend(end, 4 + guess.slips, guess);
      });
  }
  return best[text.length] ?? { cost: 0, phrases: [] };
}

function split(name: string, mayGuess: boolean): Phrase[] {
  const words = splitName(name).slice(0, MAX_WORDS).map(foldWord);
  const exact = cover(words, false).phrases;
  return mayGuess && exact.some(({ meaning }) => !meaning) ? cover(words, true).phrases : exact;
}

/** For headings and prose, where guessing would be slow and of no use. */
export const findExactPhrases = remember(name => split(name, false));

export const findPhrases = remember(name =>
  split(
    name.replace(/(?<=\p{L}{2})[01](?=\p{L}{2})|(?<=\p{L}{5})1\b/gu, digit =>
      digit === '0' ? 'o' : 'l'
    ),
    true
  )
);
