import type { Profile } from '../account';
import type { Day } from '../dates';
import type { DoctorThread } from '../doctor';
import type { Habit } from '../habits';
import type { CycleView } from '../journey';
import type { InterpretedTest } from '../results';
import type { PlanSession } from '../training';
import type { WearableDay } from '../wearables';

export interface Memory {
  id: string;
  /** One lasting fact, or the gist of an earlier conversation, in plain English. */
  summary: string;
}

/** How far back a record's wearable days reach. */
export const WEARABLE_DAYS = 180;

/** What the knowledge base, the coach and the Journey know of a member. */
export interface MemberRecord {
  /** In the member's time zone. */
  today: Day;
  profile: Profile;
  /** Oldest draw first. */
  tests: InterpretedTest[];
  /** Oldest day first; null without the wearables consent. */
  wearables: WearableDay[] | null;
  habits: Habit[];
  memories: Memory[];
  /** Letters from doctors. Only the coach loads them. */
  letters?: DoctorThread[];
  /** The latest Journey cycle. Only the coach loads it. */
  journey?: CycleView | null;
  /** This week's training, earliest first. Only the coach loads it. */
  sessions?: PlanSession[];
}
