import { blankIdioms, isDenied, readClauses } from './context';
import { compilePhrases, normalise } from './phrases';
import { findReadings } from './readings';
import type { Finding } from './redFlags';
import { type Sign, SIGNS } from './signs';
import { mendSpelling } from './spelling';
import { EVERYDAY_WORDS, TROUBLE_WORDS } from './vocabulary';

export type WordKind = keyof typeof TROUBLE_WORDS | keyof typeof EVERYDAY_WORDS;

export interface Report {
  /** What the message reports as present now. */
  findings: Set<Finding>;
  /** How many different words of each kind it uses. */
  words: Map<WordKind, number>;
}

function compileAll<Name extends string>(table: Record<Name, string>): [Name, RegExp][] {
  return Object.entries<string>(table).map(([name, phrases]) => [
    name as Name,
    compilePhrases(phrases, 'g'),
  ]);
}

const SIGN_PATTERNS = compileAll<Sign>(SIGNS);
const TROUBLE_PATTERNS = compileAll(TROUBLE_WORDS);
const EVERYDAY_PATTERNS = compileAll(EVERYDAY_WORDS);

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
  'cardiacPast',
  'feelsTheSame',
  'weakDefences',
  'migraine',
  'strained',
  'coaching',
  'caseReport',
]);

export function readMessage(message: string): Report {
  const text = blankIdioms(mendSpelling(normalise(message)));
  const unreal = new Uint8Array(text.length);
  for (const { unrealFrom, end } of readClauses(text)) unreal.fill(1, unrealFrom, end);

  function findReported(pattern: RegExp, timeless = false): string[] {
    return Array.from(text.matchAll(pattern)).flatMap(({ 0: words, index }) => {
      const end = index + words.length;
      // A request for the means of suicide counts even though it is put as a question.
      const isReal = timeless || !unreal[end - 1] || words.startsWith(' how ');
      return isReal && !isDenied(text, index, end) ? words : [];
    });
  }

  const signs = SIGN_PATTERNS.filter(
    ([sign, pattern]) => findReported(pattern, TIMELESS.has(sign)).length > 0
  );
  const readings = findReadings(text).filter(({ at }) => !unreal[at]);
  const findings = new Set<Finding>([
    ...signs.map(([sign]) => sign),
    ...readings.map(({ reading }) => reading),
  ]);
  // An old complaint that has changed is a new one.
  if (findings.has('changed')) findings.delete('longStanding');
  return {
    findings,
    words: new Map<WordKind, number>([
      ...TROUBLE_PATTERNS.map(
        ([kind, pattern]) => [kind, new Set(findReported(pattern)).size] as const
      ),
      ...EVERYDAY_PATTERNS.map(
        ([kind, pattern]) => [kind, new Set(text.match(pattern)).size] as const
      ),
    ]),
  };
}
