import type { Role } from '../account';

/** What a doctor can do to a member's data, in the words that the member reads. */
const DOCTOR_ACTIONS = {
  case_listed: 'Saw your name and flagged results in a list',
  test_listed: 'Saw your results in the list of recent tests',
  case_read: 'Read your results, health profile and messages',
  report_read: 'Looked at the report that you uploaded',
  case_claimed: 'Took up your test',
  case_released: 'Handed your test back to the other doctors',
  draft_saved: 'Worked on a letter',
  letter_sent: 'Sent you a letter',
  message_sent: 'Sent you a message',
  result_flagged: 'Flagged a result for review',
  case_settled: 'Closed a follow-up',
};

export type AuditAction = keyof typeof DOCTOR_ACTIONS;

/** Other staff's actions are named so that they read well as they are, such as `results_entered`. */
export function describeAction(action: string): string {
  const known: Partial<Record<string, string>> = DOCTOR_ACTIONS;
  return known[action] ?? action.replace(/_/g, ' ').replace(/^./, first => first.toUpperCase());
}

/** A staff account may have no name, and its email address is not for members. */
export function nameStaff(role: Role, name: string | null): string {
  return name ?? (role === 'doctor' ? 'A Vena doctor' : 'Vena operations');
}
