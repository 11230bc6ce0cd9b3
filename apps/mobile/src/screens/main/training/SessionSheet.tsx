import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  DayField,
  FormSheet,
  Notice,
  optionsOf,
  TextField,
} from '@/components/common';
import { useEdit, useSchemaForm, useTask } from '@/hooks';
import { deleteSession, saveSession } from '@/services/training';
import { SESSION_NAMES, sessionSchema, type PlanSession } from '@vena/core/training';

/** Without an id, it is a new session. */
export type SessionDraft = Partial<PlanSession> & Pick<PlanSession, 'date'>;

export function SessionSheet({
  session,
  onClose,
}: {
  session: SessionDraft;
  onClose: () => void;
}): ReactNode {
  const { id, date, type = 'run', targetMin = 30, done = false } = session;
  const [edit, removal] = [useEdit(), useTask()];
  const form = useSchemaForm(sessionSchema, { date, type, targetMin, done });
  const { control } = form;
  const isRest = useWatch({ control, name: 'type' }) === 'rest';
  const save = form.submit(valid =>
    edit(saveSession({ ...valid, id: id ?? randomUUID(), generated: false })).then(onClose)
  );
  return (
    <FormSheet
      title={id ? 'Change a session' : 'Add a session'}
      form={form}
      onSave={save}
      onClose={onClose}
      after={
        id && (
          <Button
            kind="danger"
            compact
            label="Delete session"
            busy={removal.busy}
            onPress={() => removal.run(() => edit(deleteSession(id)).then(onClose))}
          />
        )
      }
    >
      <ChoiceField control={control} name="type" label="Kind" options={optionsOf(SESSION_NAMES)} />
      {!isRest && (
        <TextField control={control} name="targetMin" label="Minutes" inputMode="numeric" />
      )}
      <DayField control={control} name="date" label="Day" />
      <Notice kind="danger" text={removal.problem} />
    </FormSheet>
  );
}
