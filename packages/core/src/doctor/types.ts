import type { Profile } from '../account';
import type { MarkerSummary } from '../body';
import type { Day } from '../dates';
import type { MarkerCode, SeriesCode } from '../markers';
import type { InterpretedTest, TestSource, TestStatus } from '../results';

export const URGENCIES = ['routine', 'soon', 'urgent'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface DoctorMessage {
  id: string;
  author: 'doctor' | 'member';
  /** The doctor's name; null for the member. */
  authorName: string | null;
  /** An addendum corrects the letter, which never changes. A question waits for a reply. */
  kind: 'question' | 'addendum' | 'message';
  text: string;
  /** The question that a member's message answers. */
  replyTo: string | null;
  /** The member's words describe an emergency. */
  emergency: boolean;
  createdAt: string;
}

/** Everything that doctor and member have said about one test. */
export interface DoctorThread {
  testId: string;
  drawnAt: Day;
  doctorName: string;
  letter: string;
  urgency: Urgency;
  sentAt: string;
  /** The results that the letter was written about. */
  markers: SeriesCode[];
  retestDate: Day | null;
  retestMarkers: MarkerCode[];
  /** A later test holds the retest's markers. */
  retestDone: boolean;
  unread: boolean;
  /** Oldest first. */
  messages: DoctorMessage[];
}

/** Where a test's review stands, as its member is told. */
export type ReviewState = 'not_needed' | 'no_doctor' | 'waiting' | 'claimed' | 'reviewed';

export const QUEUES = ['review', 'replied', 'unread', 'retest'] as const;
export type QueueName = (typeof QUEUES)[number];

export interface Claim {
  doctorName: string;
  mine: boolean;
  until: string;
}

export interface QueueItem {
  testId: string;
  critical: boolean;
  /** The member's last words describe an emergency. */
  emergency: boolean;
  /** The member corrected the test after it entered the queue. */
  changed: boolean;
  /** The member deleted the test after a doctor had taken it up. */
  withdrawn: boolean;
  memberName: string;
  drawnAt: Day;
  /** Such as "LDL cholesterol 4.2 mmol/L, high". */
  findings: string[];
  waitingSince: string;
  claim: Claim | null;
}

export interface QueueCounts extends Record<QueueName, number> {
  /** Critical values and emergency replies that wait for a doctor. */
  urgent: number;
}

/** A letter while it is being written. */
export interface LetterDraft {
  text: string;
  urgency: Urgency;
  questions: string[];
  retestDate: Day | null;
  retestMarkers: MarkerCode[];
}

/** One case as a doctor sees it. It never holds coach chats, memories or cycle logs. */
export interface DoctorCase extends QueueItem {
  /** Counts the corrections to the test. A letter names the one that it was written about. */
  revision: number;
  member: Pick<Profile, 'sex' | 'conditions' | 'medicines' | 'allergies'> & {
    age: number | null;
    email: string;
  };
  /** Null once withdrawn. */
  test: (InterpretedTest & { source: TestSource; status: TestStatus; hasOriginal: boolean }) | null;
  /** The results that brought the test here. */
  reviewed: SeriesCode[];
  /** Each result of the test, with the points up to its draw. */
  trends: MarkerSummary[];
  patterns: { title: string; text: string }[];
  /** The saved draft, else one made from the findings. */
  draft: LetterDraft;
  thread: DoctorThread | null;
  earlierThreads: DoctorThread[];
}

/** One time that staff read or wrote a member's data. */
export interface AccessEntry {
  id: string;
  staffName: string;
  role: 'doctor' | 'admin';
  action: string;
  at: string;
}

/** Never holds a health value: it may show on a locked screen. */
export interface Notification {
  id: string;
  title: string;
  body: string;
  /** The app's path to open on a tap. */
  link: string;
  createdAt: string;
}
