import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import ScheduleCard from "./Subscription/ScheduleCard";
import { CancelButton, ScheduleButtons } from "./Subscription/SubscriptionActions";
import { CurrentOrderCard, TermsCard } from "./Subscription/SubscriptionCards";
import SubscriptionCard from "./SubscriptionCard";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import OfflineBanner from "../../components/OfflineBanner";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { SkeletonCoverCards, SkeletonRows } from "../../components/SkeletonShapes";
import { usePlaceSubscriptionOrder, useSubscription } from "../../hooks/useSubscriptions";
import { buildOrderRoute } from "../../utils/orders";

/** With `payImmediately`, as from a payment link, a cycle that awaits payment is ordered without another tap. */
export default function SubscriptionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { subscriptionId, payImmediately } = route.params;
  const query = useSubscription(subscriptionId);
  const subscription = query.data;
  const placeOrder = usePlaceSubscriptionOrder(subscriptionId, (order) => {
    const { name, params } = buildOrderRoute(order);
    navigation.navigate(name, params);
  });
  const openEditor = () => navigation.navigate("SubscriptionEditor", { subscriptionId });

  const followPaymentLink = useEffectEvent(async () => {
    navigation.setParams({ payImmediately: false });
    const { data: currentSubscription } = await query.refetch();
    if (currentSubscription?.payable) placeOrder.mutate();
  });

  useEffect(() => {
    if (payImmediately) followPaymentLink();
  }, [payImmediately]);

  if (!subscription) {
    return (
      <QueryScreen query={query} title={t("subscription.detailTitle")}>
        <SkeletonCoverCards count={1} coverHeight={170} />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }

  const SummaryCard = subscription.status === "active" ? ScheduleCard : SubscriptionCard;
  const isOngoing = subscription.status !== "cancelled";
  const footer = (
    <>
      {subscription.payable && (
        <Button
          label={t(subscription.paymentMethod === "card" ? "subscription.pay" : "checkout.placeOrder")}
          loading={placeOrder.isPending}
          onPress={() => placeOrder.mutate()}
        />
      )}
      <ScheduleButtons subscription={subscription} />
    </>
  );

  return (
    <Screen
      avoidsKeyboard={false}
      title={t("subscription.detailTitle")}
      action={isOngoing && <IconButton icon="create-outline" label={t("common.edit")} onPress={openEditor} />}
      footer={isOngoing && footer}
    >
      <OfflineBanner query={query} />
      <SummaryCard subscription={subscription} />
      {subscription.currentOrder && <CurrentOrderCard order={subscription.currentOrder} />}
      {isOngoing && <TermsCard subscription={subscription} onEdit={openEditor} />}
      {isOngoing && <CancelButton subscription={subscription} />}
    </Screen>
  );
}
