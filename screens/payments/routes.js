export const paymentScreens = {};

export const customerPaymentScreens = {};
