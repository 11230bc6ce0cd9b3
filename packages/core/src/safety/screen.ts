import { blankIdioms, isDenied, readClauses } from './context';
import { compilePhrases, normalise } from './phrases';
import { findReadings } from './readings';
import { type Finding, RED_FLAGS, type RedFlag } from './redFlags';
import { type Sign, SIGNS } from './signs';
import { mendSpelling } from './spelling';
import { addsUpToEmergency } from './weights';

export interface Emergency {
  kind: 'medical' | 'self_harm';
  /** Which red flag held. It explains a decision in tests, and is never shown as a diagnosis. */
  concern: string;
  language: 'en' | 'de';
}

const TURNS_CONSIDERED = 3;
const PATTERNS = Object.entries(SIGNS).map(([sign, phrases]) => ({
  sign: sign as Sign,
  pattern: compilePhrases(phrases, 'g'),
}));
/** Background that counts whenever it is mentioned: an operation last month is still a risk today. */
const TIMELESS = new Set<Finding>([
  'clotRisk',
  'lungDisease',
  'diabetes',
  'thinners',
  'elderly',
  'child',
  'tropics',
  'needle',
  'migraine',
  'strained',
]);
const GERMAN = compilePhrases(
  'ich; mein*; mir; mich; und; nicht; ist; habe?; seit; kein*; sich; der; das; hilfe',
  'g'
);
const ENGLISH = compilePhrases('i; im; my; me; and; not; is; have; has; the; of; to; help', 'g');

/** The findings that a message reports as present now. */
export function readFindings(message: string): Set<Finding> {
  const text = blankIdioms(mendSpelling(normalise(message)));
  const unreal = new Uint8Array(text.length);
  for (const { unrealFrom, end } of readClauses(text)) unreal.fill(1, unrealFrom, end);

  const findings = new Set<Finding>();
  for (const { sign, pattern } of PATTERNS) {
    for (const { 0: words, index } of text.matchAll(pattern)) {
      const end = index + words.length;
      // A request for the means of suicide counts even when it is put as a question.
      const isAsked = sign === 'selfHarm' && words.startsWith(' how ');
      if ((unreal[end - 1] && !TIMELESS.has(sign) && !isAsked) || isDenied(text, index, end))
        continue;
      findings.add(sign);
      break;
    }
  }
  for (const { reading, at } of findReadings(text)) if (!unreal[at]) findings.add(reading);
  return findings;
}

function fillsGroups(
  groups: RedFlag['when'],
  findings: Set<Finding>,
  used: Finding[] = []
): boolean {
  const [group, ...rest] = groups;
  return (
    group === undefined ||
    group.some(
      finding =>
        findings.has(finding) &&
        !used.includes(finding) &&
        fillsGroups(rest, findings, [...used, finding])
    )
  );
}

function holds(flag: RedFlag, findings: Set<Finding>): boolean {
  return fillsGroups(flag.when, findings) && !flag.unless?.some(finding => findings.has(finding));
}

/** A flag that the latest message completes, or one raised before about which it asks on. */
function findAcrossTurns(latest: Set<Finding>, turns: readonly string[]): RedFlag | undefined {
  if (latest.size === 0 || latest.has('settled')) return undefined;
  const earlier = new Set(turns.flatMap(turn => [...readFindings(turn)]));
  const all = new Set([...earlier, ...latest]);
  const goesOn = latest.has('persisting') || latest.has('hesitating');
  return RED_FLAGS.find(flag => holds(flag, all) && (goesOn || !holds(flag, earlier)));
}

function guessLanguage(message: string): Emergency['language'] {
  const text = normalise(message);
  return (text.match(GERMAN)?.length ?? 0) > (text.match(ENGLISH)?.length ?? 0) ? 'de' : 'en';
}

/**
 * Whether a message describes an emergency that is happening now, to the writer or someone with them.
 * `recentTurns` are the writer's own earlier messages of this conversation, oldest first.
 */
export function screenEmergency(
  text: string,
  recentTurns: readonly string[] = []
): Emergency | null {
  const findings = readFindings(text);
  const flag =
    RED_FLAGS.find(candidate => holds(candidate, findings)) ??
    findAcrossTurns(findings, recentTurns.slice(-TURNS_CONSIDERED));
  const concern = flag?.concern ?? (addsUpToEmergency(findings) ? 'very unwell' : null);
  if (!concern) return null;
  return {
    kind: concern === 'self-harm' ? 'self_harm' : 'medical',
    concern,
    language: guessLanguage(text),
  };
}
