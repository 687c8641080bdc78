export const promotionScreens = {};
