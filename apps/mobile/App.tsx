import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import { keepShellOffline } from '@/services/device/offlineShell';
import { createStore } from '@/store';
import { syncInBackground } from '@/store/background';
import { followOwner } from '@/store/owner';
import { ThemeProvider } from '@/theme';

const { store, persistor } = createStore();
followOwner(store);
keepShellOffline();
syncInBackground(store, persistor);

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ErrorBoundary>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <RootNavigator />
            </PersistGate>
          </Provider>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
