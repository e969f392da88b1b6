import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { useAppSelector } from './hooks/useAppStore';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import { LoadingScreen } from './screens/LoadingScreen';
import type { Services } from './services';
import { createStore } from './store/createStore';
import { selectHasFirstReadSettled } from './store/selectors/storageSelectors';
import { colors, fontAssets } from './theme';

/** Creates the store outside React, so a run survives Android recreating the root view. */
export function createApp(services: Services) {
  const store = createStore(services);

  return function App() {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <StatusBar style="light" />
                <ToastHost>
                  <AppContent />
                </ToastHost>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    );
  };
}

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const hasFirstReadSettled = useAppSelector(selectHasFirstReadSettled);
  if (!hasFirstReadSettled || !(areFontsLoaded || fontError)) return <LoadingScreen />;

  return (
    <ErrorBoundary renderFallback={(resetError) => <ErrorScreen onReset={resetError} />}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
