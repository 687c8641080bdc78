export const trackingScreens = {};
