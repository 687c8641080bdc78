export const shopScreens = {};

export const customerProfileScreens = {};
