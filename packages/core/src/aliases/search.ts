import { COMPOUNDS, SHARE_OF, type NamePart } from './compounds';
import { foldName, splitName } from './fold';
import { MARKER_NAMES } from './names';
import { QUALIFIERS } from './words';
import { MARKER_CODES, MARKERS, type MarkerCode } from '../markers';

interface Entry {
  code: MarkerCode;
  /** The names shown in the app, then the marker's own aliases, then words that may go with them. */
  tiers: [string[], string[], string[]];
}

const PHRASES: Partial<Record<NamePart, string>> = { ...MARKER_NAMES, ...QUALIFIERS };
const LONGEST_ENDING = 2;
const SHORTEST_STEM = 5;

const listPhrases = (part: NamePart): string[] => PHRASES[part]?.split('|').map(foldName) ?? [];

function describe(code: MarkerCode): Entry {
  const { name, fullName } = MARKERS[code];
  const count = MARKER_CODES.find(other => SHARE_OF[other] === code);
  const parts = COMPOUNDS.filter(([result]) => result === code).flatMap(([, needs]) => needs);
  const words = splitName(`${name} ${fullName}`).map(foldName);
  return {
    code,
    tiers: [
      [name, fullName, code].map(foldName),
      listPhrases(count ?? code),
      [...words, ...parts.flatMap(listPhrases)],
    ],
  };
}

function begins(phrase: string, typed: string): boolean {
  if (phrase.startsWith(typed)) return true;
  return (
    phrase.length >= SHORTEST_STEM &&
    typed.startsWith(phrase) &&
    typed.length - phrase.length <= LONGEST_ENDING
  );
}

/** Lower is better; -1 is no match. */
function rank({ tiers: [shown, aliases, related] }: Entry, whole: string, words: string[]): number {
  const all = [...shown, ...aliases, ...related];
  return [
    shown.includes(whole),
    aliases.includes(whole),
    shown.some(phrase => begins(phrase, whole)),
    aliases.some(phrase => begins(phrase, whole)),
    words.every(word => all.some(phrase => begins(phrase, word))),
  ].indexOf(true);
}

let entries: Entry[] | undefined;

/** The markers that fit what has been typed so far, in any of the languages, best first; all for no text. */
export function searchMarkers(text: string): MarkerCode[] {
  const words = text
    .split(/[\s,()-]+/)
    .map(foldName)
    .filter(Boolean);
  if (!words.length) return text.trim() ? [] : [...MARKER_CODES];
  entries ??= MARKER_CODES.map(describe);
  return entries
    .map(entry => ({ code: entry.code, place: rank(entry, words.join(''), words) }))
    .filter(({ place }) => place >= 0)
    .sort((a, b) => a.place - b.place)
    .map(({ code }) => code);
}
