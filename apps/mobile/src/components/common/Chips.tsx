import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PALETTE, RADIUS, SPACE } from '@/constants';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options from a table of labels, in its order. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  onPick: (value: Value) => void;
  /** Tabs scroll sideways; the others wrap. */
  kind?: 'radio' | 'checkbox' | 'tab';
}

const GROUP_ROLES = { radio: 'radiogroup', checkbox: 'group', tab: 'tablist' } as const;

export function Chips<Value>({
  label,
  options,
  selected,
  onPick,
  kind = 'radio',
}: ChipsProps<Value>): ReactNode {
  const chips = (
    <View
      role={GROUP_ROLES[kind]}
      aria-label={label}
      style={[styles.row, kind !== 'tab' && styles.wrap]}
    >
      {options.map(option => {
        const on = selected.includes(option.value);
        return (
          <Touchable
            key={option.label}
            role={kind}
            {...(kind === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on })}
            onPress={() => onPick(option.value)}
            style={[styles.chip, on && styles.on]}
          >
            <Text type={on ? 'smallStrong' : 'small'} tone={on ? 'ink' : 'text'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (kind !== 'tab') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.gutter}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  gutter: { paddingHorizontal: SPACE.gutter },
  chip: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: PALETTE.featureLine,
    backgroundColor: PALETTE.inset,
  },
  on: { backgroundColor: PALETTE.mint, borderColor: PALETTE.mint },
});
