import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, FieldError, Row, SplitRow, Text, Touchable } from '@/components/common';
import { PALETTE, RADIUS } from '@/constants';

interface ScaleProps {
  label: string;
  /** A word for each rating, from 1 to 5. */
  words: readonly string[];
  value: number | null;
  onPick: (value: number) => void;
  error?: string;
}

export function Scale({ label, words, value, onPick, error }: ScaleProps): ReactNode {
  return (
    <Column gap="sm">
      <SplitRow>
        <Text type="label">{label}</Text>
        <Text type="small" tone={value ? 'mint' : 'muted'}>
          {value ? words[value - 1] : `${words[0] ?? ''} to ${words.at(-1)?.toLowerCase() ?? ''}`}
        </Text>
      </SplitRow>
      <Row role="radiogroup" aria-label={label}>
        {words.map((word, index) => {
          const on = value === index + 1;
          return (
            <Touchable
              key={word}
              role="radio"
              aria-checked={on}
              aria-label={`${index + 1}, ${word}`}
              style={[styles.point, on && styles.on]}
              onPress={() => onPick(index + 1)}
            >
              <Text type="strong" tone={on ? 'ink' : 'text'} centred>
                {index + 1}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  point: {
    flex: 1,
    minHeight: 48,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: PALETTE.featureLine,
    backgroundColor: PALETTE.inset,
  },
  on: { backgroundColor: PALETTE.mint, borderColor: PALETTE.mint },
});
