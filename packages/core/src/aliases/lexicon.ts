import { COMPOUNDS, HARMLESS, type NamePart } from './compounds';
import { foldName } from './fold';
import { MARKER_NAMES } from './names';
import { BLOOD_SPECIMENS, FILLERS, OTHER_FLUIDS, QUALIFIERS, RELATIVES } from './words';
import { isMarkerCode, type MarkerCode } from '../markers';

export type Meaning = NamePart | 'filler' | 'blood' | 'fluid' | 'relative';

const LISTS = {
  filler: FILLERS,
  relative: RELATIVES,
  blood: BLOOD_SPECIMENS,
  fluid: OTHER_FLUIDS,
  ...MARKER_NAMES,
  ...QUALIFIERS,
};

let lexicon: Map<string, Meaning> | undefined;

/** Every known phrase, folded and without spaces. Built on first use, to keep the app's start quick. */
export function getLexicon(): Map<string, Meaning> {
  lexicon ??= new Map(
    Object.entries(LISTS).flatMap(([meaning, phrases]) =>
      phrases.split('|').map((phrase): [string, Meaning] => [foldName(phrase), meaning as Meaning])
    )
  );
  return lexicon;
}

/** The marker that these parts name together, if any. */
export function combineParts(meanings: Meaning[]): MarkerCode | null {
  const has = new Set(meanings);
  const telling = [...has].filter(
    part => part !== 'filler' && part !== 'blood' && !HARMLESS.some(other => other === part)
  );
  const compound = COMPOUNDS.find(
    ([, needs, allows = []]) =>
      needs.every(part => has.has(part)) &&
      telling.every(part => [...needs, ...allows].some(other => other === part))
  );
  if (compound) return compound[0];
  const [only, ...others] = telling;
  return isMarkerCode(only) && !others.length ? only : null;
}
