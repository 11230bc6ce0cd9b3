import { CONSENT_NAMES } from '@vena/core/account';
import { DISCLAIMER } from '@vena/core/api';
import { describeContext, nameStatus } from '@vena/core/body';
import { dayIn, formatDay } from '@vena/core/dates';
import { MARKERS } from '@vena/core/markers';
import { composePage, html, tabulate, type Markup, type PrintedPage } from '@vena/core/print';
import { presentResult } from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';

import type { Scope } from '../access';
import { listConsentChanges } from '../account';
import { loadInbox } from '../doctor';
import { loadHabits } from '../habits';
import { loadMemories } from '../memories';

function section(
  title: string,
  headings: string[],
  rows: Parameters<typeof tabulate>[1]
): Markup | false {
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      ${tabulate(headings, rows)}`
  );
}

function describeProfile({ email, profile }: Scope): [string, string][] {
  const facts = {
    Name: profile.name,
    Email: email,
    Sex: profile.sex,
    Born: profile.birthDate && formatDay(profile.birthDate),
    'Height (cm)': profile.heightCm,
    'Weight (kg)': profile.weightKg,
    Activity: profile.activity,
    'Hours of sleep': profile.sleepHours,
    Diet: profile.diet,
    Goals: profile.goals.join(', ').replaceAll('_', ' '),
    Conditions: profile.conditions.join(', '),
    Medicines: profile.medicines.join(', '),
    Allergies: profile.allergies.join(', '),
    Pregnant: profile.pregnant && 'yes',
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? [[label, String(value)]] : []));
}

function describeTest(me: Scope, test: SavedTest): Markup {
  const rows = [
    ...test.results.map(result => {
      const { text, reference } = presentResult(result, me.profile.units ?? 'si');
      return [
        MARKERS[result.series].name + (result.calculated ? ' (calculated)' : ''),
        text,
        reference,
        nameStatus(result),
      ];
    }),
    ...test.others.map(({ name, value, unit, range, flag }) => [
      name,
      `${value} ${unit ?? ''}`,
      range,
      flag ? `Marked ${flag}` : 'Not interpreted',
    ]),
  ];
  return html`${section(`Blood test of ${formatDay(test.drawnAt)}`, ['Marker', 'Result', 'Reference', 'Status'], rows)}
    <p>Draw: ${describeContext(test.context)}</p>`;
}

/** The part of the record that a person reads. The archive holds the rest. */
export async function writePage(me: Scope, tests: SavedTest[]): Promise<PrintedPage> {
  const dateOf = (at: Date | string): string => formatDay(dayIn(me.profile.timeZone, new Date(at)));
  const letters = (await loadInbox(me)).items.map(
    ({ sentAt, doctorName, letter }) =>
      html`<h2>Letter from ${doctorName}, ${dateOf(sentAt)}</h2>
        <p style="white-space: pre-wrap">${letter}</p>`
  );
  const habits = (await loadHabits(me)).map(({ name, startsOn, endsOn }) => [
    name,
    formatDay(startsOn),
    endsOn && formatDay(endsOn),
  ]);
  const memories = (await loadMemories(me)).map(({ summary }) => [summary]);
  const consents = (await listConsentChanges(me)).map(({ purpose, granted, changedAt }) => [
    CONSENT_NAMES[purpose],
    granted ? 'Given' : 'Withdrawn',
    dateOf(changedAt),
  ]);
  return composePage(
    `Vena record ${me.today}`,
    html`<h1>Your Vena record</h1>
      ${section('About you', ['Field', 'Value'], describeProfile(me))}
      ${tests.toReversed().map(test => describeTest(me, test))} ${letters}
      ${section('Habits', ['Habit', 'From', 'Until'], habits)}
      ${section('What the coach remembers', ['Memory'], memories)}
      ${section('Consents', ['Purpose', 'Change', 'Date'], consents)}
      <footer>
        Made on ${formatDay(me.today)}. Conversations, plans, orders, wearable and cycle data,
        workouts and original reports are in the complete archive. ${DISCLAIMER}
      </footer>`
  );
}
