import { describeSession, nameWeekday } from '@vena/core/training';

import type { Composer } from './composer';

/** Says nothing where the week is empty. */
export function saySessions(composer: Composer): void {
  const { sessions = [], today } = composer.member;
  if (!sessions.length) return;
  composer.list(
    'Your training this week:',
    sessions.map(
      session =>
        `${session.date === today ? 'Today' : nameWeekday(session.date)}: ${describeSession(session)}${session.done ? ', done' : ''}`
    )
  );
}
