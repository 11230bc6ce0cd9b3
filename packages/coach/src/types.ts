import type { SeriesCode } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
}

export interface CoachRequest {
  text: string;
  member: MemberRecord;
  /** Oldest first, without `text`. They settle what "it" means, and are never mined for facts. */
  recentTurns: Turn[];
}

export interface CoachReply {
  /** Plain text without the disclaimer. Paragraphs end in a blank line; list items start with "• ". */
  text: string;
  /** The member's markers to show as cards. */
  markers: SeriesCode[];
  /** Ids in the evidence library. */
  sources: string[];
  /** The summaries of new memories. None repeats a memory that the member has. */
  remember: string[];
  /** The ids of memories that the message replaces, ends or asks to delete. */
  forget: string[];
  /** A refusal, a referral or a critical value: a language model must not reword it. */
  fixed: boolean;
}
