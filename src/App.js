import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NativeViewsContext } from './components/NativeViewsContext';
import { ToastProvider } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { RootStoreContext } from './screens/hooks/useRootStore';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { createRootStore } from './stores/createRootStore';
import { darkTheme, lightTheme, ThemeContext } from './styles';

function AppProviders({ rootStore, children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <RootStoreContext value={rootStore}>
      <I18nextProvider i18n={rootStore.i18n}>
        <ThemeContext value={theme}>
          <NativeViewsContext value={rootStore.platform}>
            <SafeAreaProvider>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              <ToastProvider>{children}</ToastProvider>
            </SafeAreaProvider>
          </NativeViewsContext>
        </ThemeContext>
      </I18nextProvider>
    </RootStoreContext>
  );
}

/** Returns the root component. `platform` holds everything that needs a phone. */
export function createApp(platform) {
  return function App() {
    const [rootStore] = useState(() => createRootStore({ platform }));

    useEffect(() => {
      rootStore.start();
      return () => {
        rootStore.dispose();
      };
    }, [rootStore]);

    // Starting again from Home keeps a faulty scoring screen from reopening in a loop.
    const closeScoring = () => rootStore.authStore.workspace?.scoringStore.close();

    return (
      <AppProviders rootStore={rootStore}>
        <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={closeScoring}>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
