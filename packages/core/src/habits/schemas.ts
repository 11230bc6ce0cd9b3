import { object, string, type InferType } from 'yup';

import { dayField, pastDayField, textField } from '../api';

export const HABIT_KINDS = ['supplement', 'diet', 'training', 'fasting', 'other'] as const;

export const habitSchema = object({
  kind: string().oneOf(HABIT_KINDS, 'Choose a kind').required('Choose a kind'),
  name: textField(80).required('Enter a name'),
  actionId: textField(60).nullable().default(null),
  startsOn: pastDayField().required('Enter the first day'),
  endsOn: dayField()
    .transform((day: unknown) => (day === '' ? null : day))
    .nullable()
    .default(null)
    .test(
      'order',
      'The last day cannot be before the first',
      (day, { parent }) => !day || !(day < (parent as { startsOn: string }).startsOn)
    ),
});

export type HabitInput = InferType<typeof habitSchema>;
