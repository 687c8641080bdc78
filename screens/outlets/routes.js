export const outletScreens = {};
