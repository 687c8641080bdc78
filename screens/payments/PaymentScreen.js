import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import PaymentActions from "./Payment/PaymentActions";
import PaymentStatus from "./Payment/PaymentStatus";
import PaymentSummary from "./Payment/PaymentSummary";
import BrowsePrompt from "../../components/BrowsePrompt";
import OfflineBanner from "../../components/OfflineBanner";
import CancelOrderButton from "../../components/order/CancelOrderButton";
import HelpButton from "../../components/order/HelpButton";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { SkeletonIntro, SkeletonRows } from "../../components/SkeletonShapes";
import { useCustomerOrder } from "../../hooks/useCustomerOrders";
import { useOrderPayment } from "../../hooks/useOrderPayment";

export default function PaymentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { orderId, startImmediately } = route.params;
  const query = useCustomerOrder(orderId);
  const payment = useOrderPayment(orderId, startImmediately);
  const order = query.data;
  const isRemoved = query.error?.status === 404 || order?.paymentState === "failed";
  const isSettled = Boolean(order) && !isRemoved && !order.customerActions.includes("pay");
  // The gateway's page links back to this route, so the route stays until that page has closed.
  const shouldOpenTracking = useIsFocused() && isSettled && !payment.payOrder.isPending;

  useEffect(() => {
    if (shouldOpenTracking) navigation.replace("OrderTracking", { orderId });
  }, [shouldOpenTracking, navigation, orderId]);

  if (isRemoved) {
    return (
      <Screen avoidsKeyboard={false} title={order && t("order.title", { number: order.number })}>
        <BrowsePrompt illustration="orders" title={t("payment.removedTitle")} message={t("tracking.notCharged")} />
      </Screen>
    );
  }
  if (!order || isSettled) {
    return (
      <QueryScreen query={query}>
        <SkeletonIntro />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }

  return (
    <Screen
      avoidsKeyboard={false}
      title={t("order.title", { number: order.number })}
      action={<HelpButton orderId={orderId} compact />}
      footer={<PaymentActions order={order} {...payment} />}
    >
      <OfflineBanner query={query} />
      <PaymentStatus order={order} error={payment.paymentError} />
      <PaymentSummary order={order} />
      <CancelOrderButton order={order} />
    </Screen>
  );
}
