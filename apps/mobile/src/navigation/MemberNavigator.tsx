import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PALETTE } from '@/constants';

import { FEATURES } from './features';
import { LINKING, preloadScreens, SCREENS } from './registry';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();
const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTE.indigo } };
const MODAL = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };
const PRELOAD_AFTER_MS = 300;

/** The tabs, with whatever features run behind them. */
function Shell(): ReactNode {
  return (
    <>
      <TabNavigator />
      {FEATURES.map(
        ({ background: Background }, index) => Background && <Background key={index} />
      )}
    </>
  );
}

export function MemberNavigator(): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const timer = setTimeout(() => void preloadScreens(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer theme={THEME} linking={LINKING} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Screen name="Tabs" component={Shell} />
        {SCREENS.map(({ name, Component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Component}
            options={modal ? MODAL : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

// Without a flex of its own, a card on the web grows with its content instead of scrolling it.
const styles = StyleSheet.create({ card: { flex: 1 } });
