import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import {
  Button,
  ChoiceField,
  Confirm,
  DayField,
  FormSheet,
  Notice,
  optionsOf,
  TextField,
} from '@/components/common';
import { useEdit, useSchemaForm, useTask, useToday } from '@/hooks';
import { deleteHabit, saveHabit } from '@/services/habits';
import { habitSchema, type Habit } from '@vena/core/habits';

const KINDS = optionsOf<Habit['kind']>({
  supplement: 'Supplement',
  diet: 'Food',
  training: 'Training',
  fasting: 'Fasting',
  other: 'Other',
});

/** Changes a habit that has an id; otherwise adds one, beginning from what is given. */
export function HabitSheet({
  habit: { id, ...given },
  onClose,
}: {
  habit: Partial<Habit>;
  onClose: () => void;
}): ReactNode {
  const [today, edit, removal] = [useToday(), useEdit(), useTask()];
  const [deleting, setDeleting] = useState(false);
  const form = useSchemaForm(habitSchema, {
    kind: 'supplement',
    name: '',
    actionId: null,
    startsOn: today,
    endsOn: null,
    ...given,
  });
  const { control } = form;
  const save = form.submit(async habit => {
    await edit(saveHabit({ ...habit, id: id ?? randomUUID() }));
    onClose();
  });
  if (id && deleting) {
    return (
      <Confirm
        title="Delete this habit?"
        text="It disappears from your charts. If you only stopped it, give it a last day instead."
        action="Delete"
        onConfirm={() => removal.run(() => edit(deleteHabit(id)).then(onClose))}
        onClose={() => setDeleting(false)}
      />
    );
  }
  return (
    <FormSheet
      title={id ? 'Change a habit' : 'Add a habit'}
      form={form}
      onSave={save}
      onClose={onClose}
      after={
        id && (
          <Button
            kind="danger"
            compact
            label="Delete habit"
            busy={removal.busy}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      <ChoiceField control={control} name="kind" label="Kind" options={KINDS} />
      <TextField control={control} name="name" label="Name" />
      <DayField control={control} name="startsOn" label="First day" max={today} />
      <DayField
        control={control}
        name="endsOn"
        label="Last day"
        hint="Leave it empty while you keep it up"
      />
      <Notice kind="danger" text={removal.problem} />
    </FormSheet>
  );
}
