import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { PALETTE } from '@/constants';

/** A title that fades from white to lilac. */
export function BrandTitle({ children }: { children: string }): ReactNode {
  return (
    <MaskedView
      maskElement={
        <Text aria-hidden type="display" centred>
          {children}
        </Text>
      }
    >
      <LinearGradient colors={[PALETTE.text, PALETTE.muted]}>
        <Text type="display" centred style={styles.unseen}>
          {children}
        </Text>
      </LinearGradient>
    </MaskedView>
  );
}

const styles = StyleSheet.create({ unseen: { color: PALETTE.clear } });
