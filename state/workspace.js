import { create } from "zustand";

import { createPersistedStore } from "./persistence";

/**
 * `workspace` selects the navigator: `{type: "staff", storeId}`, `{type: "storefront", slug}`, `{type: "setup"}` or
 * `{type: "invite", token}`. When it is null, the account decides.
 */
export const useWorkspaceStore = createPersistedStore("workspace", { workspace: null });

/** `route` is a `{name, params}` that the open workspace navigates to as soon as it can. */
export const usePendingRouteStore = create(() => ({ route: null }));

function openWorkspace(workspace, route = null) {
  usePendingRouteStore.setState({ route });
  useWorkspaceStore.setState({ workspace });
}

export function openStaffWorkspace(storeId) {
  openWorkspace({ type: "staff", storeId });
}

export function openStorefront(slug, route) {
  openWorkspace({ type: "storefront", slug }, route);
}

export function openStoreSetup() {
  openWorkspace({ type: "setup" });
}

export function openInvite(token) {
  openWorkspace({ type: "invite", token });
}

export function closeWorkspace() {
  openWorkspace(null);
}
