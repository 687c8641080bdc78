import { useEffect } from "react";

import ClosedOrder from "./OrderTracking/ClosedOrder";
import OpenOrder from "./OrderTracking/OpenOrder";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonCoverCards, SkeletonRows } from "../../components/SkeletonShapes";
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
      <QueryScreen query={query}>
        <SkeletonCoverCards count={1} coverHeight={320} />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }

  const OrderView = OPEN_STATUSES.includes(order.status) ? OpenOrder : ClosedOrder;
  return <OrderView key={orderId} order={order} query={query} />;
}
