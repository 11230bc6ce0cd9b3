import { parseUnit } from '@vena/core/units';
import type { UnreadRow } from '@vena/core/uploads';

import type { Page } from '../page';
import { hasLostValue, writeName, type Finding } from './layout/finding';
import { isPaperwork, isWordResult, saysBand } from './layout/labels';
import type { Measure } from './layout/measures';
import { findPlace } from './rows';

const MAX_NAME_WORDS = 9;
const MAX_RUN_ON_WORDS = 4;

/** Addresses, references and advice hold numbers too. A result has a unit or a range, or a marker's name. */
function looksLikeResult(
  { head, identity, name }: Finding,
  { entry, value, units: [unit], ranges: [range] }: Measure
): boolean {
  const standsApart = entry !== head || head.name.every(({ cell }) => cell !== value.cell);
  if (range?.token.kind === 'range' && (unit ?? identity ?? standsApart))
    return !/^\d{5,}$/.test(value.text) || unit !== undefined;
  if (saysBand(name.main) && !identity) return false;
  const hasUnit =
    unit !== undefined &&
    (parseUnit(unit.text).length > 0 ||
      (standsApart && /^[^/]*\/\p{L}/u.test(unit.text) && unit.left > value.left));
  if (value.comparator) return hasUnit && standsApart;
  if (standsApart) return hasUnit || range !== undefined || identity !== null;
  if (
    entry.rest.some(
      ({ kind, text, cell }) =>
        kind === 'text' && cell === value.cell && /^\p{Ll}+ \p{Ll}+ /u.test(text)
    )
  )
    return false;
  if (identity && !identity.strangers && !name.main.includes(' ')) return true;
  const isLabelled = entry.rest.some(({ kind }) => kind === 'colon');
  return (
    hasUnit &&
    (isLabelled ||
      (name.main.split(' ').length <= MAX_RUN_ON_WORDS &&
        !/^\p{Ll}+ \p{Ll}|\b(?:of|is|was)$/u.test(name.main)))
  );
}

const tidy = (text: string, length: number): string => text.replace(/\s+/g, ' ').slice(0, length);

/** A finding that gave no result, as printed, if it looks like one. Lengths are those that can be saved. */
export function buildUnread(
  finding: Finding,
  measure: Measure | undefined,
  pages: Page[]
): UnreadRow | null {
  const name = writeName(finding.name);
  const [entry = finding.head] = finding.values;
  if (
    !/\p{L}/u.test(name) ||
    name.split(' ').length > MAX_NAME_WORDS ||
    (!finding.identity && isPaperwork(name))
  )
    return null;
  const word = hasLostValue(finding)
    ? '?'
    : entry.rest.find(({ kind, text }) => kind === 'text' && isWordResult(text))?.text;
  const value = measure ? looksLikeResult(finding, measure) && measure.value.text : word;
  if (!value) return null;
  const [unit, range] = [measure?.units[0]?.text, measure?.ranges[0]?.token.text];
  return {
    name: tidy(finding.isInOtherFluid && finding.identity ? `${name} (not blood)` : name, 120),
    value: tidy(value, 60),
    unit: unit ? tidy(unit, 40) : null,
    range: range ? tidy(range, 120) : null,
    flag: measure?.flag ?? null,
    place: findPlace([finding.head, entry], pages),
  };
}
