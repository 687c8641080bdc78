import CartScreen from "./CartScreen";
import CheckoutScreen from "./CheckoutScreen";

export const cartScreens = { Cart: CartScreen };

export const checkoutScreens = { Checkout: CheckoutScreen };
