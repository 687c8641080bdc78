import { createPersistedStore } from "./persistence";
import { usePendingRouteStore } from "./workspace";

const useReloadStore = createPersistedStore("reload", { reload: null });

let resumedReload = null;

/**
 * Saves the `isRightToLeft` that a reload is about to apply, and the `route` to open after it.
 * AsyncStorage writes in order, so the cart and all other state are saved when this resolves.
 */
export async function saveReload(reload) {
  await useReloadStore.setState({ reload });
}

/** Consumes the saved reload, if there is one. Call it at start, after the persisted stores are restored. */
export function resumeReload() {
  resumedReload = useReloadStore.getState().reload;
  if (!resumedReload) return;
  useReloadStore.setState({ reload: null });
  usePendingRouteStore.setState({ route: resumedReload.route });
}

/** Returns the reload that started this run of the app, or null after an ordinary launch. */
export function getResumedReload() {
  return resumedReload;
}
