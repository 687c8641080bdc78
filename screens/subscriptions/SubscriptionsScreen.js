import { useTranslation } from "react-i18next";

import SubscriptionCard from "./SubscriptionCard";
import BrowsePrompt from "../../components/BrowsePrompt";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useSubscriptions } from "../../hooks/useSubscriptions";

export default function SubscriptionsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen title={t("subscription.title")} scrollable={false}>
      <PagedList
        query={useSubscriptions()}
        skeleton={<Skeleton cardHeights={[150, 150]} />}
        empty={
          <BrowsePrompt
            illustration="subscriptions"
            title={t("subscription.emptyTitle")}
            message={t("subscription.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <SubscriptionCard
            subscription={item}
            onPress={() => navigation.navigate("Subscription", { subscriptionId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
