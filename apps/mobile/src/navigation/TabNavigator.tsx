import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common';
import { PALETTE } from '@/constants';
import { TYPE } from '@/theme';

import { TABS } from './registry';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 64;

function BarBackground(): ReactNode {
  return (
    <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill}>
      <View style={styles.tint} />
    </BlurView>
  );
}

/** A browser keeps the other tabs in the page, where the keyboard would still reach them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const behind = !useIsFocused();
  return (
    <View style={styles.scene} {...(Platform.OS === 'web' && { inert: behind })}>
      {children}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: PALETTE.mint,
    tabBarInactiveTintColor: PALETTE.muted,
    tabBarLabelPosition: 'below-icon',
    // Five labels share the width, so they keep their size as the platforms' own tab bars do.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
    tabBarBackground: BarBackground,
  };
  return (
    <Tab.Navigator
      screenOptions={options}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenListeners={{ tabPress: () => void (Platform.OS === 'ios' && selectionAsync()) }}
    >
      {TABS.map(({ name, label, icon, Component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={Component}
          options={{
            title: label,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : (`${icon}-outline` as IconName)}
                size={24}
                tone={focused ? 'mint' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: PALETTE.featureLine,
    elevation: 0,
  },
  scene: { flex: 1 },
  tint: { flex: 1, backgroundColor: PALETTE.tabBar },
  label: { fontFamily: TYPE.caption.fontFamily, fontSize: 12, lineHeight: 16 },
});
