/** Each channel's icon, and the field of `getCustomerSummary` that counts the customers it reaches. */
export const CAMPAIGN_CHANNELS = {
  email: { icon: "mail-outline", countField: "optedInCount" },
  push: { icon: "notifications-outline", countField: "customerCount" },
};
