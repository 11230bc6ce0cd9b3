import { hasCue, readMarkerOperation, readMetricOperation, type Parsed } from './operation';
import { findSubjects, type Subjects } from '../language/lexicon';
import { toWords } from '../language/text';
import { findTopic } from '../search';
import type { Operation } from './types';
import { CUES, FILLERS } from '../vocabulary/cues';
import { MARKER_HINTS, OTHER_HINTS } from '../vocabulary/hints';
import { findSymptoms } from '../vocabulary/symptoms';

export function hasSubject({ markers, metrics, untracked }: Subjects): boolean {
  return markers.length + metrics.length + untracked.length > 0;
}

const EVERY_CUE = Object.entries(CUES)
  .filter(([name]) => !['offTopic', 'illness', 'workout', 'profile'].includes(name))
  .map(([, cue]) => new RegExp(cue.source, 'g'));

const EVERY_HINT = [...OTHER_HINTS, ...MARKER_HINTS].map(
  ([, hint]) => new RegExp(hint.source, 'g')
);

/** The words that are neither a subject, a cue nor a filler: a sign of some other subject. */
export function findStrangers({ rest, text }: Parsed): string[] {
  const cued = new Set(
    [...EVERY_CUE, ...EVERY_HINT].flatMap(cue => text.match(cue) ?? []).flatMap(toWords)
  );
  return rest.filter(word => !FILLERS.has(word) && !cued.has(word) && !/[\d/]/.test(word));
}

export function findNouns(parsed: Parsed): string[] {
  return findStrangers(parsed).filter(
    word =>
      /^\w+$/.test(word) &&
      new RegExp(`\\b(?:my|an?|the|mein\\w*|ein\\w*|de[nrm]|die) (?:\\w+ )?${word}\\b`).test(
        parsed.text
      )
  );
}

export function isAboutSomethingElse(parsed: Parsed, operation: Operation | null): boolean {
  const strangers = findStrangers(parsed).length;
  if (operation === 'advice' || operation === 'good') return strangers > 0;
  return strangers > 2 || (findNouns(parsed).length > 0 && !hasCue(parsed.text, 'everything'));
}

export function isSmallTalk(parsed: Parsed): boolean {
  const left = parsed.text.replace(
    new RegExp(`${CUES.thanks.source}|${CUES.greeting.source}`, 'g'),
    ''
  );
  return (
    left !== parsed.text &&
    !/\b(?:is|are|ist|what|how|why|when|which|was|wie|should|and|und|in)\b/.test(left) &&
    toWords(left).length <= 4
  );
}

const EVERYDAY_WORDS = [
  'iron',
  'liver',
  'kidney',
  'sodium',
  'calcium',
  'zinc',
  'magnesium',
  'potassium',
  'ALT',
  'AST',
  'glucose',
  'electrolytes',
];

/** "Sleep" and "iron" are also said of laptops and shirts. "Ferritin" and "my sleep" are not. */
function isAboutOwnBody({ text, markers }: Parsed): boolean {
  if (
    markers.some(({ label }) => !EVERYDAY_WORDS.includes(label)) &&
    !/\b(?:dog|cat|hund|katze|poem|gedicht|song|joke)/.test(text)
  )
    return true;
  const owned = [...text.matchAll(/\b(?:my|mein\w*|did i|have i|do i|am i) \w+(?: \w+)?/g)];
  return (
    owned.some(([words]) => hasSubject(findSubjects(words)) && !hasCue(words, 'offTopic')) &&
    !/\biron (?:a|an|the|my)\b/.test(text)
  );
}

export function readSubjectOperation(parsed: Parsed): Operation | null {
  const { text, markers, metrics } = parsed;
  const impersonal =
    !markers.length &&
    !hasCue(parsed.whole, 'own', 'pointer') &&
    /^(?:how many|how (?:long|much) do(?:es)?|whats the|what is the)\b/.test(text) &&
    findNouns(parsed).length > 0 &&
    !findTopic(findStrangers(parsed));
  if (impersonal || (hasCue(text, 'offTopic') && !isAboutOwnBody(parsed))) return 'offTopic';
  const operation = markers.length ? readMarkerOperation(parsed) : readMetricOperation(parsed);
  // "Does alcohol ruin sleep?" sets something else against the subject.
  const open = operation === null || operation === 'value';
  if (
    open &&
    /^(?:does|do|can|will|would|could) (?!i |you |we |my )/.test(text) &&
    findTopic(findStrangers(parsed))
  )
    return 'influence';
  const linked =
    operation === null ||
    ['cause', 'explain', 'influence', 'value', 'diagnosis'].includes(operation);
  if (linked && findSymptoms(text).length) return 'symptom';
  if (linked && markers.length && hasCue(text, 'illness') && hasCue(text, 'diagnosis'))
    return 'diagnosis';
  return markers.length && metrics.length && operation === 'average' ? 'value' : operation;
}
