import { isDeepStrictEqual } from 'node:util';

import { describeFindings, findForReview, type Findings } from '@vena/core/doctor';
import type { SeriesCode } from '@vena/core/markers';
import type { TestStatus } from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';

import type { Scope } from '../access';
import { setTestStatus } from '../tests';
import { announceChange, findCase, saveCase, type Case } from './cases';
import { alertDoctors } from './doctors';
import { loadFlaggedMarkers } from './flaggedMarkers';

function startCase(test: SavedTest, fingerprint: string): Case {
  return {
    testId: test.id,
    summary: {
      drawnAt: test.drawnAt,
      findings: [],
      reviewed: [],
      byHand: [],
      critical: false,
      emergency: false,
      changed: false,
      withdrawn: false,
      revision: 0,
      fingerprint,
      takenUpBy: null,
      notes: [],
    },
    draft: null,
    thread: null,
    claimedBy: null,
    claimedUntil: null,
    reviewAt: null,
    repliedAt: null,
    unreadAt: null,
    retestAt: null,
    remindAt: null,
  };
}

/** The values and their verdicts. A new name, or a note on the draw that moves no flag, leaves it as it is. */
function fingerprintOf(member: Scope, { drawnAt, results, others }: SavedTest): string {
  const telling = results
    .filter(result => !result.calculated || result.markerCode === 'EGFR')
    .map(({ series, siValue, comparator, flag, critical, guideline }) =>
      [series, siValue, comparator, flag, critical, Boolean(guideline)].join()
    );
  return member.blind(JSON.stringify([drawnAt, telling.sort(), others]));
}

export function findingsOf(test: SavedTest, { summary }: Case): Findings {
  return findForReview(test, [], summary.reviewed);
}

export async function removeCase(member: Scope, testId: string): Promise<void> {
  await member.deleteFrom('doctorCases').where('testId', '=', testId).execute();
  announceChange(member);
}

async function moveTest(member: Scope, test: SavedTest, status: TestStatus): Promise<void> {
  if (test.status !== status) await setTestStatus(member, test.id, status);
}

/** Brings a test's case into line with its results: opens it, updates it, or drops one that nobody took up. */
export async function assessTest(
  member: Scope,
  test: SavedTest,
  flagged?: SeriesCode
): Promise<void> {
  const existing = await findCase(member, test.id);
  const fingerprint = fingerprintOf(member, test);
  const current = existing ?? startCase(test, fingerprint);
  const before = current.summary;
  const corrected = before.fingerprint !== fingerprint;
  const byHand =
    flagged && !before.reviewed.includes(flagged) ? [...before.byHand, flagged] : before.byHand;
  if (existing && !corrected && isDeepStrictEqual(byHand, before.byHand)) return;

  const found = findForReview(test, await loadFlaggedMarkers(member), byHand);
  const findings = describeFindings(found);
  if (findings.length === 0 && !before.takenUpBy) {
    if (existing) await removeCase(member, test.id);
    return moveTest(member, test, 'resulted');
  }
  const critical = found.results.some(result => result.critical);
  if (critical && !(before.critical && current.reviewAt)) await alertDoctors(member);
  current.summary = {
    ...before,
    findings,
    byHand,
    critical,
    fingerprint,
    drawnAt: test.drawnAt,
    reviewed: found.results.map(result => result.series),
    changed: before.changed || corrected,
    withdrawn: false,
    revision: before.revision + 1,
  };
  if (corrected && current.thread) current.thread.testChange = 'corrected';
  current.reviewAt ??= member.now;
  await saveCase(member, current);
  await moveTest(member, test, 'in_review');
  announceChange(member);
}

/** A deleted test takes its case with it, unless a doctor has taken that up and must be told. */
export async function withdrawCase(member: Scope, testId: string): Promise<void> {
  const current = await findCase(member, testId);
  if (!current) return;
  const { summary, thread } = current;
  if (!summary.takenUpBy) return removeCase(member, testId);
  await saveCase(member, {
    ...current,
    summary: {
      ...summary,
      findings: [],
      reviewed: [],
      byHand: [],
      fingerprint: '',
      withdrawn: true,
      revision: summary.revision + 1,
    },
    draft: null,
    thread: thread && { ...thread, testChange: 'deleted' },
    reviewAt: current.reviewAt ?? member.now,
  });
  announceChange(member);
}
