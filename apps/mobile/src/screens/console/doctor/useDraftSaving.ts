import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { messageOf } from '@/services/apiError';
import { actOnCase } from '@/services/doctorConsole';
import type { SavedDraft } from '@vena/core/doctor';

const PAUSE_MS = 600;

/** Saves to the server in each pause of typing, in order, and on leaving. Returns how that stands. */
export function useDraftSaving(
  testId: string,
  subscribe: UseFormReturn<SavedDraft>['subscribe']
): { text: string; failed?: boolean } {
  const [status, setStatus] = useState<ReturnType<typeof useDraftSaving>>({
    text: 'Not sent. The member sees nothing until you send it.',
  });
  useEffect(() => {
    let unsaved: SavedDraft | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let saving = Promise.resolve();
    function save(): void {
      const draft = unsaved;
      unsaved = undefined;
      if (!draft) return;
      saving = saving
        .then(() => actOnCase(testId, 'saveDraft', draft))
        .then(
          () => void (unsaved ?? setStatus({ text: 'Draft saved' })),
          (error: unknown) =>
            setStatus({ text: `The draft is not saved. ${messageOf(error)}`, failed: true })
        );
    }
    let last: string | undefined;
    const stop = subscribe({
      formState: { values: true },
      callback({ values, name }) {
        const text = JSON.stringify(values);
        if (!name || text === last) return;
        last = text;
        unsaved = values;
        setStatus({ text: 'Saving…' });
        clearTimeout(timer);
        timer = setTimeout(save, PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
      save();
    };
  }, [testId, subscribe]);
  return status;
}
