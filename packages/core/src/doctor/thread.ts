import { MARKERS, type SeriesCode } from '../markers';
import { screenEmergency, type Emergency } from '../safety';
import type { DoctorMessage, DoctorThread, LetterDraft } from './types';

export interface LetterPart {
  text: string;
  series: SeriesCode | null;
}

/** Splits a letter at the names of these markers, so that each name can be tapped. The parts join to the text. */
export function splitAtMarkers(text: string, markers: readonly SeriesCode[]): LetterPart[] {
  const byName = new Map<string, SeriesCode>();
  for (const series of markers)
    for (const name of [MARKERS[series].name, MARKERS[series].fullName])
      byName.set(name.toLowerCase(), series);
  if (byName.size === 0) return [{ text, series: null }];
  const names = [...byName.keys()]
    .sort((a, b) => b.length - a.length)
    .map(name => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  // A hyphen counts as a letter, or "non-HDL cholesterol" would open HDL.
  return text
    .split(new RegExp(`(?<![\\w-])(${names.join('|')})(?![\\w-])`, 'i'))
    .map((part, index) => ({
      text: part,
      series: index % 2 ? (byName.get(part.toLowerCase()) ?? null) : null,
    }))
    .filter(part => part.text);
}

export function findOpenQuestions({ messages }: Pick<DoctorThread, 'messages'>): DoctorMessage[] {
  return messages.filter(
    ({ id, kind }) => kind === 'question' && !messages.some(({ replyTo }) => replyTo === id)
  );
}

/** The app's path of a thread, which its notifications open. */
export function linkToThread(testId: string): string {
  return `/app/doctor/${testId}`;
}

function findUnanswered(messages: DoctorMessage[]): DoctorMessage[] {
  return messages.slice(messages.map(({ author }) => author).lastIndexOf('doctor') + 1);
}

/** Screens a reply together with the member's last messages that no doctor has answered yet. */
export function screenReply(text: string, messages: DoctorMessage[]): Emergency | null {
  return screenEmergency(
    text,
    findUnanswered(messages)
      .slice(-3)
      .map(message => message.text)
  );
}

/** The emergency whose advice stays on screen until a doctor has answered. */
export function findUnansweredEmergency(messages: DoctorMessage[]): Emergency | null {
  const last = findUnanswered(messages)
    .filter(({ emergency }) => emergency)
    .at(-1);
  return last ? screenReply(last.text, messages.slice(0, messages.indexOf(last))) : null;
}

interface Sending {
  doctorName: string;
  markers: SeriesCode[];
  now: Date;
  makeId: () => string;
}

/** The thread that a letter begins. The doctor's preview and the server build it alike. */
export function composeThread(
  { text, urgency, questions, retestDate, retestMarkers }: LetterDraft,
  { doctorName, markers, now, makeId }: Sending
): Omit<DoctorThread, 'testId' | 'drawnAt'> {
  const sentAt = now.toISOString();
  return {
    doctorName,
    letter: text,
    urgency,
    sentAt,
    markers,
    retestDate,
    retestMarkers: retestDate ? [...new Set(retestMarkers)] : [],
    retestDone: false,
    testChange: null,
    unread: true,
    messages: questions.map(question => ({
      id: makeId(),
      author: 'doctor',
      authorName: doctorName,
      kind: 'question',
      text: question,
      replyTo: null,
      emergency: false,
      createdAt: sentAt,
    })),
  };
}
