import type { Consents, Profile } from '@vena/core/account';

import type { Scope } from './scope';

/** What can happen to a member. A subject adds its own by augmenting this interface. */
export interface MemberEvents {
  testSaved: { testId: string };
  testCorrected: { testId: string };
  /** The row is already gone. */
  testDeleted: { testId: string };
  profileChanged: { before: Profile };
  consentsChanged: { before: Consents };
  /** The rows still exist; they cascade afterwards. */
  accountDeleting: null;
  /** The moment to give the sample member its data. */
  sampleCreated: null;
}

export type Listeners = {
  [Name in keyof MemberEvents]?: (member: Scope, event: MemberEvents[Name]) => void | Promise<void>;
};
