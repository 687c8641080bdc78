import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import TabHost from "./TabHost";
import OrderHistoryScreen from "../screens/storefront/OrderHistoryScreen";
import { subscribeToSignOut } from "../state/session";
import { useStore } from "../state/store";

export default function StorefrontTabs({ navigation }) {
  const { t } = useTranslation();
  const context = useStore().fulfillmentType;

  // Open screens hold the previous user's data, so a sign-out starts again from the shop.
  useEffect(() => subscribeToSignOut(() => navigation.reset({ index: 0, routes: [{ name: "Tabs" }] })), [navigation]);

  return (
    <TabHost
      tabs={[{ name: "Orders", label: t("shop.orders", { context }), icon: "receipt", component: OrderHistoryScreen }]}
    />
  );
}
