import { useState } from "react";

import { dismissOrders, useDismissedOrderStore } from "./dismissedOrders";
import NewOrderCard from "./NewOrder/NewOrderCard";
import RejectOrderSheet from "./RejectOrderSheet";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNewOrders } from "../../hooks/useOrders";

/** Rings over every staff screen until each new order is answered, viewed or dismissed. The oldest comes first. */
export default function NewOrderOverlay() {
  const newOrders = useNewOrders();
  const isOnline = useIsOnline();
  const dismissedIds = useDismissedOrderStore(({ orderIds }) => orderIds);
  const [orderToReject, setOrderToReject] = useState(null);
  const waitingOrders = newOrders.filter(({ id }) => !dismissedIds.includes(id));

  return (
    <>
      {isOnline && waitingOrders.length > 0 && orderToReject === null && (
        <NewOrderCard
          order={waitingOrders.at(-1)}
          otherOrderCount={waitingOrders.length - 1}
          onReject={setOrderToReject}
          onDismiss={() => dismissOrders(waitingOrders)}
        />
      )}
      <RejectOrderSheet order={orderToReject} onClose={() => setOrderToReject(null)} />
    </>
  );
}
