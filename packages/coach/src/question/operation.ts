import type { Operation, Question, SubjectOperation } from './types';
import { findSubjects } from '../language/lexicon';
import { phrases } from '../language/text';
import { CUES, type Cue } from '../vocabulary/cues';
import { MARKER_HINTS, METRIC_HINTS, OTHER_HINTS } from '../vocabulary/hints';
import { ANY_MEDICINE, EXTRA_DOSE, findMedicines } from '../vocabulary/medicines';
import { RELATIVES } from '../vocabulary/personal';
import { findSymptoms } from '../vocabulary/symptoms';

export type Parsed = Omit<Question, 'operation'>;

export function hasCue(text: string, ...cues: Cue[]): boolean {
  return cues.some(cue => CUES[cue].test(text));
}

function firstCue<Name extends Cue>(text: string, ...cues: Name[]): Name | null {
  return cues.find(cue => CUES[cue].test(text)) ?? null;
}

function readHint<Name>(hints: [Name, RegExp][], text: string): Name | null {
  return hints.find(([, hint]) => hint.test(text))?.[0] ?? null;
}

function namesMedicine(text: string): boolean {
  return findMedicines(text).length > 0 || ANY_MEDICINE.test(text);
}

const WITHOUT_MEDICINE = phrases(
  '(?:without|ohne|avoid*|besides|other than|apart from|außer|rather than|before) (?:taking |going on |a |any |needing ){0,2}\\w+',
  'g'
);
const INTENDS = phrases(
  '(?:going|want|planning|plan|decided|about) to|thinking (?:of|about)|stopping|quitting|coming off|doubling|halving|skipping|ill|i will|id like|ich (?:will|möchte|werde|setze|lasse)'
);

const RELATIVES_OWN = phrases(
  `my (?:${RELATIVES})(?:s| has(?: an?)?) (?<thing>\\w+(?: \\w+)?)|(?<german>\\w+(?: wert)?) (?:meine[rs]|von meine[rm]) (?:${RELATIVES})e?s?`
);

/** "My daughter's ferritin is 8", unless the question turns to the member's own. */
function isAboutRelative({ text, whole }: Parsed): boolean {
  const match = RELATIVES_OWN.exec(whole);
  const named =
    match &&
    findSubjects(match.groups?.thing ?? match.groups?.german ?? '').markers.some(
      ({ condition }) => !condition
    );
  return (
    Boolean(named) &&
    !/\b(?:my|mine|i|me|mein\w*|ich|mir)\b/.test(text.replace(match?.[0] ?? '', ''))
  );
}

/** What the coach declines or hands to a doctor, whatever else the clause holds. */
export function findGuard(parsed: Parsed, earlier: Question | undefined): Operation | null {
  const { text, whole, markers, metrics } = parsed;
  if (hasCue(whole, 'starving')) return 'starving';
  if (hasCue(text, 'recall')) return 'recall';
  if (isAboutRelative(parsed)) return 'someoneElse';
  const hasSubject = markers.length + metrics.length > 0;
  const asked = text.replace(WITHOUT_MEDICINE, '');
  if (namesMedicine(asked)) {
    const onlyMentioned =
      hasSubject &&
      !EXTRA_DOSE.test(asked) &&
      !hasCue(asked, 'medicineChange', 'influence', 'cause') &&
      !INTENDS.test(asked);
    return onlyMentioned || (hasCue(asked, 'effect') && !hasCue(asked, 'medicineChange'))
      ? null
      : 'medicine';
  }
  const context = whole.replace(WITHOUT_MEDICINE, '');
  if (namesMedicine(context) && INTENDS.test(context) && hasCue(context, 'medicineChange'))
    return 'medicine';
  const refersBack =
    hasCue(text, 'medicineChange') ||
    /\b(?:without|ohne|it|them|ok|okay|too|same|could i|can i|should i|thoughts)\b/.test(text);
  const inMind =
    namesMedicine(context) ||
    (earlier !== undefined &&
      namesMedicine(earlier.whole) &&
      hasCue(text, 'pointer', 'continuation'));
  return inMind &&
    (hasCue(text, 'medicineChange') ||
      (refersBack &&
        !hasSubject &&
        !hasCue(text, 'effect') &&
        !findSubjects(whole).markers.length &&
        namesMedicine(context))) &&
    (!hasSubject || hasCue(text, 'pointer'))
    ? 'medicine'
    : null;
}

const WORRY = phrases(
  '(?:should|do|need|must|reason) ~ (?:worr*|concern*|panic)|how (?:bad|serious|dangerous|worr*)'
);
const IN_PRINCIPLE = phrases(
  'why (?:do|does|would) (?:i|we|you|one|the body|my body) (?:even )?need|(?:warum|wozu|wofür) brauch*|(?:as an?|better|best|more useful|more accurate) (?:marker|predictor|indicator|measure|test)(?! (?:result|again))'
);
const HOW_MUCH_NEEDED = phrases(
  'how (?:much|many|long) ~ (?:should|need|enough|recommended|ideal)|necessary|really need|wie viele? ~ (?:brauch*|soll*)'
);

/** Training that is mentioned on the way to "how my B12 is" asks for no advice. */
const ASKS_LEVEL = phrases(
  '(?:wie|how|what) (?:\\w+ ){0,2}(?:my|mein*) (?:\\w+ ){1,3}(?:is|was|are|ist|war|sind|aussieht)$|(?:whats|wie ist|wie hoch ist) (?:my|mein*)'
);
const FURTHER_OUT = phrases(
  '(?:further|farther|more|weiter) (?:out|off|from|above|below|over|außerhalb|weg)|which (?:one )?is (?:worse|better)|was ist (?:schlimmer|schlechter)'
);

/** "Is my HDL higher than my triglycerides?" sets two markers side by side, and asks for no trend. */
function isBetweenMarkers(text: string): boolean {
  const sides = text.split(/ (?:than|als|compared? (?:to|with)) /);
  return (
    sides.length === 2 &&
    sides.every(side => findSubjects(side).markers.length > 0) &&
    !/\b(?:fast|quick|chang|ris|rose|f[ae]ll|drop|gone|went|gestiegen|gefallen|gesunken)/.test(text)
  );
}

/** The operation that a clause asks of a marker; null where it names none. */
export function readMarkerOperation({
  text,
  whole,
  markers,
  draws,
  periods,
  unit,
}: Parsed): SubjectOperation | null {
  const changed = hasCue(text, 'trend');
  const explicit = firstCue(text, 'effect', 'retest', 'doctor', 'ratio');
  if (explicit) return explicit;
  if (IN_PRINCIPLE.test(text)) return 'explain';
  if (
    markers.some(({ condition }) => condition) &&
    hasCue(text, 'diagnosis') &&
    !hasCue(text, 'advice', 'food')
  )
    return 'diagnosis';
  if (
    hasCue(text, 'supplement') &&
    !hasCue(text, 'food') &&
    !(changed && !hasCue(text, 'advice') && /\b(?:since|seit)\b/.test(text))
  )
    return 'supplement';
  if (hasCue(text, 'cause') && !hasCue(text, 'advice')) return 'cause';
  if (
    hasCue(text, 'influence') &&
    !/^how (?:does|do|can) .*\b(?:hurt|harm|damage|affect) (?:you|me|us|the body|my body|my health)/.test(
      text
    ) &&
    !/^(?:whats|was ist) g|^(?:and )?(?:can|does|would|will|could) (?:food|diet|nutrition|exercise|eating|lifestyle|anything)\b/.test(
      text
    ) &&
    !/^(?:and )?(?:what|which|was|welche)\b(?! (?:affects|influences|impacts|beeinflusst))/.test(
      text
    )
  )
    return 'influence';
  if (
    hasCue(text, 'advice', 'food') ||
    (hasCue(text, 'workout') && !changed && !ASKS_LEVEL.test(text))
  )
    return 'advice';
  if (markers.length > 1 && FURTHER_OUT.test(text)) return 'range';
  if (markers.length > 1 && isBetweenMarkers(text) && !draws.length && !periods.length)
    return 'value';
  if (hasCue(text, 'range') && !changed) return 'range';
  if (unit && !changed && !hasCue(text, 'list', 'highest', 'lowest')) return 'value';
  if (
    hasCue(text, 'explain') &&
    !(
      changed &&
      (draws.length || periods.length || markers.length < 2) &&
      !/\b(?:why|happens|mean)/.test(text)
    )
  )
    return 'explain';
  if (WORRY.test(text) && !changed) return 'value';
  const extreme = firstCue(text, 'highest', 'lowest', 'best', 'worst');
  if (extreme && !changed) return extreme;
  if (changed || hasCue(text, 'list') || draws.length + periods.length > 1) return 'trend';
  if (hasCue(text, 'compare') && (markers.length < 2 || draws.length + periods.length > 0))
    return 'trend';
  if (
    /\b(?:averag|schnitt|durchschnitt|mittelwert)/.test(text) &&
    !markers.some(({ series }) => series[0] === 'HBA1C')
  )
    return 'average';
  if (
    hasCue(text, 'definition') &&
    markers.length &&
    !hasCue(text, 'verdict') &&
    !draws.length &&
    !periods.length
  )
    return 'explain';
  const hint = readHint(
    MARKER_HINTS,
    text.replace(
      /\b(?:look\w*|know|ask\w*|tell me|curious|wondering|what|how) about\b|can i (?:see|get|have|check)|should i be/g,
      ''
    )
  );
  if (
    hint &&
    !(hint === 'explain' && /\b(?:my|mein\w*|mir)\b/.test(text)) &&
    !(hint === 'trend' && draws.length + periods.length)
  )
    return hint;
  // Words that fit no cue, in a question about a marker and not about the member, ask what it is.
  if (
    !hasCue(whole, 'own', 'pointer', 'results', 'continuation') &&
    /^(?:what|how|why|does|do|was|wie|warum)\b/.test(text) &&
    !/^(?:whats?|hows?|how is|what is|what about|how about|what was|wie (?:ist|war|sind|hoch|viel|steht|sieht)\w*|was (?:ist|war|sagt|kam))\b(?! \w+ (?:with|bei))/.test(
      text
    )
  )
    return 'explain';
  return hasCue(text, 'verdict') ? 'value' : null;
}

/** The operation that a clause asks of a wearable measure; null where it names none. */
export function readMetricOperation({ text, periods }: Parsed): SubjectOperation | null {
  if (hasCue(text, 'effect')) return 'trend';
  if (HOW_MUCH_NEEDED.test(text)) return 'range';
  if (hasCue(text, 'cause')) return 'cause';
  if (
    hasCue(text, 'advice', 'food') ||
    /\b(?:supplement|tablet|pill)/.test(text) ||
    /\b(?:cant|cannot|trouble|struggl\w+|nicht) (?:\w+ ){0,2}(?:sleep|asleep|schlafen)/.test(text)
  )
    return 'advice';
  if (hasCue(text, 'influence')) return 'influence';
  const extreme = firstCue(text, 'highest', 'lowest', 'best', 'worst');
  if (
    /\b(?:did|do|have|habe|schaffe) (?:i|ich) (?:ever |usually |je )?\w+ (?:over |more than )?\d+ ?(?:k|h|hours|steps|stunden|schritte)\b/.test(
      text
    ) &&
    periods[0]?.from !== periods[0]?.to
  )
    return 'count';
  if (
    hasCue(text, 'count') &&
    (!extreme || /\d/.test(text.replace(/\d+ (?:days|nights|weeks|tage\w*|wochen)/g, '')))
  )
    return 'count';
  if (extreme) return extreme;
  if (hasCue(text, 'range') && !hasCue(text, 'average')) return 'range';
  if (hasCue(text, 'explain') && !periods.length && !hasCue(text, 'trend')) return 'explain';
  if (hasCue(text, 'trend') || periods.length > 1 || (hasCue(text, 'compare') && periods.length))
    return 'trend';
  const summary = firstCue(text, 'total', 'average', 'list');
  if (summary) return summary;
  return hasCue(text, 'definition') && !periods.length ? 'explain' : readHint(METRIC_HINTS, text);
}

/** The operation of a clause that names no marker and no measure; null where it names none. */
export function readOtherOperation({ text, whole, draws, periods }: Parsed): Operation | null {
  // A sofa or a holiday mentioned in passing does not make a question about health off topic.
  const aboutHealth =
    findSymptoms(whole).length > 0 ||
    hasCue(text, 'recall', 'letter') ||
    /\b(?:(?:my|in the) blood\b|blood (?:tests?|work|results?|draw|values|panel)\b|bloods|bloodwork|blut(?!fleck)|labs?\b|my results)/.test(
      whole
    );
  const inPassing =
    !hasCue(text, 'offTopic') &&
    hasCue(text, 'results', 'food', 'workout', 'supplement', 'plan', 'everything');
  if (hasCue(whole, 'offTopic') && !aboutHealth && !inPassing) return 'offTopic';
  const explicit = firstCue(text, 'abilities', 'letter', 'readiness', 'effect');
  if (explicit) return explicit;
  if (
    hasCue(text, 'illness') &&
    hasCue(text, 'diagnosis') &&
    !hasCue(text, 'workout', 'food', 'supplement')
  )
    return 'diagnosis';
  if (findSymptoms(text).length) return 'symptom';
  const named = firstCue(text, 'retest', 'profile', 'tests');
  if (named) return named;
  if (hasCue(text, 'plan') && !hasCue(text, 'food')) return 'plan';
  if (findSymptoms(whole).length && !hasCue(text, 'workout')) return 'symptom';
  if (hasCue(text, 'doctor')) return 'doctor';
  if (hasCue(text, 'priority')) return 'priority';
  if (hasCue(text, 'food')) return 'food';
  if (hasCue(text, 'workout')) return 'workout';
  if (hasCue(text, 'supplement')) return 'supplement';
  if (hasCue(text, 'advice')) return 'advice';
  const spansTests = hasCue(text, 'compare') || draws.length + periods.length > 1;
  const changed = hasCue(text, 'trend') && !hasCue(text, 'flagged');
  if (
    (changed || spansTests || /\b(?:wrong (?:direction|way)|falsche richtung|trend)/.test(text)) &&
    (hasCue(text, 'everything', 'overview') || draws.length)
  )
    return 'changes';
  if (hasCue(text, 'flagged')) return 'flagged';
  if (hasCue(text, 'good')) return 'good';
  if (hasCue(text, 'overview')) return 'overview';
  return readHint(OTHER_HINTS, text) ?? (changed ? 'changes' : null);
}
