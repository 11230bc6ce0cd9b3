import { dayIn, formatDay } from '../dates';
import { MARKERS } from '../markers';
import { composePage, html, type Markup, type PrintedPage } from '../print';
import { URGENCY_TEXTS } from './letter';
import { TEST_CHANGE_TEXTS } from './review';
import type { DoctorThread } from './types';

function paragraph(text: string): Markup {
  return html`<p
    style="margin: 8pt 0; font-size: 11pt; white-space: pre-wrap; overflow-wrap: anywhere"
  >
    ${text}
  </p>`;
}

function section(title: string, text: string): Markup | false {
  return (
    text !== '' &&
    html`<h2>${title}</h2>
      ${paragraph(text)}`
  );
}

/** The letter as a page to print. Addenda always go with it, since they correct it. */
export function printLetter(
  thread: DoctorThread,
  memberName: string | null,
  timeZone: string | null
): PrintedPage {
  const {
    drawnAt,
    doctorName,
    sentAt,
    urgency,
    testChange,
    letter,
    messages,
    retestDate,
    retestMarkers,
  } = thread;
  const dayOf = (instant: string): string => formatDay(dayIn(timeZone, new Date(instant)));
  const warnings = [URGENCY_TEXTS[urgency].advice, testChange && TEST_CHANGE_TEXTS[testChange]];
  const parts = [
    paragraph(`From ${doctorName}${memberName ? ` to ${memberName}` : ''}, ${dayOf(sentAt)}`),
    warnings.map(warning => warning && html`<h2>${warning}</h2>`),
    paragraph(letter),
    messages
      .filter(({ kind }) => kind === 'addendum')
      .map(({ authorName, createdAt, text }) =>
        section(`Addendum by ${authorName ?? ''}, ${dayOf(createdAt)}`, text)
      ),
    section(
      'Questions',
      messages
        .filter(({ kind }) => kind === 'question')
        .map(({ text }) => text)
        .join('\n')
    ),
    retestDate &&
      section(
        `Retest by ${formatDay(retestDate)}`,
        retestMarkers.map(code => MARKERS[code].name).join(', ') || 'Any blood test'
      ),
  ];
  return composePage(
    `Doctor's letter ${drawnAt}`,
    html`<h1>Letter about the blood test of ${formatDay(drawnAt)}</h1>
      ${parts}`
  );
}
