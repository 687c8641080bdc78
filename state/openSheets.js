import { create } from "zustand";

const useOpenSheetStore = create(() => ({ count: 0 }));

export function useIsAnySheetOpen() {
  return useOpenSheetStore(({ count }) => count > 0);
}

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet() {
  useOpenSheetStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheetStore.setState(({ count }) => ({ count: count - 1 }));
}
