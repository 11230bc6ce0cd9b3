import { distance } from 'fastest-levenshtein';

import { MARKER_TEXTS, TOPICS } from '@vena/core/content';

import { SUBJECT_NAMES, SUBJECT_WORDS } from './lexicon';
import { normalise, toWords } from './text';
import { CUES, FILLERS } from '../vocabulary/cues';
import { SYMPTOMS } from '../vocabulary/symptoms';

/** Beside the subjects, the words whose misspelling would change the question. */
const KEY_WORDS = toWords(`
  average highest lowest longest shortest total trend changed change improve improved improving compare compared better worse lower raise reduce increase
  results range normal abnormal flagged worried worry anything supplement supplements retest yesterday night nights week weeks month months first previous last latest
  should important matter explain remember tired exhausted exercise workout workouts deficient percent doctor medication statin allergic allergy pregnant vegan vegetarian
  caffeine coffee alcohol protein fasting summary summarise ratio foods energy between
  vitamin blood sugar white heart resting variability sunshine schlechtes blutkoerperchen
  durchschnitt entwickelt veraendert verbessern auffaellig gestern woche letzten wichtig schwanger allergisch
`);

/** Real words that sit one slip away from a word of ours. */
const LOOK_ALIKES = `
  actively biologically bloodshot sedate thicker ticked tinker sogar teste reise bloed wache chlorine chopper cooper copier create electrodes electrolysis float heartbreak hearty inflated inflation magnetism mediation mouths precious renting seen seep sweeps tied tire transferred transferring walled wore
  allergie bester cortison frist mutter salats schaf schafe schatten schlitten schlaefe schwager sept thrombose folgte gefangen gelangen kreativen letztem letztes loest niesen proaktiv schief schlagen schlau schrieben schwitzen selben selten
  stain stains tried tires tiered lived lives livery sliver stops steeps steep slept sleet asleep purse plus pules waked walker talked trending tend rang ranger orange rage ranged
  angel chance charge changes charged batter bitter butter letter worst words horse lover lowers lowered raised rise praise fist firs fits lats least lash eight knight nigh mouth moth weak
  shoulder mater master matte station satin stating static starting resent retreat rest resets resting latent fating feasting lasting casting floods fools goods vega vegas coffees
  creating creative creatine kreatin creation insult insulting irony irons ion icon counter country court stored stories storage store sugary serious series rental plates planet
  platelets sodas radio ration ratios pulses potatoes salts hearth heard hears heat hart while write whiter wine read reed cells calls sells blond flood bloom broody protect
  lieber leben lebe leer eigen essen reisen eins einen niete schlaff schlag schlage schritt wochen weiter weise roten guten gestehen gelaufen kaufen geschaffen sonne
  pregnancy compete compose expect exercises longer summery summer present parent recovery recover discovered walking sweeping seeping slipping stepping stress strep goat grout totally
`;

const KNOWN = new Set([
  ...SUBJECT_WORDS,
  ...KEY_WORDS,
  ...FILLERS,
  ...`${JSON.stringify([MARKER_TEXTS, TOPICS]).toLowerCase()} ${LOOK_ALIKES}`.split(/[^a-z]+/),
  ...TOPICS.flatMap(({ keywords }) => toWords(normalise(keywords))),
  ...[...Object.values(CUES), ...SYMPTOMS.map(({ cue }) => cue)].flatMap(({ source }) =>
    source.replace(/([aou]e)\?/g, '$1').split(/[^a-z]+/)
  ),
]);

function initialOf(word: string): string {
  return word.charAt(0).replace('k', 'c');
}

const TARGETS = new Map<string, string[]>();
for (const word of new Set([...SUBJECT_NAMES, ...KEY_WORDS])) {
  if (/^[a-z]{4,}$/.test(word))
    TARGETS.set(initialOf(word), [...(TARGETS.get(initialOf(word)) ?? []), word]);
}

function isSwap(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return (
    typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === word
  );
}

function blurVowels(word: string): string {
  return word.replace(/[aeiou]/g, 'a');
}

/** How many slips make `word` into `typed`; infinite where that many could as well be another word. */
function countSlips(typed: string, word: string): number {
  if (Math.abs(typed.length - word.length) > 3) return Infinity;
  if (isSwap(typed, word)) return 1;
  const slips = distance(typed, word);
  if (slips === 1 && word.length === 5 && blurVowels(typed) === blurVowels(word)) return 1;
  if (word.length <= 5)
    return slips === 1 && word.length === 5 && typed.length !== 5 ? 1 : Infinity;
  const allowed =
    word.length >= 12 ? 3 : word.length >= 9 || word === 'ferritin' || word === 'platelet' ? 2 : 1;
  return slips <= (SUBJECT_NAMES.has(word) ? allowed : Math.min(allowed, word.length >= 11 ? 2 : 1))
    ? slips
    : Infinity;
}

/** German runs a subject into the next word. The exceptions are railways, bedrooms and sausages. */
const COMPOUND =
  /^(durchschnitt|schlaf|eisen|ferritin|cholesterin|leber|nieren|schilddrue?sen|blutzucker|puls|schritte?|hrv|ldl|hdl)(?!at|ier|bahn|zimmer|sack|anzug|wurst|kae?se|weise|stoerung|reich)(?:(?<=schnitt)s)?([a-z]{4,})$/;

function correctWord(typed: string): string {
  if (typed.length < 4 || KNOWN.has(typed) || /[^a-z]/.test(typed)) return typed;
  const [, head, tail] = COMPOUND.exec(typed) ?? [];
  if (head && tail) return `${head} ${tail}`;
  let best = { word: typed, slips: Infinity };
  for (const word of TARGETS.get(initialOf(typed)) ?? []) {
    const slips = countSlips(typed, word);
    if (slips < best.slips) best = { word, slips };
  }
  return best.word;
}

/** Normalises a text and mends slips in the words that matter. The first letter is trusted. */
export function readWords(text: string): string {
  return toWords(normalise(text)).map(correctWord).join(' ');
}
