import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text, Touchable } from '@/components/common';
import { PALETTE, RADIUS, SPACE } from '@/constants';
import { useResource } from '@/hooks';
import { SUGGESTIONS } from '@/services/coach';

interface SuggestionsProps {
  /** Questions that are not offered again. */
  asked: string[];
  count: number;
  onAsk: (question: string) => void;
}

export function Suggestions({ asked, count, onAsk }: SuggestionsProps): ReactNode {
  const { data } = useResource(SUGGESTIONS);
  const questions = (data?.items ?? [])
    .filter(question => !asked.includes(question))
    .slice(0, count);
  return (
    <Column role="group" aria-label="Suggested questions" gap="sm" alignItems="flex-end">
      {questions.map(question => (
        <Touchable key={question} onPress={() => onAsk(question)} style={styles.question}>
          <Text type="small" tone="mint">
            {question}
          </Text>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: PALETTE.featureLine,
    backgroundColor: PALETTE.inset,
  },
});
