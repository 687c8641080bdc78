import { useTranslation } from "react-i18next";

import SubscribeForm from "./Subscribe/SubscribeForm";
import EmptyState from "../../components/EmptyState";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useAddresses } from "../../hooks/useAddresses";
import { useShopItem } from "../../hooks/useShopCatalog";
import { useSubscriptionOffers } from "../../hooks/useSubscriptions";
import { useStore } from "../../state/store";

export default function SubscribeScreen({ route }) {
  const { t } = useTranslation();
  const { planId, itemId, vendorId, qty, optionIds } = route.params;
  const { outlets } = useStore();
  const itemQuery = useShopItem(itemId, vendorId);
  const offersQuery = useSubscriptionOffers(itemId);
  const pendingQuery = [itemQuery, offersQuery, useAddresses()].find(({ data }) => !data);
  const plan = offersQuery.data?.find(({ id }) => id === planId);
  const outlet = vendorId ? outlets.find(({ id }) => id === vendorId) : outlets[0];

  if (pendingQuery || !plan || !outlet) {
    return (
      <Screen title={t("subscription.subscribe")}>
        {pendingQuery ? (
          <QueryFallback query={pendingQuery} skeleton={<Skeleton cardHeights={[150, 74, 120, 96]} />} />
        ) : (
          <EmptyState illustration="subscriptions" title={t("shop.unavailable")} />
        )}
      </Screen>
    );
  }
  return (
    <SubscribeForm plan={plan} item={itemQuery.data} outlet={outlet} initialQty={qty} initialOptionIds={optionIds} />
  );
}
