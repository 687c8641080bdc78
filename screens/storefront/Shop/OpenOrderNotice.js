import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { useCustomerOrders } from "../../../hooks/useCustomerOrders";
import { useStore } from "../../../state/store";
import { isAwaitingPayment, OPEN_STATUSES } from "../../../utils/orders";

/** Links to the customer's latest open order. */
export default function OpenOrderNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useStore().fulfillmentType;
  const { data: [order] = [] } = useCustomerOrders({ status: OPEN_STATUSES, limit: 1 });

  if (!order) return null;

  const status = t(isAwaitingPayment(order) ? "order.awaitingPayment" : `order.${order.status}`, { context });
  return (
    <Notice
      tone="primary"
      icon="receipt-outline"
      message={`#${order.number} · ${status}`}
      actionLabel={t("shop.track")}
      onPress={() => navigation.navigate("OrderTracking", { orderId: order.id })}
    />
  );
}
