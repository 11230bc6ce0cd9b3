import { collectSeries, summariseMarkers } from '@vena/core/body';
import { ageOn } from '@vena/core/dates';
import { draftLetter, QUEUES, type DoctorCase } from '@vena/core/doctor';
import { findPatterns } from '@vena/core/knowledge';

import type { Scope } from '../access';
import { loadTests } from '../tests';
import { describeUpload } from '../uploads';
import { findingsOf } from './assess';
import { loadCases, QUEUE_COLUMNS, viewThread, type Case } from './cases';
import { viewItem } from './queues';

/** Built field by field from tests, threads and the profile, so that nothing else can reach a doctor. */
export async function viewCase(doctor: Scope, member: Scope, current: Case): Promise<DoctorCase> {
  const { name, units, sex, birthDate, conditions, medicines, allergies, pregnant } =
    member.profile;
  const { today, email, now } = member;
  const { summary, testId } = current;
  const tests = await loadTests(member);
  const test = tests.find(({ id }) => id === testId);
  const earlier = tests.filter(({ drawnAt }) => drawnAt < summary.drawnAt);
  const trends = test
    ? summariseMarkers(collectSeries([...earlier, test]), sex).filter(
        ({ latest }) => latest.testId === testId
      )
    : [];
  const waits = QUEUES.flatMap(queue => {
    const since = current[QUEUE_COLUMNS[queue]];
    return since && since <= now ? { queue, since } : [];
  });
  return {
    ...viewItem(doctor, member, current, waits[0]?.since ?? now),
    revision: summary.revision,
    queues: waits.map(({ queue }) => queue),
    member: {
      sex,
      conditions,
      medicines,
      allergies,
      pregnant,
      email,
      today,
      age: birthDate ? ageOn(birthDate, today) : null,
    },
    test: test
      ? {
          ...test,
          originalPages: test.fileId ? (await describeUpload(member, test.fileId)).pageCount : 0,
        }
      : null,
    reviewed: summary.reviewed,
    trends,
    patterns: test
      ? findPatterns(test, member).filter(({ urgency }) => urgency !== 'critical')
      : [],
    suggested: test
      ? draftLetter({
          memberName: name,
          units: units ?? 'si',
          today,
          test,
          findings: findingsOf(test, current),
          trends,
        })
      : null,
    saved: current.draft,
    notes: summary.notes,
    thread: viewThread(current),
    earlierThreads: (await loadCases(member))
      .flatMap(other => (other.testId === testId ? [] : (viewThread(other) ?? [])))
      .sort((a, b) => b.sentAt.localeCompare(a.sentAt)),
  };
}
