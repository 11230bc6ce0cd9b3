import { fitsColumns, type Column } from './columns';
import { isFigure, listNames, type Entry } from './entries';
import {
  isBloodHeading,
  isDetailLabel,
  isEarlierLabel,
  isRangeLabel,
  isResultLabel,
  isUnitLabel,
  isWordResult,
  saysBand,
  saysHealthy,
  saysPending,
} from './labels';
import {
  identify,
  isFragment,
  isMethod,
  mentions,
  type Identity,
  type PrintedName,
} from '../meaning/names';
import { measureGap, type Line, type Span } from '../text/lines';
import { pickTokens } from '../text/tokens';

/** One name with everything printed for it, on its own line and on those below. */
export interface Finding {
  name: PrintedName;
  identity: Identity | null;
  head: Entry;
  /** The entries that hold its value: the first, then the same result in other units. */
  values: Entry[];
  /** Further lines with ranges or a unit. */
  notes: Entry[];
  columns: Column[];
  /** Under a heading about urine or another fluid. */
  isInOtherFluid: boolean;
  /** The width that is this finding's, where several stand side by side. */
  zone: Span;
  lastLine: Line;
  linesBelow: number;
}

/** In lines below the name: a labelled result may come after method and specimen lines. */
const REACH = { bare: 4, labelled: 9 };
const MAX_HEADING_WORDS = 8;
const MAX_LIST = 100;

const hasNumber = ({ rest }: Entry): boolean => rest.some(token => token.kind === 'number');
const hasKind = (entries: Entry[], kind: 'unit' | 'range'): boolean =>
  entries.some(({ rest }) => rest.some(token => token.kind === kind));
const isClosed = ({ rest }: Entry): boolean =>
  rest.some(({ kind, text }) => kind === 'text' && (saysPending(text) || isWordResult(text)));
const isDatedLine = ({ name, rest }: Entry): boolean => !name.length && rest[0]?.kind === 'date';
const leftOf = ({ name, rest, line }: Entry): number =>
  Math.min(
    name[0]?.left ?? line.right,
    rest.find(({ kind }) => kind !== 'date')?.left ?? line.right
  );
export const writeName = ({ main, asides }: PrintedName): string =>
  [main, ...asides.map(aside => `(${aside})`)].join(' ').trim();
const joinNames = (a: PrintedName, b: PrintedName): PrintedName => ({
  main: `${a.main} ${b.main}`.trim(),
  asides: [...a.asides, ...b.asides],
});

/** A marker's row in a picture, with its range and no value: a stamp or a fold may hide it. */
export function hasLostValue({ identity, head, values, columns }: Finding): boolean {
  return (
    identity !== null &&
    !values.length &&
    head.line.source === 'ocr' &&
    hasKind([head], 'range') &&
    head.rest.every(({ cell }) => cell !== head.name[0]?.cell) &&
    columns.some(({ role }) => role === 'result')
  );
}

function chooseName(entry: Entry): { name: PrintedName; identity: Identity | null } {
  const [first = { main: '', asides: [] }, ...later] = listNames(entry);
  const identity = identify(first);
  if (later.length && !identity) {
    const whole = {
      main: [first, ...later].map(({ main }) => main).join(' '),
      asides: first.asides.filter(aside => later.every(({ main }) => main !== aside)),
    };
    const joined = identify(whole);
    if (joined?.strangers === 0) return { name: whole, identity: joined };
  }
  if (mentions(writeName(first), 'fluid')) return { name: first, identity };
  // A panel's name may stand in a cell before the marker's.
  for (const name of later) {
    const other = identify(name);
    const isOwnName =
      other?.strangers === 0 &&
      !(identity && identify({ main: first.main, asides: [] })?.code !== identity.code);
    if (
      other &&
      isOwnName &&
      (identity ? other.code !== identity.code : !mentions(first.main, 'relative'))
    )
      return { name, identity: other };
  }
  return { name: first, identity };
}

const isNextLine = (upper: Line, lower: Line): boolean =>
  upper.page === lower.page && lower.top - upper.bottom < 1.1 * lower.height;

/** Cuts a line with no name of its own where it runs under several names set side by side. */
function splitByZones(entry: Entry, above: Finding[]): Entry[] {
  const last = above.at(-1);
  if (entry.name.length || !last) return [entry];
  const dates = isDatedLine(entry) ? entry.rest.slice(0, 1) : [];
  const parts = above
    .filter(({ head }) => head.line === last.head.line)
    .map(({ zone }) => ({
      ...entry,
      rest: [
        ...dates,
        ...entry.rest
          .slice(dates.length)
          .filter(({ left }) => left >= zone.left && left < zone.right),
      ],
    }))
    .filter(({ rest }) => rest.length > dates.length);
  return parts.length > 1 && parts.every(hasNumber) ? parts : [entry];
}

/** Gathers entries into findings, line by line, as the eye goes down the page. */
export class FindingList {
  readonly findings: Finding[] = [];
  private open: Finding[] = [];
  /** The last full name, which rows such as "Total" and "Direct" hang from. */
  private parent: PrintedName | null = null;
  private isInOtherFluid = false;
  /** Under a heading such as "Normal ranges", which names the markers a second time. */
  private isInRangeList = false;

  addLine(entries: Entry[], columns: Column[]): void {
    for (const finding of this.open) finding.linesBelow++;
    this.open = this.open.filter(({ linesBelow }) => linesBelow <= REACH.labelled);
    const above = [...this.open];
    for (const entry of entries.flatMap(whole => splitByZones(whole, above))) {
      const x = leftOf(entry);
      this.addEntry(
        entry,
        above.findLast(({ zone }) => x >= zone.left && x < zone.right),
        columns
      );
    }
  }

  private addEntry(entry: Entry, owner: Finding | undefined, columns: Column[]): void {
    let { name, identity } = chooseName(entry);
    const hasFigures = entry.rest.some(isFigure) || isClosed(entry);
    if (!hasFigures) this.noteSpecimen(entry);
    if (!hasFigures && entry.name.length)
      this.isInRangeList = isRangeLabel(name.main) && name.main.includes(' ');
    const listed =
      this.isInRangeList &&
      identity &&
      pickTokens(entry.rest, 'number').every(({ comparator }) => comparator) &&
      this.findings
        .slice(-MAX_LIST)
        .find(other => other.identity?.code === identity?.code && other.values.length);
    if (listed) {
      listed.notes.push({ ...entry, name: [] });
      return;
    }
    if (owner && !identity && this.attach(entry, name, owner)) return;
    if (!hasFigures && owner && this.extendName(entry, name, owner)) return;
    const last = this.findings.at(-1);
    const sibling = last?.head.line === entry.line ? last : undefined;
    if (
      !entry.name.length ||
      (!identity &&
        (isDetailLabel(name.main) ||
          (sibling && !hasFigures && isFragment(name.main) && !mentions(name.main, 'relative'))))
    )
      return;
    const zone = {
      left: sibling ? leftOf(entry) - 2 * entry.line.height : -Infinity,
      right: Infinity,
    };
    if (sibling) sibling.zone.right = zone.left;
    if (
      !identity &&
      this.parent &&
      isFragment(name.main) &&
      !isMethod(name.main) &&
      hasFigures &&
      owner
    ) {
      const joined = joinNames(
        { main: this.parent.main.replace(/\b(?:tota+l\w*|gesamt)/i, ''), asides: [] },
        name
      );
      identity = identify(joined);
      if (identity) name = joined;
    } else {
      if (hasFigures && owner)
        ({ name, identity } = this.joinUpperLine(entry, name, owner) ?? { name, identity });
      this.parent = name;
    }
    const finding: Finding = {
      name,
      identity,
      head: entry,
      values: hasNumber(entry) || isClosed(entry) ? [entry] : [],
      notes: [],
      columns: fitsColumns(columns, entry.rest, entry.line) ? columns : [],
      isInOtherFluid: this.isInOtherFluid,
      zone,
      lastLine: entry.line,
      linesBelow: 0,
    };
    if (!finding.values.length) finding.notes.push(entry);
    this.findings.push(finding);
    this.open.push(finding);
  }

  private noteSpecimen({ name, rest }: Entry): void {
    const text = [...name, ...pickTokens(rest, 'text')].map(token => token.text).join(' ');
    const isSentence =
      text.split(' ').length > MAX_HEADING_WORDS ||
      /^\p{Ll}|\p{L}{3}\.$|\b(?:not|please|suggest)\b/u.test(text);
    if (isSentence || rest.some(({ kind }) => kind === 'unit')) return;
    const [fluid, blood] = [mentions(text, 'fluid'), mentions(text, 'blood')];
    if (fluid) this.isInOtherFluid = !blood && !identify({ main: text, asides: [] });
    else if (blood || isBloodHeading(text)) this.isInOtherFluid = false;
    const last = this.findings.at(-1);
    // "Specimen: urine" can come after the name and before the result.
    if (last && !last.values.length && (fluid || blood)) last.isInOtherFluid = this.isInOtherFluid;
  }

  /** Gives the owner a line that has no name of its own: its value, a second unit, or a range. */
  private attach(entry: Entry, name: PrintedName, owner: Finding): boolean {
    const label = writeName(name);
    if (isEarlierLabel(label)) return true;
    if (isUnitLabel(label)) return owner.notes.push(entry) > 0;
    if (isDatedLine(entry)) {
      // A series under the name; below an undated result, such lines are its history.
      if (hasNumber(entry) && owner.values.every(isDatedLine)) {
        owner.values.push(entry);
        owner.linesBelow = 0;
      }
      return true;
    }
    const numbers = pickTokens(entry.rest, 'number');
    const isLabelled = isResultLabel(name.main);
    const hasPlainNumber = numbers.some(({ comparator }) => !comparator);
    const isBand =
      label !== '' && !isLabelled && (isRangeLabel(label) || saysBand(label) || saysHealthy(label));
    if (isBand && (!hasPlainNumber || /^\W*(?:ref|valor|valeur|norm|interv)/i.test(label))) {
      if (entry.rest.some(isFigure)) owner.notes.push(entry);
      return entry.rest.some(isFigure) || isRangeLabel(label);
    }
    const isOwnLine = isMethod(label)
      ? !owner.values.length || hasKind([entry], 'unit')
      : isDetailLabel(label) && !owner.values.length;
    if (isDetailLabel(label) && !hasPlainNumber && entry.rest.some(isFigure))
      return owner.notes.push(entry) > 0;
    if (name.main && !isLabelled && !(isOwnLine && numbers.length && owner.identity)) return false;
    if (!numbers.length) {
      if (isClosed(entry) && !owner.values.length) owner.values.push(entry);
      else if (entry.rest.length) owner.notes.push(entry);
      return entry.rest.length > 0 || isLabelled;
    }
    const isNear = owner.linesBelow <= (isLabelled ? REACH.labelled : REACH.bare);
    if (owner.values.length) {
      if (
        !hasPlainNumber &&
        !isLabelled &&
        !owner.values.some(({ rest }) => pickTokens(rest, 'number')[0]?.comparator)
      )
        owner.notes.push(entry);
      else if (isNear && hasKind([entry], 'unit')) owner.values.push(entry);
    } else if (
      isLabelled ||
      (owner.linesBelow <= REACH.labelled && hasKind([entry], 'unit') && hasPlainNumber) ||
      (isNear &&
        (hasKind([entry], 'unit') ||
          hasKind([entry], 'range') ||
          (numbers.length === 1 &&
            hasKind(owner.notes, 'unit') &&
            owner.notes.some(({ rest }) => rest.some(isFigure)))))
    ) {
      owner.values.push(entry);
      owner.linesBelow = 0;
    }
    return true;
  }

  /** Takes a line of words as the end of the name above it. */
  private extendName(entry: Entry, name: PrintedName, owner: Finding): boolean {
    const ownSpan = owner.head.name[0];
    const span = entry.name[0];
    if (!ownSpan || !span || measureGap(ownSpan, span) > entry.line.height) return false;
    if (
      !isNextLine(owner.values.at(0)?.line ?? owner.lastLine, entry.line) &&
      !isNextLine(owner.lastLine, entry.line)
    )
      return false;
    const last = owner.head.name.at(-1);
    const isUnfinished =
      /[,/-]$|\b(?:de|of|di|da|du)$/i.test(last?.text ?? '') ||
      (last?.isBracketed === true &&
        !/[)\]]/.test(
          owner.head.line.text.split('\t').find(cell => cell.includes(last.text)) ?? ')'
        ));
    const joined = joinNames(owner.name, name);
    const identity = identify(joined);
    const isTail = isFragment(name.main) && (name.main === '' || !mentions(name.main, 'fluid'));
    const makesRelative =
      isTail &&
      /^(?:ratio|quotient|index|clearance|ionized|ionised|antibod\w+|receptor|urine)$/i.test(
        writeName(name).replace(/\W/g, '')
      );
    const completes =
      identity &&
      !identity.strangers &&
      (isTail || !owner.identity || owner.identity.strangers + owner.identity.slips > 0) &&
      (isTail || owner.values.length > 0 || !identify(name));
    const addsNothing =
      owner.values.length > 0 && isTail && identity?.code === owner.identity?.code;
    if (isUnfinished || makesRelative || (completes && !addsNothing))
      Object.assign(owner, { name: joined, identity });
    else if (!isTail || (name.main && (owner.values.length || mentions(name.main, 'relative'))))
      return false;
    owner.lastLine = entry.line;
    return true;
  }

  /** Takes the line of words above as the beginning of this row's name. */
  private joinUpperLine(
    entry: Entry,
    name: PrintedName,
    owner: Finding
  ): { name: PrintedName; identity: Identity | null } | null {
    const [upper, lower] = [owner.head.name[0], entry.name[0]];
    if (
      owner.values.length ||
      owner.head.rest.some(isFigure) ||
      !upper ||
      !lower ||
      measureGap(upper, lower) > entry.line.height ||
      !isNextLine(owner.lastLine, entry.line)
    )
      return null;
    const joined = joinNames(owner.name, name);
    const identity = identify(joined);
    const own = identify(name);
    if (/(?:[/,-]|\b(?:vldl|ionized|ionised|average))$/i.test(owner.name.main))
      return { name: joined, identity };
    const isHeading =
      own &&
      (identity?.code === own.code ||
        (owner.identity && mentions(name.main, 'total')) ||
        (owner.identity?.code === 'RBC' && own.code === 'HGB') ||
        (/^h(?:a?e|ä)mo/i.test(name.main) && owner.identity?.code === 'HBA1C'));
    return identity && !identity.strangers && !isHeading ? { name: joined, identity } : null;
  }
}
