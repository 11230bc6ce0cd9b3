import { formatFrequency, stepOf, type Action } from '@vena/core/knowledge';

import type { Composer } from './composer';
import { findConflict } from './limits';
import { uncapitalise } from '../language/text';

/** The first few of the library's allowed actions, one of each family, with at most one supplement and that last. */
export function pickActions(composer: Composer, actions: Action[], count: number): Action[] {
  return actions
    .filter(({ title, kind }) => kind !== 'food' || !findConflict(composer, title))
    .filter(
      ({ family }, index, all) =>
        !family || all.findIndex(other => other.family === family) === index
    )
    .filter(
      ({ kind }, index, all) =>
        kind !== 'supplement' || all.findIndex(other => other.kind === kind) === index
    )
    .slice(0, count)
    .sort((a, b) => Number(a.kind === 'supplement') - Number(b.kind === 'supplement'));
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
      return `${action.title}: ${uncapitalise(dose)}${often}. ${action.kind === 'supplement' ? `${action.how} ` : ''}${action.kind === 'routine' ? action.how : action.expected}`;
    })
  );
  for (const { title, how } of actions.filter(action => !habits.includes(action)))
    composer.say(`${title}.`, how);
  composer.cite(...actions.map(({ evidenceId }) => evidenceId));
}
