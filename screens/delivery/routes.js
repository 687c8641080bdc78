export const deliveryScreens = {};
