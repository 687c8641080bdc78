import { useTranslation } from "react-i18next";

import SubscribeForm from "./Subscribe/SubscribeForm";
import BrowsePrompt from "../../components/BrowsePrompt";
import CheckoutShapes from "../../components/checkout/CheckoutShapes";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { SkeletonRows } from "../../components/SkeletonShapes";
import { useAddresses } from "../../hooks/useAddresses";
import { useProfile } from "../../hooks/useProfile";
import { useShopItem } from "../../hooks/useShopCatalog";
import { useSubscriptionOffers } from "../../hooks/useSubscriptions";
import { useStore } from "../../state/store";

export default function SubscribeScreen({ route }) {
  const { t } = useTranslation();
  const { planId, itemId, vendorId, qty, optionIds } = route.params;
  const { outlets } = useStore();
  const itemQuery = useShopItem(itemId, vendorId);
  const offersQuery = useSubscriptionOffers(itemId);
  const profileQuery = useProfile();
  const pendingQuery = [itemQuery, offersQuery, profileQuery, useAddresses()].find(({ data }) => !data);
  const plan = offersQuery.data?.find(({ id }) => id === planId);
  const outlet = vendorId ? outlets.find(({ id }) => id === vendorId) : outlets[0];

  if (pendingQuery) {
    return (
      <QueryScreen query={pendingQuery} title={t("subscription.subscribe")}>
        <SkeletonRows count={2} />
        <CheckoutShapes />
      </QueryScreen>
    );
  }
  if (!plan || !outlet) {
    return (
      <Screen title={t("subscription.subscribe")}>
        <BrowsePrompt illustration="subscriptions" title={t("shop.unavailable")} />
      </Screen>
    );
  }
  return (
    <SubscribeForm
      profile={profileQuery.data}
      plan={plan}
      item={itemQuery.data}
      outlet={outlet}
      initialQty={qty}
      initialOptionIds={optionIds}
    />
  );
}
