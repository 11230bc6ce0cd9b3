import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks';
import { signOut } from '@/store/api/session';

const IDLE_MS = 15 * 60_000;
const CHECK_EVERY_MS = 5000;
const ACTIVITY = ['pointerdown', 'keydown', 'wheel'] as const;
/** Stored, so that tabs share it and a console that was merely closed does not reopen hours later. */
const KEY = 'vena.console.activeAt';

function hasIdled(): boolean {
  return Date.now() - Number(localStorage.getItem(KEY) ?? Date.now()) > IDLE_MS;
}

/** Signs out after 15 minutes without input. True from then on, when nothing may be shown. */
export function useIdleSignOut(): boolean {
  const dispatch = useAppDispatch();
  const [idle, setIdle] = useState(hasIdled);
  useEffect(() => {
    if (idle) {
      void dispatch(signOut());
      return () => localStorage.removeItem(KEY);
    }
    // The first touch after a computer wakes can come before the timer.
    const touch = (): void =>
      hasIdled() ? setIdle(true) : localStorage.setItem(KEY, String(Date.now()));
    const listening = new AbortController();
    for (const event of ACTIVITY)
      window.addEventListener(event, touch, {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    const timer = setInterval(() => setIdle(hasIdled()), CHECK_EVERY_MS);
    touch();
    return () => {
      listening.abort();
      clearInterval(timer);
      if (!hasIdled()) localStorage.removeItem(KEY);
    };
  }, [dispatch, idle]);
  return idle;
}
