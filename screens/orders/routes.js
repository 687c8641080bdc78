import OrderDetailScreen from "./OrderDetailScreen";

export const orderScreens = { OrderDetail: OrderDetailScreen };
