import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Loaded } from '@/components/app/Loaded';
import { Button, Notice, Screen } from '@/components/common';
import { useDraft, useEdit, useResource, useSchemaForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { resource } from '@/services/resource';
import { drawContextSchema, type TestInput } from '@vena/core/results';
import type { TestView } from '@vena/core/tests';

import { draftFromTest, type TestDraft } from './draft';
import { DraftEditor } from './DraftEditor';
import { DrawContextFields } from './DrawContextFields';

const contextForm = object({ context: drawContextSchema });

/** Of a laboratory's test, the member can change only what they know of the draw. */
function ContextEditor({ test }: { test: TestView }): ReactNode {
  const navigation = useNavigation();
  const send = useEdit();
  const { control, submit, problem, busy } = useSchemaForm(contextForm, { context: test.context });
  const save = submit(async ({ context }) => {
    await send({
      method: 'PUT',
      path: `/me/tests/${test.id}/context`,
      body: context,
      label: 'Your note on the draw',
    });
    navigation.goBack();
  });
  return (
    <Screen title="About the draw" footer={<Button label="Save" busy={busy} onPress={save} />}>
      <DrawContextFields control={control} />
      <Notice kind="danger" text={problem} />
    </Screen>
  );
}

function Correction({ test }: { test: TestView }): ReactNode {
  const navigation = useNavigation();
  const send = useEdit();
  const draftKey = `test/${test.id}`;
  const [draft, keep] = useDraft<TestDraft>(draftKey);

  async function confirm(body: TestInput): Promise<void> {
    await send({
      method: 'PUT',
      path: `/me/tests/${test.id}`,
      body,
      label: 'Your correction',
      draftKey,
    });
    navigation.goBack();
  }

  function discard(): void {
    keep(null);
    navigation.goBack();
  }

  return (
    <DraftEditor
      title="Correct this test"
      draft={draft ?? draftFromTest(test)}
      keep={keep}
      onDiscard={discard}
      onConfirm={confirm}
    />
  );
}

export function EditTestScreen({ route }: ScreenProps<'EditTest'>): ReactNode {
  const state = useResource(resource<TestView>(`/me/tests/${route.params.id}`));
  if (!state.data)
    return (
      <Screen title="Correct this test">
        <Loaded state={state}>{() => null}</Loaded>
      </Screen>
    );
  return state.data.source === 'lab' ? (
    <ContextEditor test={state.data} />
  ) : (
    <Correction test={state.data} />
  );
}
