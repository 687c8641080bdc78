import "./locales/i18n";

import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { persistOptions } from "./api/offlineCache";
import { queryClient } from "./api/queryClient";
import ErrorBoundary from "./components/ErrorBoundary";
import ToastHost from "./components/ToastHost";
import { useAppStartup } from "./hooks/useAppStartup";
import RootNavigator from "./navigation/RootNavigator";
import { AdaptersContext } from "./state/adapters";

/** @param {{adapters: typeof import("./adapters").nativeAdapters}} props */
export default function App({ adapters }) {
  const isReady = useAppStartup(adapters);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ErrorBoundary onError={adapters.crashReporter.recordError}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <RootNavigator />
              </PersistQueryClientProvider>
            </ErrorBoundary>
            <ToastHost />
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
