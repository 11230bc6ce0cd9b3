import { useWatch } from 'react-hook-form';

import { useDraft, useSchemaForm, useToday, type SchemaForm } from '@/hooks';
import type { DatedCycle } from '@/hooks/useJourney';
import {
  checkInSchema,
  countTicks,
  type Barrier,
  type CheckInInput,
  type Feeling,
} from '@vena/core/journey';

export interface Answers extends Record<Feeling, number | null> {
  weekNo: number;
  /** Only the counts that the member has changed; the others follow the ticks. */
  adherence: Record<string, number>;
  barriers: Record<string, Barrier>;
  note: string;
}

interface CheckInForm extends SchemaForm<Answers, CheckInInput> {
  answers: Answers;
  /** Days done, for every action of the plan. */
  counts: Record<string, number>;
  /** Changes answers, and keeps them as a draft that survives closing the app. */
  answer: (changes: Partial<Answers>) => void;
  draftKey: string;
}

export function useCheckInForm({ cycle, calendar: { week } }: DatedCycle): CheckInForm {
  const today = useToday();
  const draftKey = `check-in/${cycle.number}/${week}`;
  const [draft, saveDraft] = useDraft<Answers>(draftKey);
  const form = useSchemaForm(
    checkInSchema,
    draft ?? {
      weekNo: week,
      adherence: {},
      barriers: {},
      mood: null,
      energy: null,
      sleep: null,
      note: '',
    }
  );
  const answers = useWatch({ control: form.control }) as Answers;
  return {
    ...form,
    answers,
    draftKey,
    counts: Object.fromEntries(
      cycle.actions.map(({ id }) => [id, answers.adherence[id] ?? countTicks(cycle, id, today)])
    ),
    answer(changes) {
      const next = { ...form.getValues(), ...changes };
      form.reset(next, { keepErrors: true, keepIsSubmitted: true });
      form.clearErrors(Object.keys(changes) as (keyof Answers)[]);
      saveDraft(next);
    },
  };
}
