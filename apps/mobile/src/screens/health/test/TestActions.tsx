import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, Confirm, FormSheet, ListRow, Notice, Section } from '@/components/common';
import { useAccount, useEdit, useResource, useSchemaForm, useTask, useToday } from '@/hooks';
import { DrawContextFields } from '@/screens/health/upload/DrawContextFields';
import { comparisonResource, deleteTest, noteDrawContext, TEST_SUMMARIES } from '@/services/body';
import { printPage } from '@/services/device/printer';
import { describeContext } from '@vena/core/body';
import { writeDoctorSummary } from '@vena/core/print';
import { testSchema } from '@vena/core/results';
import type { TestView } from '@vena/core/tests';

const CONTEXT_SCHEMA = testSchema.pick(['context']);

function ContextSheet({ test, onClose }: { test: TestView; onClose: () => void }): ReactNode {
  const edit = useEdit();
  const form = useSchemaForm(CONTEXT_SCHEMA, { context: { ...test.context } });
  const save = form.submit(async ({ context }) => {
    await edit(noteDrawContext(test.id, context));
    onClose();
  });
  return (
    <FormSheet title="About this draw" form={form} onSave={save} onClose={onClose}>
      <DrawContextFields control={form.control} />
    </FormSheet>
  );
}

export function TestActions({ test }: { test: TestView }): ReactNode {
  const navigation = useNavigation();
  const { navigate } = navigation;
  const [profile, today, edit, task] = [useAccount(), useToday(), useEdit(), useTask()];
  const tests = useResource(TEST_SUMMARIES).data?.items ?? [];
  const previous = tests.find(other => other.drawnAt < test.drawnAt);
  const comparison = useResource(previous ? comparisonResource(test.id, previous.id) : null).data;
  const [sheet, setSheet] = useState<'context' | 'delete' | null>(null);
  const { id, fileId } = test;

  async function remove(): Promise<void> {
    await edit(deleteTest(id));
    navigation.goBack();
  }

  return (
    <Section title="This test">
      <ListRow
        icon="print-outline"
        title="Summary for my own doctor"
        detail="One page, as a PDF"
        onPress={() =>
          task.run(() => printPage(writeDoctorSummary({ test, profile, comparison, today })))
        }
      />
      <ListRow
        icon="water-outline"
        title="About this draw"
        detail={describeContext(test.context)}
        onPress={() => setSheet('context')}
      />
      {tests.length > 1 && (
        <ListRow
          icon="git-compare-outline"
          title="Compare with another test"
          onPress={() => navigate('Compare', { id })}
        />
      )}
      {fileId && (
        <ListRow
          icon="document-outline"
          title="See the original report"
          onPress={() => navigate('Original', { fileId })}
        />
      )}
      {test.source === 'upload' && (
        <ListRow
          icon="create-outline"
          title="Correct this test"
          onPress={() => navigate('EditTest', { id })}
        />
      )}
      <Notice kind="danger" text={task.problem} />
      <Button
        kind="danger"
        compact
        label="Delete this test"
        disabled={task.busy}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'context' && <ContextSheet test={test} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <Confirm
          title="Delete this test?"
          text="Its results, its report and any doctor’s messages about it are removed for good."
          action="Delete"
          onConfirm={() => task.run(remove)}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
