import { formatFrequency, stepOf, type Action } from '@vena/core/knowledge';

import type { Composer } from './composer';
import { findConflict } from './limits';
import { uncapitalise } from '../language/text';

/** The first few of the library's allowed actions, one of each family. */
export function pickActions(composer: Composer, actions: Action[], count: number): Action[] {
  return actions
    .filter(({ title, kind }) => kind !== 'food' || !findConflict(composer, title))
    .filter(
      ({ family }, index, all) =>
        !family || all.findIndex(other => other.family === family) === index
    )
    .slice(0, count);
}

/** Habits with their dose and expected effect, then any visit to a doctor. */
export function sayActions(composer: Composer, lead: string, actions: Action[]): void {
  const habits = actions.filter(({ kind }) => kind !== 'medical');
  composer.list(
    lead,
    habits.map(action => {
      const { dose, perWeek } = stepOf(action);
      const often =
        perWeek === 7 && /a day|a night/.test(dose) ? '' : `, ${formatFrequency(perWeek)}`;
      return `${action.title}: ${uncapitalise(dose)}${often}. ${action.kind === 'supplement' ? `${action.how} ` : ''}${action.expected}`;
    })
  );
  for (const { title, how } of actions.filter(action => !habits.includes(action)))
    composer.say(`${title}.`, how);
  composer.cite(...actions.map(({ evidenceId }) => evidenceId));
}
