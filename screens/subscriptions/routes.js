export const subscriptionPlanScreens = {};

export const customerSubscriptionScreens = {};
