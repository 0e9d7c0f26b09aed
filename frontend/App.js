import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { configureApiClient } from './api/client';
import { createPersistOptions, createQueryClient, subscribeToDeviceState } from './api/queryClient';
import ErrorBoundary from './components/ErrorBoundary';
import Toast from './components/Toast';
import RootNavigator from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { restoreAuthState, setTokenStorage, useAuthStore } from './stores/authStore';
import { restorePreferences } from './stores/preferencesStore';
import { FONT_FILES } from './theme/fonts';
import { useColors } from './theme/useColors';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  const userId = useAuthStore((state) => state.userId);
  const colors = useColors();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    configureApiClient(services.apiUrl);
    setTokenStorage(services.tokenStorage);
    Promise.allSettled([restoreAuthState(), restorePreferences()]).then(() => setIsRestored(true));
    return subscribeToDeviceState(services.network);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style={colors.isDark ? 'light' : 'dark'} />
            <ErrorBoundary>
              <AccountScope key={userId} userId={userId} fileStore={services.fileStore} />
            </ErrorBoundary>
            <Toast />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Gives each account its own query cache, so that one account never sees another's data. */
function AccountScope({ userId, fileStore }) {
  const [queryClient] = useState(createQueryClient);
  const persistOptions = useMemo(() => createPersistOptions(fileStore, userId), [fileStore, userId]);
  // Saved data is shown at once and always refetched: a balance may have changed since it was saved.
  const invalidateRestoredQueries = () => void queryClient.invalidateQueries();
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={invalidateRestoredQueries}
    >
      <RootNavigator />
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
