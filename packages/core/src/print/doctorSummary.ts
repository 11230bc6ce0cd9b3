import type { Profile } from '../account';
import { DISCLAIMER } from '../api';
import { CHANGE_NAMES, describeContext, nameStatus, type Comparison } from '../body';
import { formatDay, type Day } from '../dates';
import { MARKERS, SERIES_CODES } from '../markers';
import { needsAttention, presentResult, type OtherResult, type Result } from '../results';
import type { SavedTest } from '../tests';
import type { UnitSystem } from '../units';
import { composePage, html, tabulate, type Markup, type PrintedPage } from './html';

interface SummaryFacts {
  test: SavedTest;
  profile: Profile;
  /** With an earlier test. */
  comparison?: Comparison;
  today: Day;
}

const TABLE_POINTS = 540;
const LINE_HEIGHT = 1.5;

/** Type shrinks to keep to one page, but never past what can be read: no result is left out. */
function sizeType(lines: number): number {
  return Math.max(6, Math.min(9.5, Math.floor((10 * TABLE_POINTS) / (LINE_HEIGHT * lines)) / 10));
}

function listResult(
  result: Result,
  units: UnitSystem
): [name: string, value: string, reference: string] {
  const { text, reference } = presentResult(result, units);
  return [
    MARKERS[result.series].name + (result.calculated ? ' †' : ''),
    text,
    reference ? reference + (result.range.source === 'catalogue' ? ' *' : '') : 'no range',
  ];
}

function listOther({ name, value, unit, range }: OtherResult): string[] {
  return [`${name} ‡`, [value, unit].filter(Boolean).join(' '), range ?? ''];
}

function describeMember({
  name,
  sex,
  birthDate,
  conditions,
  medicines,
  allergies,
}: Profile): Markup {
  const lists = Object.entries({
    Conditions: conditions,
    Medicines: medicines,
    Allergies: allergies,
  }).filter(([, items]) => items.length);
  return html`<p>
      <b>${[name, sex, birthDate && `born ${formatDay(birthDate)}`].filter(Boolean).join(', ')}</b>
    </p>
    <p>${lists.map(([label, items]) => `${label}: ${items.join(', ')}. `)}</p>`;
}

/** One test on one page, flagged results first, for a doctor who has a minute. */
export function writeDoctorSummary({
  test,
  profile,
  comparison,
  today,
}: SummaryFacts): PrintedPage {
  const units = profile.units ?? 'si';
  const flagged = [
    ...test.results.filter(needsAttention).map(result => {
      const [name, value, reference] = listResult(result, units);
      const compared = comparison?.markers.find(({ series }) => series === result.series);
      const earlier =
        compared &&
        `${presentResult(compared.before, units).value} (${CHANGE_NAMES[compared.change.verdict].toLowerCase()})`;
      return [name, html`<b>${value}</b>`, reference, html`<b>${nameStatus(result)}</b>`, earlier];
    }),
    ...test.others
      .filter(other => other.flag)
      .map(other => [...listOther(other), html`<b>Marked ${other.flag}</b>`, '']),
  ];
  const rest = [
    ...test.results
      .filter(result => !needsAttention(result))
      .sort((a, b) => SERIES_CODES.indexOf(a.series) - SERIES_CODES.indexOf(b.series))
      .map(result => listResult(result, units)),
    ...test.others.filter(other => !other.flag).map(listOther),
  ];
  const half = Math.ceil(rest.length / 2);
  const headings = ['Marker', 'Result', 'Reference'];
  const guidelines = test.results.flatMap(({ series, guideline }) =>
    guideline ? `${MARKERS[series].name}: ${guideline.text}` : []
  );
  return composePage(
    `Blood test summary ${test.drawnAt}`,
    html`<h1>Blood test of ${formatDay(test.drawnAt)}</h1>
      ${describeMember(profile)}
      <p>
        Draw: ${describeContext(test.context)}
        ${test.source === 'upload' && 'Values were copied from a laboratory report and confirmed by the patient; check them against the original before acting.'}
      </p>
      <div style="font-size: ${sizeType(flagged.length + half + guidelines.length + 2)}pt">
        <h2>${flagged.length ? 'Flagged' : 'No result is flagged'}</h2>
        ${flagged.length > 0 && tabulate([...headings, 'Status', comparison ? `On ${formatDay(comparison.before.drawnAt)}` : ''], flagged)}
        ${guidelines.map(text => html`<p>${text}</p>`)}
        ${
          rest.length > 0 &&
          html`<h2>Not flagged</h2>
            <div class="columns">
              ${[rest.slice(0, half), rest.slice(half)].map(rows => rows.length > 0 && tabulate(headings, rows))}
            </div>`
        }
      </div>
      <footer>
        * Vena’s adult range, where the report gave none. † Calculated by Vena. ‡ As printed, not
        interpreted. A real change exceeds the log-normal reference change value (95%). Made with
        Vena on ${formatDay(today)}. ${DISCLAIMER}
      </footer>`
  );
}
