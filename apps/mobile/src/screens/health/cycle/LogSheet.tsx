import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  ChoiceField,
  Notice,
  optionsOf,
  RoundButton,
  Row,
  Text,
} from '@/components/common';
import { CONTENT_WIDTH, PALETTE, SPACE } from '@/constants';
import { useEdit, useSchemaForm } from '@/hooks';
import { logDay } from '@/services/cycle';
import {
  cycleEntrySchema,
  type CycleEntry,
  type CycleEntryInput,
  type Flow,
  type Symptom,
} from '@vena/core/cycle';
import { formatDay, type Day } from '@vena/core/dates';

const FLOWS = optionsOf<Flow>({
  none: 'None',
  spotting: 'Spotting',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
});
const SYMPTOMS = optionsOf<Symptom>({
  cramps: 'Cramps',
  headache: 'Headache',
  tender_breasts: 'Tender breasts',
  backache: 'Backache',
  nausea: 'Nausea',
  bloating: 'Bloating',
  tiredness: 'Tiredness',
});
const MOODS = ['Very low', 'Low', 'Okay', 'Good', 'Great'].map((label, index) => ({
  value: index + 1,
  label,
}));

export function LogSheet({
  date,
  entry,
  onClose,
}: {
  date: Day;
  entry?: CycleEntry;
  onClose: () => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const send = useEdit();
  const { control, submit, problem, busy } = useSchemaForm(cycleEntrySchema, {
    flow: entry?.flow ?? 'none',
    symptoms: entry?.symptoms ?? [],
    mood: entry?.mood ?? null,
  });
  const save = (input: CycleEntryInput | null) => send(logDay(date, input)).then(onClose);
  return (
    <Modal transparent statusBarTranslucent aria-label={formatDay(date)} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={Grip}
            backgroundComponent={null}
            topInset={insets.top + SPACE.xxl}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + SPACE.lg }}
            >
              <Row>
                <Text type="heading" fill>
                  {formatDay(date)}
                </Text>
                <RoundButton bare icon="close" label="Close" onPress={onClose} />
              </Row>
              <ChoiceField control={control} name="flow" label="Flow" options={FLOWS} />
              <ChoiceField
                control={control}
                name="symptoms"
                label="Symptoms"
                options={SYMPTOMS}
                multiple
              />
              <ChoiceField control={control} name="mood" label="Mood" options={MOODS} />
              <Notice kind="danger" text={problem} />
              <Button label="Save" busy={busy} onPress={submit(save)} />
              {entry && (
                <Button kind="link" label="Remove this entry" onPress={submit(() => save(null))} />
              )}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The library's own handle and background claim a slider's role, which they do not fulfil. */
function Grip(): ReactNode {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PALETTE.scrim },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  sheet: { borderTopLeftRadius: 16, borderTopRightRadius: 16, backgroundColor: PALETTE.sheet },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: SPACE.sm,
    borderRadius: 2,
    backgroundColor: PALETTE.muted,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter },
});
