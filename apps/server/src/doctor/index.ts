import { addDays } from '@vena/core/dates';

import type { Scope } from '../access';
import { signal } from '../notifications';
import type { Subject } from '../services';
import { loadTest, loadTests } from '../tests';
import { accessLogRoute } from './accessLog';
import { sendLetter } from './answer';
import { assessTest, withdrawCase } from './assess';
import { caseRoutes } from './caseRoutes';
import { hashNameWords, loadCases } from './cases';
import { viewCase } from './caseView';
import { flaggedMarkerRoutes } from './flaggedMarkers';
import { inboxRoutes } from './inbox';
import { recentTestRoutes } from './recentTests';
import { remindOfRetests, updateRetests } from './retests';

export { loadInbox } from './inbox';

async function followTest(member: Scope, { testId }: { testId: string }): Promise<void> {
  await assessTest(member, await loadTest(member, testId));
  await updateRetests(member);
}

/** The sample member's latest case gets a letter, signed so that nobody takes it for a real doctor's. */
async function answerSampleCase(member: Scope): Promise<void> {
  const [latest] = (await loadCases(member)).sort((a, b) =>
    b.summary.drawnAt.localeCompare(a.summary.drawnAt)
  );
  const draft = latest && (await viewCase(member, member, latest)).suggested;
  if (!draft) return;
  await sendLetter('Sample doctor', member, latest, {
    ...draft,
    questions: ['Which medicines and supplements do you take?'],
    retestDate: addDays(member.today, 84),
  });
}

export const doctor: Subject = {
  routes: [
    ...caseRoutes,
    ...recentTestRoutes,
    ...flaggedMarkerRoutes,
    ...inboxRoutes,
    accessLogRoute,
  ],
  sweep: remindOfRetests,
  on: {
    testSaved: followTest,
    testCorrected: followTest,
    async testDeleted(member, { testId }) {
      await withdrawCase(member, testId);
      await updateRetests(member);
    },
    async profileChanged(member, { before }) {
      const { name, sex, birthDate } = member.profile;
      if (name !== before.name)
        await member
          .updateTable('doctorCases')
          .set({ nameKeys: hashNameWords(member.services, name) })
          .execute();
      // Sex and age choose the ranges, so a result can become flagged, or stop being so.
      if (sex !== before.sex || birthDate !== before.birthDate)
        for (const test of await loadTests(member)) await assessTest(member, test);
    },
    accountDeleting: member => signal(member, 'doctor'),
    sampleCreated: answerSampleCase,
  },
};
