import type { Profile, Role } from '../account';
import type { MarkerSummary } from '../body';
import type { Day } from '../dates';
import type { MarkerCode, SeriesCode } from '../markers';
import type { Flag, InterpretedTest, TestSource, TestStatus } from '../results';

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

export type TestChange = 'corrected' | 'deleted';

/** Everything that doctor and member have said about one test. */
export interface DoctorThread {
  testId: string;
  drawnAt: Day;
  doctorName: string;
  letter: string;
  urgency: Urgency;
  sentAt: string;
  /** The test's markers, whose names can be tapped in the letter. */
  markers: SeriesCode[];
  retestDate: Day | null;
  retestMarkers: MarkerCode[];
  /** A later test holds the retest's markers. */
  retestDone: boolean;
  /** What the member did to the test after the letter was written. */
  testChange: TestChange | null;
  unread: boolean;
  /** Oldest first. */
  messages: DoctorMessage[];
}

/** Where a test's review stands, as its member is told. */
export type ReviewState = 'not_needed' | 'no_doctor' | 'waiting' | 'claimed' | 'reviewed';

export interface Review {
  testId: string;
  drawnAt: Day;
  state: Exclude<ReviewState, 'not_needed'>;
}

/** What `GET /me/doctor-threads` returns. */
export interface Inbox {
  /** Unread first, then the latest word first. */
  items: DoctorThread[];
  /** The tests that wait for a doctor. */
  waiting: Review[];
}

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
  /** Of those to review. */
  critical: number;
  /** Of the members' replies. */
  emergencies: number;
}

/** A letter while it is being written. */
export interface LetterDraft {
  text: string;
  urgency: Urgency;
  questions: string[];
  retestDate: Day | null;
  retestMarkers: MarkerCode[];
}

/** With the revision of the case that it was written about. */
export interface SavedDraft extends LetterDraft {
  revision: number;
}

export interface CaseNote {
  queue: QueueName;
  note: string;
  doctorName: string;
  at: string;
}

/** A recent laboratory test, in the list that doctors flag from. */
export interface RecentTest {
  testId: string;
  memberName: string;
  drawnAt: Day;
  hasCase: boolean;
  results: { series: SeriesCode; text: string; flag: Flag | null }[];
}

/** One case as a doctor sees it. It never holds coach chats, memories or cycle logs. */
export interface DoctorCase extends QueueItem {
  /** Counts what the member has done: corrections and replies. A doctor's answer names the one that it saw. */
  revision: number;
  member: Pick<Profile, 'sex' | 'conditions' | 'medicines' | 'allergies' | 'pregnant'> & {
    age: number | null;
    email: string;
    /** In the member's time zone. */
    today: Day;
  };
  /** Null once withdrawn. */
  test:
    (InterpretedTest & { source: TestSource; status: TestStatus; originalPages: number }) | null;
  /** The results that brought the test here. */
  reviewed: SeriesCode[];
  /** Each result of the test, with the points up to its draw. */
  trends: MarkerSummary[];
  patterns: { title: string; text: string }[];
  /** The queues that hold the case now. */
  queues: QueueName[];
  /** Made from the findings as they stand. Null once withdrawn. */
  suggested: LetterDraft | null;
  saved: SavedDraft | null;
  /** How doctors dealt with the case outside the thread. The member does not see these in the app. */
  notes: CaseNote[];
  thread: DoctorThread | null;
  earlierThreads: DoctorThread[];
}

/** One time that staff read or wrote a member's data. */
export interface AccessEntry {
  id: string;
  staffName: string;
  /** Null once the account is gone. */
  role: Role | null;
  action: string;
  /** How often within the hour. */
  times: number;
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
