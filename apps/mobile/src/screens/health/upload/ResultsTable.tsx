import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useFieldArray, useWatch } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  DayField,
  FieldError,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { useSchemaForm, useToday, useUnits } from '@/hooks';
import { formatDay } from '@vena/core/dates';
import type { MarkerCode } from '@vena/core/markers';
import { testSchema, type TestInput } from '@vena/core/results';
import { conversionFor, displayUnit } from '@vena/core/units';
import type { UnreadRow } from '@vena/core/uploads';

import { splitSign, type TableValues, type TestDraft } from './draft';
import { DrawContextFields } from './DrawContextFields';
import { MarkerPicker } from './MarkerPicker';
import { OtherResults } from './OtherResults';
import { ResultRow } from './ResultRow';
import { RowSheet } from './RowSheet';

/** Why saving must wait, since the row at fault may be off the screen. */
function describeObstacle(doubts: number, invalid: boolean): string | null {
  if (doubts) return `Check the ${doubts === 1 ? 'row' : `${doubts} rows`} marked in yellow first.`;
  return invalid ? 'Nothing was saved. Correct what is marked above.' : null;
}

interface ResultsTableProps {
  title: string;
  draft: TestDraft;
  pagesUrl: string | null;
  actions?: ReactNode;
  onBack?: () => void;
  onChange: (values: TableValues) => void;
  onConfirm: (test: TestInput) => Promise<void>;
}

export function ResultsTable({
  title,
  draft,
  pagesUrl,
  actions,
  onBack,
  onChange,
  onConfirm,
}: ResultsTableProps): ReactNode {
  const today = useToday();
  const units = useUnits();
  const form = useSchemaForm(testSchema, draft.values);
  const { control, submit, problem, busy, subscribe, getValues, formState } = form;
  const { fields, append, update, remove } = useFieldArray({ control, name: 'results' });
  const doubts = useWatch({
    control,
    name: 'results',
    compute: rows => rows.filter(row => row.doubt).length,
  });
  const [opened, setOpened] = useState<number | null>(null);
  const [picking, setPicking] = useState(false);
  const [describing, setDescribing] = useState(false);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange]
  );

  const unitFor = (code: MarkerCode, printed: string | null) =>
    printed && conversionFor(code, printed) ? printed : '';

  function pick(markerCode: MarkerCode): void {
    setPicking(false);
    if (opened === null) {
      // Where one unit text means different things, none is chosen for the member.
      const unit =
        markerCode === 'UREA' || markerCode === 'LPA' ? '' : displayUnit(markerCode, units);
      append(
        { markerCode, value: '', unit, comparator: null, refLow: '', refHigh: '' },
        { shouldFocus: false }
      );
      setOpened(fields.length);
    } else {
      const row = getValues(`results.${opened}`);
      update(opened, { ...row, markerCode, unit: unitFor(markerCode, row.unit), confirmed: false });
    }
  }

  function map({ name, value, unit, place }: UnreadRow, markerCode: MarkerCode): void {
    append(
      {
        markerCode,
        ...splitSign(value),
        unit: unitFor(markerCode, unit),
        refLow: '',
        refHigh: '',
        printedName: name,
        place,
      },
      { shouldFocus: false }
    );
    setOpened(fields.length);
  }

  const { errors, isSubmitted } = formState;
  const confirm = submit(
    async test => doubts === 0 && onConfirm(testSchema.cast(test, { stripUnknown: true }))
  );
  const footer = (
    <>
      <Notice
        kind="danger"
        text={
          problem ?? (isSubmitted ? describeObstacle(doubts, Object.keys(errors).length > 0) : null)
        }
      />
      <Button label="Confirm results" busy={busy} onPress={confirm} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} actions={actions} onBack={onBack} footer={footer}>
        <Notice
          kind="attention"
          text={
            draft.problem && `${draft.problem.message} You can enter the results by hand below.`
          }
        />
        {draft.warnings.map(({ code, message }) => (
          <Notice key={code} kind="attention" text={message} />
        ))}
        {draft.dateChoices.length > 1 && (
          <ChoiceField
            control={control}
            name="drawnAt"
            label="The report's date reads two ways. Which is it?"
            options={draft.dateChoices.map(day => ({ value: day, label: formatDay(day) }))}
          />
        )}
        <DayField control={control} name="drawnAt" label="Date of the blood draw" max={today} />
        <Section
          title={`${fields.length} ${fields.length === 1 ? 'result' : 'results'}`}
          aside={
            doubts > 0 && <Text type="smallStrong" tone="attention">{`${doubts} to check`}</Text>
          }
        >
          {fields.length > 0 && pagesUrl && (
            <Text type="small" tone="secondary">
              Compare them with your report. Tap a name to see its line.
            </Text>
          )}
          {fields.map(({ id }, index) => (
            <ResultRow key={id} index={index} onOpen={setOpened} />
          ))}
          <FieldError error={errors.results?.root?.message ?? errors.results?.message} />
          <Button
            kind="secondary"
            icon="add"
            label="Add a marker"
            onPress={() => setPicking(true)}
          />
        </Section>
        <OtherResults pagesUrl={pagesUrl} onMap={map} />
        <Section title="About the draw">
          {describing ? (
            <DrawContextFields control={control} />
          ) : (
            <Button
              kind="link"
              icon="add"
              label="Note fasting, training, illness or supplements"
              onPress={() => setDescribing(true)}
            />
          )}
        </Section>
        {picking && <MarkerPicker onPick={pick} onClose={() => setPicking(false)} />}
        {opened !== null && !picking && (
          <RowSheet
            index={opened}
            pagesUrl={pagesUrl}
            onChangeMarker={() => setPicking(true)}
            onClose={() => setOpened(null)}
            onRemove={() => {
              setOpened(null);
              remove(opened);
            }}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
