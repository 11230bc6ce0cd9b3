import { useCallback, useState, type ReactNode } from 'react';

import { Confirm, RoundButton } from '@/components/common';
import type { TestInput } from '@vena/core/results';

import type { TableValues, TestDraft } from './draft';
import { ResultsTable } from './ResultsTable';

interface DraftEditorProps {
  title: string;
  draft: TestDraft;
  /** The route under which the report's pages are served. */
  uploadsUrl?: string;
  keep?: (draft: TestDraft) => void;
  onBack?: () => void;
  onDiscard: () => void;
  onConfirm: (test: TestInput) => Promise<void>;
}

/** The table, kept on the device as it is typed. */
export function DraftEditor({
  title,
  draft: current,
  uploadsUrl = '/uploads',
  keep,
  onBack,
  onDiscard,
  onConfirm,
}: DraftEditorProps): ReactNode {
  const [draft] = useState(current);
  const [asking, setAsking] = useState(false);
  const onChange = useCallback(
    (values: TableValues) => keep?.({ ...draft, values }),
    [draft, keep]
  );
  return (
    <>
      <ResultsTable
        title={title}
        draft={draft}
        pagesUrl={draft.fileId && `${uploadsUrl}/${draft.fileId}/pages`}
        actions={
          <RoundButton icon="trash-outline" label="Discard" onPress={() => setAsking(true)} />
        }
        onBack={onBack}
        onChange={onChange}
        onConfirm={test => onConfirm({ ...test, fileId: draft.fileId })}
      />
      {asking && (
        <Confirm
          title="Discard this table?"
          text="What you have entered here will not be saved."
          action="Discard it"
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
