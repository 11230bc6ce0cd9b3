import type { SeriesCode } from '../markers';
import type { Memory } from '../member';
import type { EmergencyAdvice } from '../safety';

export interface KeptMemory extends Memory {
  createdAt: string;
}

/** A member's message and the coach's reply to it. */
export interface Exchange {
  id: string;
  createdAt: string;
  question: string;
  /** Plain text, without the disclaimer. */
  reply: string;
  /** `stopped` by the member, or `unfinished` because the connection dropped. */
  status: 'finished' | 'stopped' | 'unfinished';
  markers: SeriesCode[];
  /** Ids in the evidence library. */
  sources: string[];
  /** What the coach kept from this message. */
  remembered: Memory[];
  emergency: EmergencyAdvice | null;
}

export type ClientFrame =
  | { type: 'auth'; token: string }
  /** Asking again with the same `id` continues that exchange and adds no other. */
  | { type: 'ask'; text: string; id?: string }
  | { type: 'stop' };

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'delta'; text: string }
  | { type: 'done'; messageId: string; emergency: boolean; exchange: Exchange }
  | { type: 'error'; code: string; message: string };
