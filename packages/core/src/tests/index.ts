import type { Pattern, Recommendation } from '../knowledge';
import type { InterpretedTest, TestSource, TestStatus } from '../results';

/** A test as it is kept, with its results judged for the member's present profile. */
export interface SavedTest extends InterpretedTest {
  source: TestSource;
  status: TestStatus;
  /** The upload that it was read from. */
  fileId: string | null;
}

/** What the routes under `/me/tests` return. */
export interface TestView extends SavedTest {
  /** Most important first. */
  recommendations: Recommendation[];
  patterns: Pattern[];
}
