import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChoiceField,
  Column,
  DayField,
  Notice,
  RoundButton,
  Row,
  SplitRow,
  Text,
  TextField,
} from '@/components/common';
import { useSchemaForm } from '@/hooks';
import { addDays } from '@vena/core/dates';
import {
  LETTER_TEMPLATES,
  letterSchema,
  MAX_QUESTIONS,
  URGENCIES,
  URGENCY_TEXTS,
  type DoctorCase,
  type LetterDraft,
  type LetterInput,
  type LetterTemplate,
  type SavedDraft,
} from '@vena/core/doctor';
import { MARKER_CODES, MARKERS } from '@vena/core/markers';

import { MAIN_KEY, useMainKey } from '../useMainKey';
import { LetterPreview } from './LetterPreview';
import { useDraftSaving } from './useDraftSaving';

const URGENCY_OPTIONS = URGENCIES.map(value => ({ value, label: URGENCY_TEXTS[value].name }));
const RETEST_WEEKS = [1, 2, 6, 12, 26];

function RetestFields({
  control,
  current,
}: {
  control: Control<SavedDraft>;
  current: DoctorCase;
}): ReactNode {
  const [date, chosen] = useWatch({ control, name: ['retestDate', 'retestMarkers'] });
  const [all, setAll] = useState(false);
  const { today } = current.member;
  const waits = RETEST_WEEKS.map(weeks => ({
    value: addDays(today, weeks * 7),
    label: `${weeks} ${weeks === 1 ? 'week' : 'weeks'}`,
  }));
  const offered = MARKER_CODES.filter(
    code => all || chosen.includes(code) || current.suggested?.retestMarkers.includes(code)
  );
  return (
    <>
      <ChoiceField
        control={control}
        name="retestDate"
        label="Retest in"
        options={[{ value: null, label: 'No retest' }, ...waits]}
      />
      {date ? (
        <>
          <DayField control={control} name="retestDate" label="Retest date" min={today} />
          <ChoiceField
            multiple
            control={control}
            name="retestMarkers"
            label="Markers to retest"
            options={offered.map(value => ({ value, label: MARKERS[value].name }))}
          />
          <Row>
            <Button
              kind="link"
              label={all ? 'Show fewer markers' : 'Show all markers'}
              onPress={() => setAll(!all)}
            />
          </Row>
        </>
      ) : null}
    </>
  );
}

interface LetterFormProps {
  current: DoctorCase;
  suggested: LetterDraft;
  locked: boolean;
}

export function LetterForm({ current, suggested, locked }: LetterFormProps): ReactNode {
  const initial: SavedDraft = current.saved ?? { ...suggested, revision: current.revision };
  const { control, submit, subscribe, setValue, getValues } = useSchemaForm(letterSchema, initial);
  const [questions, revision] = useWatch({ control, name: ['questions', 'revision'] });
  const [previewed, setPreviewed] = useState<LetterInput | null>(null);
  const status = useDraftSaving(current.testId, subscribe);
  const stale = revision !== current.revision;
  const ready = !locked && !stale;
  const preview = submit(setPreviewed);
  useMainKey(ready && !previewed ? preview : null);

  function addTemplate(template: LetterTemplate): void {
    // Before the closing line, where there still is one.
    const paragraphs = getValues('text').trimEnd().split('\n\n');
    const closes = paragraphs.at(-1) === suggested.text.split('\n\n').at(-1);
    paragraphs.splice(paragraphs.length - Number(closes), 0, template.text);
    setValue('text', paragraphs.join('\n\n').trim());
    setValue(
      'questions',
      [...new Set([...questions, ...template.questions])].slice(0, MAX_QUESTIONS)
    );
  }

  function startAgain(): void {
    setValue('text', suggested.text);
    setValue('urgency', suggested.urgency);
    setValue('retestMarkers', suggested.retestMarkers);
    setValue('revision', current.revision);
  }

  return (
    <>
      {stale && (
        <Notice
          kind="attention"
          title="This draft is older than the findings"
          text="Its numbers may no longer be right."
        >
          <Row gap="lg" flexWrap="wrap">
            <Button kind="link" label="Start again from the findings" onPress={startAgain} />
            <Button
              kind="link"
              label="I have checked my text"
              onPress={() => setValue('revision', current.revision)}
            />
          </Row>
        </Notice>
      )}
      <TextField
        control={control}
        name="text"
        label="Letter"
        multiline
        editable={!locked}
        style={styles.letter}
      />
      <SplitRow>
        <Column flex={1} minWidth={200}>
          <Text type="small" tone={status.failed ? 'error' : 'secondary'} role="status">
            {status.text}
          </Text>
        </Column>
        <Button
          compact
          label={`Preview (${MAIN_KEY})`}
          spoken="Preview"
          disabled={!ready}
          onPress={preview}
        />
      </SplitRow>
      <Text type="small" tone="secondary">
        Add a template
      </Text>
      <Row flexWrap="wrap">
        {LETTER_TEMPLATES.map(template => (
          <Button
            key={template.title}
            compact
            kind="secondary"
            label={template.title}
            disabled={locked}
            onPress={() => addTemplate(template)}
          />
        ))}
      </Row>
      <ChoiceField control={control} name="urgency" label="Urgency" options={URGENCY_OPTIONS} />
      <RetestFields control={control} current={current} />
      {questions.map((_, index) => (
        <TextField
          key={`${index} of ${questions.length}`}
          control={control}
          name={`questions.${index}`}
          label={`Question ${index + 1}`}
          maxLength={500}
          trailing={
            <RoundButton
              bare
              icon="close"
              label={`Remove question ${index + 1}`}
              onPress={() =>
                setValue(
                  'questions',
                  questions.filter((_question, other) => other !== index)
                )
              }
            />
          }
        />
      ))}
      <Row>
        <Button
          kind="link"
          icon="add"
          label="Add a question"
          disabled={questions.length >= MAX_QUESTIONS}
          onPress={() => setValue('questions', [...questions, ''])}
        />
      </Row>
      {previewed && (
        <LetterPreview current={current} letter={previewed} onClose={() => setPreviewed(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ letter: { minHeight: 340 } });
