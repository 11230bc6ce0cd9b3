import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen, Skeleton } from '@/components/common';
import { useAppSelector, useDraft, useEdit } from '@/hooks';
import type { TestInput } from '@vena/core/results';

import type { TestDraft } from './draft';
import { DraftEditor } from './DraftEditor';
import { ReportSource } from './ReportSource';

const DRAFT_KEY = 'upload';

export function UploadScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useEdit();
  const [draft, keep] = useDraft<TestDraft>(DRAFT_KEY);
  const [confirming, setConfirming] = useState(false);
  const waiting = useAppSelector(({ outbox }) =>
    outbox.edits.some(edit => edit.draftKey === DRAFT_KEY)
  );

  async function confirm(id: string, test: TestInput): Promise<void> {
    setConfirming(true);
    try {
      const { queued } = await send({
        method: 'POST',
        path: '/me/tests',
        body: { ...test, id },
        label: 'Your test',
        draftKey: DRAFT_KEY,
      });
      if (!queued) navigation.dispatch(StackActions.replace('Test', { id }));
    } finally {
      setConfirming(false);
    }
  }

  if (waiting && !confirming) {
    return (
      <Screen title="Upload results">
        <EmptyState
          icon="cloud-upload-outline"
          title="Saved on this device"
          text="Your test goes to Vena, and is checked for anything urgent, as soon as there is a connection. If your report flags a result or you feel unwell, do not wait for that."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!draft)
    return confirming ? (
      <Screen>
        <Skeleton />
      </Screen>
    ) : (
      <ReportSource onDraft={keep} />
    );
  return (
    <DraftEditor
      key={draft.id}
      title="Check your results"
      draft={draft}
      keep={keep}
      onDiscard={() => keep(null)}
      onConfirm={test => confirm(draft.id, test)}
    />
  );
}
