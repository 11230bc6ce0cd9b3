import type { Profile } from '../account';
import { ageOn } from '../dates';
import { calculateResults } from './calculated';
import { byUrgency } from './flag';
import { judgeResult } from './judge';
import type { InterpretedTest, PrintedTest, Subject } from './types';

export type Person = Pick<Profile, 'sex' | 'birthDate'>;

export function subjectOf(
  { sex, birthDate }: Person,
  { drawnAt, context }: Pick<PrintedTest, 'drawnAt' | 'context'>
): Subject {
  return {
    sex: sex === 'other' ? null : sex,
    age: birthDate ? ageOn(birthDate, drawnAt) : null,
    context,
  };
}

/** Flags a test's results for this person, adds the calculated ones, and puts the urgent first. */
export function interpretTest(test: PrintedTest & { id: string }, person: Person): InterpretedTest {
  const subject = subjectOf(person, test);
  const measured = test.results.map(result => judgeResult(result, subject));
  const calculated = calculateResults(measured, subject).map(result =>
    judgeResult(result, subject, true)
  );
  const { id, drawnAt, context, others } = test;
  return { id, drawnAt, context, others, results: [...measured, ...calculated].sort(byUrgency) };
}
