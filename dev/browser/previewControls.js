import { onlineManager } from "@tanstack/react-query";

import { setFontScale } from "./fontScale";
import { queryClient } from "../../api/queryClient";
import { usePendingRouteStore } from "../../state/workspace";

// Without the results of these operations, the navigator closes every screen.
const WORKSPACE_OPERATION_IDS = ["getAccount", "getStorefront"];

function resetScreenData() {
  queryClient.resetQueries({ predicate: ({ queryKey }) => !WORKSPACE_OPERATION_IDS.includes(queryKey[0]) });
}

/** Adds `window.preview`, through which the browser's console and the screenshot scripts put a screen in a state. */
export function installPreviewControls() {
  window.preview = {
    isFetching: () => queryClient.isFetching() > 0,
    openRoute: (route) => usePendingRouteStore.setState({ route }),
    resetScreenData,
    setFontScale,
    setOnline: (isOnline) => onlineManager.setOnline(isOnline),
  };
}
