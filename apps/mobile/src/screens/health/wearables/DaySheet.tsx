import type { ReactNode } from 'react';

import { DayField, FormSheet, TextField } from '@/components/common';
import { useEdit, useSchemaForm, useToday } from '@/hooks';
import { saveWearableDay } from '@/services/wearables';
import { formatDay } from '@vena/core/dates';
import {
  readTypedDay,
  typedDaySchema,
  writeTypedDay,
  type WearableDay,
} from '@vena/core/wearables';

/** Adds a day's readings, or corrects those of `day`. */
export function DaySheet({ day, onClose }: { day?: WearableDay; onClose: () => void }): ReactNode {
  const today = useToday();
  const edit = useEdit();
  const form = useSchemaForm(typedDaySchema, { date: day?.date ?? today, ...writeTypedDay(day) });
  const { control } = form;
  const save = form.submit(async typed => {
    const input = readTypedDay(typed, day);
    if (!input && !day) return form.setError('root', { message: 'Enter at least one reading.' });
    if (input) await edit(saveWearableDay(input));
    onClose();
  });
  return (
    <FormSheet
      title={day ? formatDay(day.date) : 'Enter a day'}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      {!day && <DayField control={control} name="date" label="Day" max={today} />}
      <TextField
        control={control}
        name="sleep"
        label="Sleep (hours)"
        hint="Such as 7:30 or 7.5"
        keyboardType="numbers-and-punctuation"
      />
      <TextField control={control} name="hrvMs" label="HRV (ms)" inputMode="decimal" />
      <TextField
        control={control}
        name="restingHr"
        label="Resting pulse (bpm)"
        inputMode="numeric"
      />
      <TextField control={control} name="steps" label="Steps" inputMode="numeric" />
    </FormSheet>
  );
}
