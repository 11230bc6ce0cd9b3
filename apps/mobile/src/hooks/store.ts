import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Edit } from '@/services/resource';
import type { AppDispatch, RootState } from '@/store';
import type { Outcome } from '@/store/api/courier';
import { sendEdit } from '@/store/api/edits';
import { draftDiscarded, draftSaved } from '@/store/slices/drafts';
import type { Account } from '@vena/core/account';
import { dayIn, type Day } from '@vena/core/dates';
import type { UnitSystem } from '@vena/core/units';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens behind the sign-in. */
export function useAccount(): Account {
  const account = useAppSelector(state => state.session.account);
  if (!account) throw new Error('No one is signed in');
  return account;
}

export function useUnits(): UnitSystem {
  return useAppSelector(state => state.session.account?.units ?? 'si');
}

export function useToday(): Day {
  return dayIn(
    useAppSelector(state => state.session.account?.timeZone ?? null),
    new Date()
  );
}

export function useOnline(): boolean {
  return useAppSelector(state => state.requests.online);
}

/** Sends a write through the ordered queue; see `sendEdit`. */
export function useEdit(): <Answer = unknown>(edit: Edit) => Promise<Outcome<Answer>> {
  const dispatch = useAppDispatch();
  return useCallback(edit => dispatch(sendEdit(edit)), [dispatch]);
}

/** Unsent input that survives a restart. Saving null discards it. */
export function useDraft<Draft>(key: string): [Draft | undefined, (draft: Draft | null) => void] {
  const dispatch = useAppDispatch();
  const save = useCallback(
    // A copy, since the store freezes what it holds and a form goes on changing its values.
    (draft: Draft | null) =>
      void dispatch(
        draft === null
          ? draftDiscarded(key)
          : draftSaved({ key, value: JSON.parse(JSON.stringify(draft)) })
      ),
    [dispatch, key]
  );
  return [useAppSelector(state => state.drafts.byKey[key]) as Draft | undefined, save];
}
