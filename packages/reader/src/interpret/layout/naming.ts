import { listNames, isFigure, type Entry } from './entries';
import { joinNames, writeName, type Finding, type Naming } from './finding';
import { identify, isFragment, mentions, type PrintedName } from '../meaning/names';
import { measureGap, type Line } from '../text/lines';

const BREAKS_OFF = /[,/-]$|\b(?:de|of|di|da|du)$/i;
/** Words that make a relative of a name when they wrap onto the line below it, or stay on the line above. */
const RELATIVE_BELOW =
  /^\W*(?:ratio|quotient|index|clearance|ioni[sz]ed|antibod\w+|receptor|urine)\W*$/i;
const RELATIVE_ABOVE = /\b(?:vldl|ioni[sz]ed|average)$/i;

const nameAs = (name: PrintedName): Naming => ({ name, identity: identify(name) });

/** Picks the name among an entry's cells of words, which may also hold a panel, a code or a method. */
export function chooseName(entry: Entry): Naming {
  const [name = { main: '', asides: [] }, ...later] = listNames(entry);
  const first = nameAs(name);
  if (!later.length || mentions(writeName(name), 'fluid')) return first;
  if (!first.identity) {
    const whole = nameAs({
      main: [name, ...later].map(({ main }) => main).join(' '),
      asides: name.asides.filter(aside => later.every(({ main }) => main !== aside)),
    });
    if (whole.identity?.strangers === 0) return whole;
  }
  const code = first.identity?.code;
  const needsLaterCells = code
    ? identify({ ...name, asides: [] })?.code !== code
    : mentions(name.main, 'relative');
  if (needsLaterCells) return first;
  return (
    later.map(nameAs).find(({ identity }) => identity?.strangers === 0 && identity.code !== code) ??
    first
  );
}

function isRightBelow({ head, values, lastLine }: Finding, entry: Entry): boolean {
  const [upper, lower] = [head.name[0], entry.name[0]];
  const { page, top, height } = entry.line;
  const touches = (line: Line): boolean => line.page === page && top - line.bottom < 1.1 * height;
  return (
    Boolean(upper && lower && measureGap(upper, lower) <= height) &&
    (touches(lastLine) || touches(values[0]?.line ?? lastLine))
  );
}

function breaksOff({ name, line }: Entry): boolean {
  const last = name.at(-1);
  if (!last?.isBracketed) return BREAKS_OFF.test(last?.text ?? '');
  return !/[)\]]/.test(line.text.split('\t').find(cell => cell.includes(last.text)) ?? ')');
}

/** Takes a line of words as the end of the name above it, or as its method. False if it is neither. */
export function extendName(owner: Finding, entry: Entry, name: PrintedName): boolean {
  if (!isRightBelow(owner, entry)) return false;
  const joined = nameAs(joinNames(owner.name, name));
  const hasValue = owner.values.length > 0;
  const isTail = isFragment(name.main) && !mentions(name.main, 'fluid');
  const isUnsure = !owner.identity || owner.identity.strangers + owner.identity.slips > 0;
  const completes =
    joined.identity?.strangers === 0 &&
    (isTail
      ? !hasValue || joined.identity.code !== owner.identity?.code
      : isUnsure && (hasValue || !identify(name)));
  if (completes || breaksOff(owner.head) || (isTail && RELATIVE_BELOW.test(writeName(name))))
    Object.assign(owner, joined);
  else if (!isTail || (name.main && (hasValue || mentions(name.main, 'relative')))) return false;
  owner.lastLine = entry.line;
  return true;
}

/** Takes the line of words above as the beginning of this row's name, unless it is a heading. */
export function joinUpperLine(owner: Finding, entry: Entry, own: Naming): Naming {
  if (owner.values.length || owner.head.rest.some(isFigure) || !isRightBelow(owner, entry))
    return own;
  const joined = nameAs(joinNames(owner.name, own.name));
  if (BREAKS_OFF.test(owner.name.main) || RELATIVE_ABOVE.test(owner.name.main)) return joined;
  const code = own.identity?.code;
  // "HDL" over "Cholesterol" is one name; "eGFR" over "Creatinine" is a heading over a row.
  const endsOtherNames =
    (code === 'CHOL' || code === 'PROTEIN_TOTAL') && !mentions(own.name.main, 'total');
  const isHeading = code && (joined.identity?.code === code || (owner.identity && !endsOtherNames));
  return joined.identity?.strangers === 0 && !isHeading ? joined : own;
}

/** Reads a row such as "Direct" with the last full name above it, such as "Bilirubin, total". */
export function hangFrom(parent: PrintedName, own: Naming): Naming {
  const joined = nameAs(
    joinNames({ main: parent.main.replace(/\b(?:tota+l\w*|gesamt)/i, ''), asides: [] }, own.name)
  );
  return joined.identity ? joined : own;
}
