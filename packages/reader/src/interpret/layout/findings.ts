import { attach, REACH } from './attach';
import { fitsColumns, type Column } from './columns';
import { isFigure, type Entry } from './entries';
import { hasNumber, isClosed, isDatedLine, type Finding, type Naming } from './finding';
import { isBloodHeading, isDetailLabel, isRangeLabel } from './labels';
import { chooseName, extendName, hangFrom, joinUpperLine } from './naming';
import { identify, isFragment, isMethod, mentions, type PrintedName } from '../meaning/names';
import { pickTokens } from '../text/tokens';

const MAX_HEADING_WORDS = 8;
const MAX_CAPITAL_WORDS = 12;
/** How many findings back a list of ranges can refer. */
const MAX_LIST = 100;

const leftOf = ({ name, rest, line }: Entry): number =>
  Math.min(
    name[0]?.left ?? line.right,
    rest.find(({ kind }) => kind !== 'date')?.left ?? line.right
  );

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
  return parts.length > 1 && parts.every(({ rest }) => rest.some(isFigure)) ? parts : [entry];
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
    const parts = entries.every(({ name }) => name.length)
      ? entries
      : entries.flatMap(whole => splitByZones(whole, above));
    for (const entry of parts) {
      const x = leftOf(entry);
      this.addEntry(
        entry,
        above.findLast(({ zone }) => x >= zone.left && x < zone.right),
        columns
      );
    }
  }

  /** Nothing below a sentence belongs to a name above it. */
  close(): void {
    this.open = [];
  }

  private addEntry(entry: Entry, owner: Finding | undefined, columns: Column[]): void {
    const naming = chooseName(entry);
    const { name, identity } = naming;
    const hasFigures = entry.rest.some(isFigure) || isClosed(entry);
    if (!hasFigures && entry.name.length) {
      this.noteSpecimen(entry);
      this.isInRangeList = isRangeLabel(name.main) && name.main.includes(' ');
    }
    if (this.isInRangeList && this.addListedRange(entry, naming)) return;
    if (owner && !identity && attach(owner, entry, name)) return;
    if (owner && !hasFigures && extendName(owner, entry, name)) return;
    if (!entry.name.length || (!identity && isDetailLabel(name.main))) return;

    const last = this.findings.at(-1);
    const sibling = last?.head.line === entry.line ? last : undefined;
    const isPart = !identity && isFragment(name.main);
    if (sibling && isPart && !hasFigures && !mentions(name.main, 'relative')) return;
    const zone = {
      left: sibling ? leftOf(entry) - 2 * entry.line.height : -Infinity,
      right: Infinity,
    };
    if (sibling) sibling.zone.right = zone.left;

    const hasValue = hasNumber(entry) || isClosed(entry);
    const whole = this.completeName(naming, entry, hasFigures ? owner : undefined);
    const finding: Finding = {
      name: whole.name,
      identity: whole.identity,
      head: entry,
      values: hasValue ? [entry] : [],
      notes: hasValue ? [] : [entry],
      columns: fitsColumns(columns, entry.rest, entry.line) ? columns : [],
      isInOtherFluid: this.isInOtherFluid,
      zone,
      lastLine: entry.line,
      linesBelow: 0,
    };
    this.findings.push(finding);
    this.open.push(finding);
  }

  private completeName(own: Naming, entry: Entry, owner: Finding | undefined): Naming {
    const { main } = own.name;
    if (owner && this.parent && !own.identity && isFragment(main) && !isMethod(main))
      return hangFrom(this.parent, own);
    const naming = owner ? joinUpperLine(owner, entry, own) : own;
    this.parent = naming.name;
    return naming;
  }

  private addListedRange(entry: Entry, { identity }: Naming): boolean {
    if (!identity || pickTokens(entry.rest, 'number').some(({ comparator }) => !comparator))
      return false;
    const listed = this.findings
      .slice(-MAX_LIST)
      .find(other => other.identity?.code === identity.code && other.values.length);
    listed?.notes.push({ ...entry, name: [] });
    return listed !== undefined;
  }

  private noteSpecimen({ name, rest }: Entry): void {
    const text = [...name, ...pickTokens(rest, 'text')].map(token => token.text).join(' ');
    const isSentence =
      text.split(' ').length > (/\p{Ll}/u.test(text) ? MAX_HEADING_WORDS : MAX_CAPITAL_WORDS) ||
      /^\p{Ll}|\p{L}{3}\.$|\b(?:not|please|suggest)\b/u.test(text);
    if (isSentence || rest.some(({ kind }) => kind === 'unit')) return;
    const [fluid, blood] = [mentions(text, 'fluid'), mentions(text, 'blood')];
    if (fluid) this.isInOtherFluid = !blood && !identify({ main: text, asides: [] });
    else if (blood || isBloodHeading(text)) this.isInOtherFluid = false;
    const last = this.findings.at(-1);
    // "Specimen: urine" can come after the name and before the result.
    if (last && !last.values.length && (fluid || blood)) last.isInOtherFluid = this.isInOtherFluid;
  }
}
