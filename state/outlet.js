import { createPersistedStore } from "./persistence";
import { useMembership } from "./store";

const useOutletIdsByStore = createPersistedStore("outlet", {});

/** Returns a manager's own outlet id, or an admin's selection. It is undefined for "All outlets". */
export function useSelectedOutletId() {
  const { store, outletId } = useMembership();
  const selectedOutletId = useOutletIdsByStore((outletIds) => outletIds[store.id]);
  return outletId ?? selectedOutletId;
}

export function selectOutlet(storeId, outletId) {
  useOutletIdsByStore.setState({ [storeId]: outletId });
}
