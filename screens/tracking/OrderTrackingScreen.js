import { useEffect } from "react";

import ClosedOrder from "./OrderTracking/ClosedOrder";
import OpenOrder from "./OrderTracking/OpenOrder";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useCustomerOrder } from "../../hooks/useCustomerOrders";
import { OPEN_STATUSES } from "../../utils/orders";

export default function OrderTrackingScreen({ route, navigation }) {
  const { orderId } = route.params;
  const query = useCustomerOrder(orderId);
  const order = query.data;
  const needsPayment = order?.customerActions.includes("pay");

  useEffect(() => {
    if (needsPayment) navigation.replace("Payment", { orderId });
  }, [needsPayment, navigation, orderId]);

  if (!order || needsPayment) {
    return (
      <Screen>
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[300, 120, 74]} />} />
      </Screen>
    );
  }

  const OrderView = OPEN_STATUSES.includes(order.status) ? OpenOrder : ClosedOrder;
  return <OrderView key={orderId} order={order} query={query} />;
}
