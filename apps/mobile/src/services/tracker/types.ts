import type { Fix } from '@vena/core/tracker';

export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface Strap {
  /** Asks for Bluetooth, and gives the id of the first strap in reach. Throws with the cause if none. */
  find: () => Promise<string>;
  /** Reports null while the strap is lost, and reconnects. Returns the way to stop. */
  listen: (id: string, onRate: (rate: number | null) => void) => () => void;
}
