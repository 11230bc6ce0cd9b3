import { isFigure, type Entry } from './entries';
import { hasKind, hasNumber, isClosed, isDatedLine, writeName, type Finding } from './finding';
import {
  isDetailLabel,
  isEarlierLabel,
  isRangeLabel,
  isResultLabel,
  isUnitLabel,
  saysBand,
  saysHealthy,
} from './labels';
import { isMethod, type PrintedName } from '../meaning/names';
import { pickTokens } from '../text/tokens';

/** In lines below the name: a labelled result may come after method and specimen lines. */
export const REACH = { bare: 4, labelled: 9 };
const HEADS_RANGES = /^\W*(?:ref|valor|valeur|norm|interv)/i;
const GOAL = /^(?:goal|target|optimal|ziel(?:wert)?|objectif|objetivo|meta)$/i;

const hasPlainNumber = ({ rest }: Entry): boolean =>
  pickTokens(rest, 'number').some(({ comparator }) => !comparator);

function giveValue(owner: Finding, entry: Entry): void {
  owner.values.push(entry);
  owner.linesBelow = 0;
}

/** A number alone may be a chart's axis, so it needs a unit or a range, beside it or above it. */
function couldBeFirstValue({ notes, linesBelow }: Finding, entry: Entry): boolean {
  if (hasKind([entry], 'unit') && hasPlainNumber(entry)) return true;
  const [number, ...others] = pickTokens(entry.rest, 'number');
  // A slider prints its limits as well as the value.
  const isLimit = notes.some(({ rest }) =>
    rest.some(token =>
      token.kind === 'range'
        ? [token.low, token.high].includes(number?.text ?? '')
        : token.kind === 'number' && token.figure === number?.text
    )
  );
  const isUnderItsRange =
    !others.length &&
    !isLimit &&
    hasKind(notes, 'unit') &&
    notes.some(({ rest }) => rest.some(isFigure));
  return (
    linesBelow <= REACH.bare &&
    (hasKind([entry], 'unit') || hasKind([entry], 'range') || isUnderItsRange)
  );
}

function attachNumbers(owner: Finding, entry: Entry, isLabelled: boolean): void {
  if (!owner.values.length) {
    if (isLabelled || couldBeFirstValue(owner, entry)) giveValue(owner, entry);
    return;
  }
  const isOwnerSigned = owner.values.some(({ rest }) => pickTokens(rest, 'number')[0]?.comparator);
  if (!hasPlainNumber(entry) && !isLabelled && !isOwnerSigned) owner.notes.push(entry);
  else if ((isLabelled || owner.linesBelow <= REACH.bare) && hasKind([entry], 'unit'))
    owner.values.push(entry);
}

/** Whether a labelled line gives the owner's unit or one of its ranges. */
function isNote(entry: Entry, label: string): boolean {
  if (isUnitLabel(label)) return true;
  const isBand = isRangeLabel(label) || saysBand(label) || saysHealthy(label);
  if (!entry.rest.some(isFigure)) return isRangeLabel(label);
  return hasPlainNumber(entry)
    ? isBand && HEADS_RANGES.test(label)
    : isBand || isDetailLabel(label);
}

/**
 * Gives the owner a line that names no marker: its value, the same in another unit, a range, or its
 * history. False if the line is something of its own.
 */
export function attach(owner: Finding, entry: Entry, name: PrintedName): boolean {
  const label = writeName(name);
  if (isEarlierLabel(label)) return true;
  if (isDatedLine(entry)) {
    // A series under the name; below an undated result, such lines are its history.
    if (hasNumber(entry) && owner.values.every(isDatedLine)) giveValue(owner, entry);
    return true;
  }
  const isLabelled = isResultLabel(name.main);
  if (!isLabelled && isNote(entry, label)) {
    owner.notes.push(entry);
    return true;
  }
  const isWaiting = !owner.values.length;
  if (isWaiting && owner.identity && GOAL.test(label)) {
    const start = entry.rest.findIndex(({ kind, text }) => kind === 'text' && isResultLabel(text));
    const result = { ...entry, rest: entry.rest.slice(start + 1) };
    if (start >= 0 && hasNumber(result)) giveValue(owner, result);
    return true;
  }
  const isOnMethodLine = isMethod(label)
    ? isWaiting || hasKind([entry], 'unit')
    : isWaiting && isDetailLabel(label);
  if (name.main && !isLabelled && !(isOnMethodLine && hasNumber(entry) && owner.identity))
    return false;
  if (hasNumber(entry)) attachNumbers(owner, entry, isLabelled);
  else if (isWaiting && isClosed(entry)) owner.values.push(entry);
  else if (entry.rest.length) owner.notes.push(entry);
  return entry.rest.length > 0 || isLabelled;
}
