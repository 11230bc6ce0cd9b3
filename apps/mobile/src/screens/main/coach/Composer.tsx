import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { Column, Icon, Input, Notice, Row, Touchable } from '@/components/common';
import { PALETTE, RADIUS } from '@/constants';
import { useDraft } from '@/hooks';
import { MAX_MESSAGE_LENGTH } from '@vena/core/coach';

import type { Coach } from './useCoach';

const MAX_HEIGHT = 132;

export function Composer({
  coach: { reachable, live, problem, ask, stop },
}: {
  coach: Coach;
}): ReactNode {
  const [text = '', setText] = useDraft<string>('coach.message');
  const [height, setHeight] = useState(0);
  const excess = text.length - MAX_MESSAGE_LENGTH;
  const canSend = reachable && !live && text.trim() !== '' && excess <= 0;

  function send(): void {
    if (!canSend) return;
    ask(text.trim());
    setText(null);
  }

  /** With a keyboard, Enter sends and Shift+Enter breaks the line. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  // A phone's field grows with its text; a browser's has to be told.
  const inBrowser = Platform.OS === 'web' && {
    rows: 1,
    onKeyPress: sendOnEnter,
    onContentSizeChange: ({ nativeEvent }: { nativeEvent: { contentSize: { height: number } } }) =>
      setHeight(nativeEvent.contentSize.height),
  };

  return (
    <Column gap="sm">
      <Notice
        kind="attention"
        icon="cloud-offline-outline"
        text={reachable ? null : 'Coach needs a connection'}
      />
      <Notice kind="danger" text={reachable ? problem : null} />
      <Row alignItems="flex-end">
        <Column flex={1} opacity={reachable ? 1 : 0.6}>
          <Input
            unlabelled
            multiline
            label="Message to the coach"
            placeholder="Ask your coach"
            value={text}
            onChangeText={setText}
            editable={reachable}
            aria-disabled={!reachable}
            error={excess > 0 ? `Shorten this by ${excess} characters to send it.` : undefined}
            style={[styles.input, text !== '' && { minHeight: Math.min(height, MAX_HEIGHT) }]}
            {...inBrowser}
          />
        </Column>
        <Touchable
          aria-label={live ? 'Stop' : 'Send'}
          disabled={!live && !canSend}
          onPress={live ? stop : send}
          style={styles.button}
        >
          <Icon name={live ? 'stop' : 'arrow-up'} size={24} tone="ink" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 0, maxHeight: MAX_HEIGHT },
  button: {
    width: 54,
    height: 54,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.mint,
  },
});
