import { formatDay } from '@vena/core/dates';
import type { ReportReading, UploadWarning } from '@vena/core/uploads';

import type { Scope } from '../access';
import { listTests, loadTest } from '../tests/queries';

/** The same bytes, or another copy of the report: the same day, and most of its values. */
async function findSavedCopy(
  me: Scope,
  { drawnAt, dateChoices, rows }: ReportReading,
  twins: string[]
): Promise<{ id: string; drawnAt: string } | undefined> {
  const tests = await listTests(me);
  const sameFile = tests.find(test => test.fileId && twins.includes(test.fileId));
  if (sameFile) return sameFile;
  for (const test of tests.filter(test => [drawnAt, ...dateChoices].includes(test.drawnAt))) {
    const { results } = await loadTest(me, test.id);
    const repeated = rows.filter(row =>
      results.some(({ markerCode, value }) => markerCode === row.markerCode && value === row.value)
    );
    if (repeated.length > rows.length / 2) return test;
  }
  return undefined;
}

export async function warnAbout(
  me: Scope,
  reading: ReportReading,
  twins: string[]
): Promise<UploadWarning[]> {
  const warnings: UploadWarning[] = [];
  const { birthDate } = me.profile;
  if (birthDate && reading.birthDates.length > 0 && !reading.birthDates.includes(birthDate)) {
    warnings.push({
      code: 'other_birth_date',
      message:
        'The birth date on this report is not the one in your profile. Check that the report is yours.',
    });
  }
  const copy = await findSavedCopy(me, reading, twins);
  if (copy)
    warnings.push({
      code: 'already_saved',
      message: `You seem to have saved this report already, as your test of ${formatDay(copy.drawnAt)}.`,
      testId: copy.id,
    });
  return warnings;
}
