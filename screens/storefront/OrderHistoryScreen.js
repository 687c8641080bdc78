import { useTranslation } from "react-i18next";

import OrderHistoryCard from "./OrderHistory/OrderHistoryCard";
import SignInPrompt from "./SignInPrompt";
import TabHeader from "./TabHeader";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useCustomerOrders } from "../../hooks/useCustomerOrders";
import { useIsSignedIn } from "../../state/session";

export default function OrderHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useCustomerOrders();
  const header = <TabHeader title={t("shop.orders")} />;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignInPrompt illustration="orders" />
      </Screen>
    );
  }

  return (
    <Screen header={header} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <OrderHistoryCard order={item} />}
        skeleton={<Skeleton cardHeights={[136, 136, 136]} />}
        empty={
          <EmptyState
            illustration="orders"
            title={t("shop.noOrders")}
            message={t("shop.browseHint")}
            actionLabel={t("shop.browse")}
            onAction={() => navigation.navigate("Shop")}
          />
        }
      />
    </Screen>
  );
}
