import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { trackConnectivity } from "../api/connectivity";
import { persistOptions } from "../api/offlineCache";
import { queryClient } from "../api/queryClient";
import { applyLanguage, useCurrentLanguageStore } from "../state/language";
import { restorePersistedStores } from "../state/persistence";
import { resumeReload } from "../state/reload";
import { setToken, subscribeToSignOut, useSessionStore } from "../state/session";
import { closeWorkspace, useWorkspaceStore } from "../state/workspace";
import { fontFiles } from "../theme";

SplashScreen.preventAutoHideAsync();

async function clearUserData(files) {
  // An open storefront keeps its public profile, unless that was fetched for the customer's address.
  const isPersonal = ({ queryKey: [operationId, params] }) =>
    operationId !== "getStorefront" || params.lat !== undefined;
  queryClient.removeQueries({ predicate: isPersonal });
  if (useWorkspaceStore.getState().workspace?.type !== "storefront") closeWorkspace();
  await Promise.all([persistOptions.persister.removeClient(), files.deleteExports()]);
}

async function restoreState() {
  await restorePersistedStores();
  resumeReload();
  applyLanguage(useCurrentLanguageStore.getState().language);
}

/** Loads fonts, the saved token and saved state behind the splash screen, and returns whether that is done. */
export function useAppStartup({ tokenStorage, files, crashReporter }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    trackConnectivity();
    const steps = [
      loadAsync({ ...fontFiles, ...Ionicons.font }),
      tokenStorage.readToken().then(setToken),
      restoreState(),
    ];
    Promise.all(steps.map((step) => step.catch(crashReporter.recordError))).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [tokenStorage, crashReporter]);

  useEffect(
    () => useSessionStore.subscribe(({ token }) => tokenStorage.writeToken(token).catch(crashReporter.recordError)),
    [tokenStorage, crashReporter],
  );
  useEffect(
    () => subscribeToSignOut(() => clearUserData(files).catch(crashReporter.recordError)),
    [files, crashReporter],
  );

  return isReady;
}
