import { useState, type ReactNode } from 'react';

import { Button, DayField, Notice, Screen, Text, TextField } from '@/components/common';
import { useAppDispatch, useSchemaForm } from '@/hooks';
import { blankDraft, draftFromUpload, type TestDraft } from '@/screens/health/upload/draft';
import { DraftEditor } from '@/screens/health/upload/DraftEditor';
import { pickDocuments } from '@/services/device/reportFiles';
import { sendFiles } from '@/services/uploads';
import { sendNow } from '@/store/api/direct';
import { patientSchema, type PatientInput, type StaffOrder } from '@vena/core/shop';

/** First whom the report is about, which the server checks; then the table that members use. */
export function ResultsEntry({
  order,
  onDone,
}: {
  order: StaffOrder;
  onDone: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [started, setStarted] = useState<{ patient: PatientInput; draft: TestDraft }>();
  const { control, submit, problem, busy } = useSchemaForm(patientSchema, {
    name: '',
    birthDate: null,
  });
  const path = `/admin/orders/${order.id}`;

  const start = (makeDraft: () => Promise<TestDraft | null>) =>
    submit(async patient => {
      await dispatch(sendNow('POST', `${path}/patient`, patient));
      const draft = await makeDraft();
      if (draft) setStarted({ patient, draft });
    });

  async function readReport(): Promise<TestDraft | null> {
    const files = await pickDocuments();
    return files.length ? draftFromUpload(await sendFiles(`${path}/uploads`, files)) : null;
  }

  if (started) {
    return (
      <DraftEditor
        title={`Results for ${started.patient.name}`}
        draft={started.draft}
        uploadsUrl={`${path}/uploads`}
        onBack={onDone}
        onDiscard={onDone}
        onConfirm={test =>
          dispatch(sendNow('POST', `${path}/results`, { ...test, patient: started.patient })).then(
            onDone
          )
        }
      />
    );
  }
  return (
    <Screen title="Enter results" onBack={onDone}>
      <Text tone="secondary">{`Copy these from the laboratory's report. They must match the profile of ${order.memberEmail}.`}</Text>
      <TextField control={control} name="name" label="Name on the report" autoComplete="off" />
      <DayField control={control} name="birthDate" label="Birth date on the report" />
      <Notice kind="danger" text={problem} />
      <Button
        icon="document-text-outline"
        label="Read the report"
        busy={busy}
        onPress={start(readReport)}
      />
      <Button
        kind="secondary"
        label="Enter by hand"
        disabled={busy}
        onPress={start(() => Promise.resolve(blankDraft()))}
      />
    </Screen>
  );
}
