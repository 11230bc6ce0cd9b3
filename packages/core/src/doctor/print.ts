import { dayIn, formatDay } from '../dates';
import { MARKERS } from '../markers';
import { URGENCY_TEXTS } from './letter';
import { TEST_CHANGE_TEXTS } from './review';
import type { DoctorThread } from './types';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

const STYLE = `
  @page { margin: 22mm }
  body { font: 11.5pt/1.5 Helvetica, Arial, sans-serif; color: #1b1b2f }
  h1 { font-size: 18pt; color: #2b216c; margin: 0 }
  h2 { font-size: 12pt; margin: 18pt 0 0; break-after: avoid }
  p { white-space: pre-wrap; overflow-wrap: anywhere }`;

/** The letter as a page to print. Addenda always go with it, since they correct it. */
export function printLetter(
  thread: DoctorThread,
  memberName: string | null,
  timeZone: string | null
): string {
  const dayOf = (instant: string): string => formatDay(dayIn(timeZone, new Date(instant)));
  const block = (tag: 'h1' | 'h2' | 'p', text: string | null): string =>
    text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';
  const section = (title: string, text: string): string =>
    text && block('h2', title) + block('p', text);
  const title = `Letter about the blood test of ${formatDay(thread.drawnAt)}`;
  const retested = thread.retestMarkers.map(code => MARKERS[code].name).join(', ');
  const body = [
    block('h1', title),
    block(
      'p',
      `From ${thread.doctorName}${memberName ? ` to ${memberName}` : ''}, ${dayOf(thread.sentAt)}`
    ),
    block('h2', URGENCY_TEXTS[thread.urgency].advice),
    block('h2', thread.testChange && TEST_CHANGE_TEXTS[thread.testChange]),
    block('p', thread.letter),
    ...thread.messages
      .filter(({ kind }) => kind === 'addendum')
      .map(({ authorName, createdAt, text }) =>
        section(`Addendum by ${authorName ?? ''}, ${dayOf(createdAt)}`, text)
      ),
    section(
      'Questions',
      thread.messages
        .filter(({ kind }) => kind === 'question')
        .map(({ text }) => text)
        .join('\n')
    ),
    thread.retestDate
      ? section('Retest', [formatDay(thread.retestDate), retested].filter(Boolean).join(': '))
      : '',
  ];
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head><body>${body.join('')}</body></html>`;
}
