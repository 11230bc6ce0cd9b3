import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { useAccount, useAppDispatch } from '@/hooks';
import { watchSignals } from '@/services/signals';
import { outdated } from '@/store/slices/requests';

import { ADMIN_CONSOLE } from './admin';
import { DOCTOR_CONSOLE } from './doctor';
import type { ConsoleScreens } from './types';
import { useIdleSignOut } from './useIdleSignOut';

const Stack = createStackNavigator();
/** A busy server signals often, and each look at a list is audited. */
const SETTLE_MS = 500;

function useLiveData(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = watchSignals(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        dispatch(outdated());
      }, SETTLE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [dispatch]);
}

function Navigator({ screens }: { screens: ConsoleScreens }): ReactNode {
  const entries = useMemo(() => Object.entries(screens), [screens]);
  const linking = useMemo(
    () => ({
      prefixes: [],
      config: {
        screens: Object.fromEntries(entries.map(([name, { path }]) => [name, `console/${path}`])),
      },
    }),
    [entries]
  );
  useLiveData();
  return (
    <NavigationContainer theme={DarkTheme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {entries.map(([name, { Component }]) => (
          <Stack.Screen key={name} name={name} component={Component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function StaffConsole(): ReactNode {
  const { role } = useAccount();
  if (useIdleSignOut()) return null;
  return <Navigator screens={role === 'doctor' ? DOCTOR_CONSOLE : ADMIN_CONSOLE} />;
}

const styles = StyleSheet.create({ card: { flex: 1 } });
