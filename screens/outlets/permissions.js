const DEFAULT_PERMISSIONS = ["manage_orders", "manage_stock", "manage_delivery", "reply_to_chat"];
const GRANTABLE_PERMISSIONS = [...DEFAULT_PERMISSIONS, "manage_catalog", "issue_refunds", "view_reports"];

/** Returns the permissions that have an effect in `store`. Services have no stock. */
export function listGrantablePermissions(store) {
  return GRANTABLE_PERMISSIONS.filter((permission) => permission !== "manage_stock" || store.kind === "product");
}

/** Returns the permissions that a new manager's switches start with. */
export function listDefaultPermissions(store) {
  return store.mode === "multi" ? [...DEFAULT_PERMISSIONS, "manage_catalog"] : DEFAULT_PERMISSIONS;
}
