import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { I18nManager } from "react-native";

import { saveOfflineCache } from "../api/offlineCache";
import { queryClient } from "../api/queryClient";
import { useAdapters } from "../state/adapters";
import { applyLanguage, useCurrentLanguage, useCurrentLanguageStore } from "../state/language";
import { getResumedReload, saveReload } from "../state/reload";
import { usePendingRouteStore } from "../state/workspace";
import { getLanguage } from "../utils/languages";

/** A reload that failed to apply its direction is not repeated. */
function needsReload(language) {
  const { isRightToLeft } = getLanguage(language);
  return isRightToLeft !== I18nManager.isRTL && isRightToLeft !== getResumedReload()?.isRightToLeft;
}

function getOpenRoute(navigationRef) {
  if (!navigationRef.isReady()) return usePendingRouteStore.getState().route;
  const route = navigationRef.getRootState().routes.at(-1);
  const tabName = getFocusedRouteNameFromRoute(route);
  return { name: route.name, params: tabName ? { screen: tabName } : route.params };
}

async function reloadInLanguage(adapters, language, route) {
  const { isRightToLeft } = getLanguage(language);
  // An outdated cached store or account would select the previous language again after the reload.
  await saveOfflineCache(queryClient);
  useCurrentLanguageStore.setState({ language });
  await saveReload({ isRightToLeft, route });
  await adapters.reloadInDirection(isRightToLeft);
}

/**
 * Applies `language`, by reloading the app on the open route if the layout direction must change.
 * Returns false until the workspace's first language is applied.
 */
export function useWorkspaceLanguage(language, navigationRef) {
  const adapters = useAdapters();
  const isApplied = useCurrentLanguage() === language && !needsReload(language);
  const [canRender, setCanRender] = useState(isApplied);
  if (isApplied && !canRender) setCanRender(true);

  const reloadApp = useEffectEvent(() =>
    reloadInLanguage(adapters, language, getOpenRoute(navigationRef)).catch((error) => {
      adapters.crashReporter.recordError(error);
      applyLanguage(language);
      setCanRender(true);
    }),
  );

  useLayoutEffect(() => {
    if (isApplied) return;
    if (needsReload(language)) reloadApp();
    else applyLanguage(language);
  }, [isApplied, language]);

  return canRender;
}
