import { addDays, dayIn, type Day } from '@vena/core/dates';
import { isRetestDone, linkToThread } from '@vena/core/doctor';
import { isRecentDraw } from '@vena/core/results';

import { writeAs, type Scope } from '../access';
import { notify } from '../notifications';
import type { Services } from '../services';
import { loadTests } from '../tests';
import { announceChange, findCase, loadCases, saveCase, type Case } from './cases';

const REMINDER_DAYS_BEFORE = 3;

/** At noon UTC the day before has ended in every time zone. */
function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00Z`);
}

export function scheduleRetest(current: Case, now: Date): void {
  const day = current.thread && !current.thread.retestDone && current.thread.retestDate;
  const reminder = day ? noonOf(addDays(day, -REMINDER_DAYS_BEFORE)) : null;
  current.retestAt = day ? noonOf(addDays(day, 1)) : null;
  current.remindAt = reminder && reminder > now ? reminder : null;
}

/** Closes the retests that the member's tests now hold, and reopens one whose test is gone. */
export async function updateRetests(member: Scope): Promise<void> {
  const cases = (await loadCases(member)).filter(({ thread }) => thread?.retestDate);
  if (cases.length === 0) return;
  const tests = await loadTests(member);
  for (const current of cases) {
    const { thread, summary, testId } = current;
    if (!thread) continue;
    const sentOn = dayIn(member.profile.timeZone, new Date(thread.sentAt));
    // An old report uploaded afterwards is no answer to a request made today.
    const later = tests.filter(
      ({ id, drawnAt }) =>
        id !== testId &&
        drawnAt > summary.drawnAt &&
        !thread.knownTests.includes(id) &&
        isRecentDraw(drawnAt, sentOn)
    );
    const done = isRetestDone(thread.retestMarkers, later);
    if (done === thread.retestDone) continue;
    thread.retestDone = done;
    scheduleRetest(current, member.now);
    await saveCase(member, current);
    announceChange(member);
  }
}

export async function remindOfRetests(services: Services): Promise<void> {
  const due = await services.unrestricted
    .selectFrom('doctorCases')
    .select(['userId', 'testId'])
    .where('remindAt', '<=', services.clock())
    .execute();
  for (const { userId, testId } of due) {
    await writeAs(services, userId, async member => {
      const current = await findCase(member, testId);
      if (!current?.remindAt) return;
      await saveCase(member, { ...current, remindAt: null });
      await notify(member, {
        title: 'A reminder from your doctor',
        body: 'Open Vena to see what is coming up.',
        link: linkToThread(testId),
      });
    });
  }
}
