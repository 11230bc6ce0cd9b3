import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { daysBetween } from '@vena/core/dates';
import type { PrintedTest, TestInput, TestSource, TestStatus } from '@vena/core/results';

import type { Scope } from '../access';
import { invalid, notFound } from '../http';
import { listTests } from './queries';
import { keepUpload, releaseUpload } from '../uploads/storage';

declare module '../access/events' {
  interface MemberEvents {
    testStatusChanged: { testId: string };
  }
}

const MAX_TESTS = 500;
/** A member who is pregnant now is taken to have been so at a draw this recent. */
const RECENT_DRAW_DAYS = 60;

function toPrinted(
  me: Scope,
  { drawnAt, context, results, others }: TestInput,
  wasPregnant?: boolean
): PrintedTest {
  if (me.profile.birthDate && drawnAt < me.profile.birthDate) {
    const message = 'This date is before the birth date in the profile';
    throw invalid('invalid', message, { drawnAt: message });
  }
  // Fixed here, or the end of a pregnancy would change what its tests mean.
  const pregnant =
    context.pregnant ??
    wasPregnant ??
    (me.profile.pregnant && daysBetween(drawnAt, me.today) <= RECENT_DRAW_DAYS);
  return {
    drawnAt,
    context: { ...context, pregnant },
    results: results.map(({ confirmed, ...result }) => result),
    others,
  };
}

/** Returns the test's id. An id that the member has already saved changes nothing. */
export async function saveTest(
  me: Scope,
  input: TestInput & { id?: string },
  source: TestSource = 'upload'
): Promise<string> {
  const id = input.id?.toLowerCase() ?? randomUUID();
  const existing = await listTests(me);
  if (existing.some(test => test.id === id)) return id;
  if (existing.length >= MAX_TESTS)
    throw invalid('too_many_tests', `An account holds at most ${MAX_TESTS} tests.`);
  const saved = await me
    .insertInto('tests', {
      id,
      source,
      status: 'resulted',
      drawnAt: input.drawnAt,
      fileId: input.fileId ? await keepUpload(me, input.fileId) : null,
      content: me.seal(toPrinted(me, input)),
      resultedAt: me.now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!saved) throw notFound();
  await me.emit('testSaved', { testId: id });
  return id;
}

function findRow(me: Scope, id: string) {
  return me
    .selectFrom('tests')
    .select(['source', 'content'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

async function replaceContent(
  me: Scope,
  id: string,
  before: PrintedTest,
  after: PrintedTest
): Promise<void> {
  if (isDeepStrictEqual(before, after)) return;
  await me
    .updateTable('tests')
    .set({ drawnAt: after.drawnAt, content: me.seal(after) })
    .where('id', '=', id)
    .execute();
  await me.emit('testCorrected', { testId: id });
}

/** A test is corrected only by the side that entered it: the member, or the laboratory's staff. */
export async function correctTest(
  me: Scope,
  id: string,
  input: TestInput,
  by: TestSource = 'upload'
): Promise<void> {
  const { source, content } = await findRow(me, id);
  if (source !== by)
    throw invalid('not_correctable', 'Only whoever entered these results can correct them.');
  const before = me.open(content);
  await replaceContent(me, id, before, toPrinted(me, input, before.context.pregnant));
}

export async function noteContext(
  me: Scope,
  id: string,
  context: TestInput['context']
): Promise<void> {
  const before = me.open((await findRow(me, id)).content);
  await replaceContent(me, id, before, { ...before, context: { ...before.context, ...context } });
}

export async function setTestStatus(me: Scope, id: string, status: TestStatus): Promise<void> {
  await me.updateTable('tests').set({ status }).where('id', '=', id).execute();
  await me.emit('testStatusChanged', { testId: id });
}

export async function deleteTest(me: Scope, id: string): Promise<void> {
  const { fileId } = await me
    .deleteFrom('tests')
    .where('id', '=', id)
    .returning('fileId')
    .executeTakeFirstOrThrow(notFound);
  if (fileId && !(await listTests(me)).some(test => test.fileId === fileId))
    await releaseUpload(me, fileId);
  await me.emit('testDeleted', { testId: id });
}
