import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks';

/** Picks up a workout that the app was ended in, and frees the sensors on signing out. */
export function RecordingKeeper(): null {
  const dispatch = useAppDispatch();
  const underWay = useAppSelector(state => state.tracker.recording !== null);
  useEffect(() => {
    if (!underWay) return;
    const loading = import('@/store/api/tracker');
    void loading.then(({ reviveRecording }) => dispatch(reviveRecording()));
    return () => void loading.then(({ releaseSensors }) => dispatch(releaseSensors()));
  }, [dispatch, underWay]);
  return null;
}
