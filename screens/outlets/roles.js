/** How each member role is drawn. */
export const ROLE_APPEARANCES = {
  admin: { icon: "shield-checkmark-outline", illustration: "star", tone: "primary" },
  manager: { icon: "storefront-outline", illustration: "other", tone: "info" },
  agent: { icon: "bicycle-outline", illustration: "delivery", tone: "success" },
};
