import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, PALETTE, RADIUS, SPACE } from '@/constants';

import { Button, RoundButton } from './Button';
import { Row } from './Stacks';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={styles.sheet}>
          <Row paddingLeft="gutter" paddingRight="sm" paddingTop="between">
            <Text type="heading" fill>
              {title}
            </Text>
            <RoundButton bare icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  text: string;
  /** The label of the button that goes ahead. */
  action: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something is lost. `Alert.alert` would do nothing in a browser. */
export function Confirm({ title, text, action, onConfirm, onClose }: ConfirmProps): ReactNode {
  const goAhead = () => {
    onClose();
    return onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="secondary">{text}</Text>
      <Button kind="danger" label={action} onPress={goAhead} />
      <Button kind="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PALETTE.scrim },
  outside: { flex: 1, minHeight: SPACE.xxl },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '88%',
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: PALETTE.sheet,
  },
  content: { gap: SPACE.between, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
});
