import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, EmptyState, Screen, Skeleton } from '@/components/common';
import { CriticalNotice } from '@/components/health/CriticalNotice';
import { useAccount, useAppSelector, useDraft, useEdit } from '@/hooks';
import { interpretTest, type TestInput } from '@vena/core/results';

import type { TestDraft } from './draft';
import { DraftEditor } from './DraftEditor';
import { ReportSource } from './ReportSource';

const DRAFT_KEY = 'upload';

/** A dangerous value must not wait for a connection, so the device judges the test too. */
function WaitingTest({ test }: { test: TestInput & { id: string } }): ReactNode {
  const account = useAccount();
  const { results, drawnAt } = interpretTest(
    { ...test, context: { ...test.context, pregnant: test.context.pregnant ?? account.pregnant } },
    account
  );
  return <CriticalNotice results={results.map(result => ({ ...result, drawnAt }))} />;
}

export function UploadScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useEdit();
  const [draft, keep] = useDraft<TestDraft>(DRAFT_KEY);
  const [confirming, setConfirming] = useState(false);
  const waiting = useAppSelector(({ outbox }) =>
    outbox.edits.find(edit => edit.draftKey === DRAFT_KEY)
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
        <WaitingTest test={waiting.body as TestInput & { id: string }} />
        <EmptyState
          icon="cloud-upload-outline"
          title="Saved on this device"
          text="Your test goes to Vena as soon as there is a connection. If your report flags a result or you feel unwell, do not wait for that."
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
