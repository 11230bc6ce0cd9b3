import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export const MAIN_KEY = 'Ctrl+Enter';

/** Runs the screen's main action on Ctrl+Enter or Cmd+Enter. Holding the keys does not repeat it. */
export function useMainKey(action: (() => unknown) | null): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    // Else the button that has the focus would be pressed as well.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) void action?.();
  });
  useEffect(() => {
    if (!focused) return undefined;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [focused]);
}
