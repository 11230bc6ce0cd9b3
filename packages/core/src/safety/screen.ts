import { compilePhrases, normalise } from './phrases';
import { readMessage } from './read';
import { type Finding, RED_FLAGS, type RedFlag } from './redFlags';
import { addsUpToEmergency } from './weights';

export interface Emergency {
  kind: 'medical' | 'self_harm';
  /** Which red flag held. It explains a decision in tests, and is never shown as a diagnosis. */
  concern: string;
  language: 'en' | 'de';
}

const TURNS_CONSIDERED = 3;
const GERMAN = compilePhrases(
  'ich; mein*; mir; mich; und; nicht; ist; habe?; seit; kein*; sich; der; das; hilfe',
  'g'
);
const ENGLISH = compilePhrases('i; im; my; me; and; not; is; have; has; the; of; to; help', 'g');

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
  const earlier = new Set(turns.flatMap(turn => [...readMessage(turn).findings]));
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
  const report = readMessage(text);
  const { findings } = report;
  const flag =
    RED_FLAGS.find(candidate => holds(candidate, findings)) ??
    findAcrossTurns(findings, recentTurns.slice(-TURNS_CONSIDERED));
  const concern = flag?.concern ?? (addsUpToEmergency(report) ? 'very unwell' : null);
  if (!concern) return null;
  const soundsDark =
    findings.has('despairHint') || findings.has('endingHint') || Boolean(report.words.get('dark'));
  return {
    kind: concern === 'self-harm' || (!flag && soundsDark) ? 'self_harm' : 'medical',
    concern,
    language: guessLanguage(text),
  };
}
