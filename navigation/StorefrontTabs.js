import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import TabHost from "./TabHost";
import { useCustomerUnreadMessageCount } from "../hooks/useChat";
import { useUnreadInboxCount } from "../hooks/useInbox";
import CustomerAccountScreen from "../screens/storefront/CustomerAccountScreen";
import MarketplaceScreen from "../screens/storefront/MarketplaceScreen";
import OrderHistoryScreen from "../screens/storefront/OrderHistoryScreen";
import SearchScreen from "../screens/storefront/SearchScreen";
import ShopScreen from "../screens/storefront/ShopScreen";
import { subscribeToSignOut } from "../state/session";
import { useStore } from "../state/store";

export default function StorefrontTabs({ navigation }) {
  const { t } = useTranslation();
  const { mode } = useStore();
  const unreadCount = useUnreadInboxCount();
  const unreadMessageCount = useCustomerUnreadMessageCount();
  const HomeScreen = mode === "multi" ? MarketplaceScreen : ShopScreen;

  // Open screens hold the previous user's data, so a sign-out starts again from the shop.
  useEffect(() => subscribeToSignOut(() => navigation.reset({ index: 0, routes: [{ name: "Tabs" }] })), [navigation]);

  return (
    <TabHost
      tabs={[
        { name: "Shop", label: t("shop.shop"), icon: "storefront", component: HomeScreen },
        { name: "Search", label: t("common.search"), icon: "search", component: SearchScreen },
        {
          name: "Orders",
          label: t("shop.orders"),
          icon: "receipt",
          component: OrderHistoryScreen,
          isPreloaded: true,
          badgeCount: unreadMessageCount,
        },
        {
          name: "CustomerAccount",
          label: t("account.title"),
          icon: "person",
          component: CustomerAccountScreen,
          badgeCount: unreadCount,
        },
      ]}
    />
  );
}
