import { useTranslation } from "react-i18next";

import StackHost from "./StackHost";
import TabHost from "./TabHost";
import { useLiveEvent } from "../hooks/useLiveEvents";
import { applyOrderUpdate, useNewOrders } from "../hooks/useOrders";
import { accountScreens } from "../screens/account/routes";
import { findStoreScreens } from "../screens/auth/routes";
import CatalogScreen from "../screens/catalog/CatalogScreen";
import { catalogScreens } from "../screens/catalog/routes";
import AlertNotifier from "../screens/chat/AlertNotifier";
import ChatNotifier from "../screens/chat/ChatNotifier";
import { staffChatScreens } from "../screens/chat/routes";
import { customerScreens } from "../screens/customers/routes";
import DeliveryScreen from "../screens/delivery/DeliveryScreen";
import { deliveryScreens } from "../screens/delivery/routes";
import MarketingScreen from "../screens/marketing/MarketingScreen";
import { marketingScreens } from "../screens/marketing/routes";
import NewOrderOverlay from "../screens/orders/NewOrderOverlay";
import OrdersScreen from "../screens/orders/OrdersScreen";
import { orderScreens } from "../screens/orders/routes";
import { outletScreens } from "../screens/outlets/routes";
import { paymentScreens } from "../screens/payments/routes";
import { promotionScreens } from "../screens/promotions/routes";
import { reportScreens } from "../screens/reports/routes";
import MoreScreen from "../screens/settings/MoreScreen";
import { settingsScreens } from "../screens/settings/routes";
import { subscriptionPlanScreens } from "../screens/subscriptions/routes";
import { useMembership } from "../state/store";

function MerchantTabs() {
  const { t } = useTranslation("staff");
  const { store, permissions } = useMembership();
  const newOrders = useNewOrders();
  const hasPermission = (permission) => permissions.includes(permission);

  return (
    <TabHost
      tabs={[
        hasPermission("manage_orders") && {
          name: "Orders",
          label: t("tabs.orders"),
          icon: "receipt",
          component: OrdersScreen,
          badgeCount: newOrders.length,
        },
        (hasPermission("manage_stock") || hasPermission("manage_catalog")) && {
          name: "Catalog",
          label: t("tabs.catalog"),
          icon: "grid",
          component: CatalogScreen,
          isPreloaded: true,
        },
        hasPermission("manage_delivery") && {
          name: "Delivery",
          label: t("tabs.delivery"),
          icon: store.fulfillmentType === "visit" ? "map" : "bicycle",
          component: DeliveryScreen,
          isPreloaded: true,
        },
        hasPermission("manage_store") && {
          name: "Marketing",
          label: t("tabs.marketing"),
          icon: "megaphone",
          component: MarketingScreen,
          isPreloaded: true,
        },
        { name: "More", label: t("tabs.more"), icon: "ellipsis-horizontal-circle", component: MoreScreen },
      ]}
    />
  );
}

const SCREENS = {
  Tabs: MerchantTabs,
  ...accountScreens,
  ...catalogScreens,
  ...customerScreens,
  ...deliveryScreens,
  ...findStoreScreens,
  ...marketingScreens,
  ...orderScreens,
  ...outletScreens,
  ...paymentScreens,
  ...promotionScreens,
  ...reportScreens,
  ...settingsScreens,
  ...staffChatScreens,
  ...subscriptionPlanScreens,
};

export default function MerchantNavigator() {
  useLiveEvent("order.updated", applyOrderUpdate);
  return (
    <StackHost
      screens={SCREENS}
      overlay={
        <>
          <AlertNotifier />
          <ChatNotifier />
          <NewOrderOverlay />
        </>
      }
    />
  );
}
