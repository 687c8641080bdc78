import { createContext, use } from "react";

import { colors } from "../theme";

export const StoreContext = createContext(null);
export const MembershipContext = createContext(null);
export const PaletteContext = createContext(colors);

/** @returns {import("../api/schema").StoreSummary} the open store, for staff and customers alike */
export function useStore() {
  return use(StoreContext);
}

/** @returns {import("../api/schema").Membership | null} null outside staff screens */
export function useMembership() {
  return use(MembershipContext);
}

/** @param {import("../api/schema").Permission} permission */
export function usePermission(permission) {
  return useMembership()?.permissions.includes(permission) ?? false;
}

/** Returns the colour tokens: the store's brand in a storefront, and purple elsewhere. */
export function usePalette() {
  return use(PaletteContext);
}
