import Ionicons from '@expo/vector-icons/Ionicons';
import { TamaguiProvider } from '@tamagui/core';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { FONT_FILES } from './fonts';
import { tamagui } from './tamagui';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [loaded, failed] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  // A browser swaps the fonts in when they come; a phone would keep the fallback's measurements.
  if (!loaded && !failed && Platform.OS !== 'web') return null;
  return (
    <TamaguiProvider config={tamagui} defaultTheme="dark">
      <StatusBar style="light" />
      {children}
    </TamaguiProvider>
  );
}
