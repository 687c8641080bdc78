export const marketingScreens = {};
