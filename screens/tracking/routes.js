import OrderTrackingScreen from "./OrderTrackingScreen";

export const trackingScreens = { OrderTracking: OrderTrackingScreen };
