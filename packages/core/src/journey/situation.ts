import { summariseWearables, type WearablePanel } from '../body';
import { screenMember, type Screening } from '../knowledge';
import type { MemberRecord } from '../member';

/** A member's record, with what every rule of the Journey derives from it. */
export interface Situation {
  member: MemberRecord;
  screening: Screening;
  wearables: WearablePanel | null;
}

export function assess(member: MemberRecord): Situation {
  return {
    member,
    screening: screenMember(member),
    wearables: member.wearables && summariseWearables(member.wearables, member.today),
  };
}
