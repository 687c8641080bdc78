import { useTranslation } from "react-i18next";

import PlanCard from "./PlanCard";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useSubscriptionPlans } from "../../hooks/useSubscriptionPlans";

export default function PlansScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const query = useSubscriptionPlans();
  const openEditor = () => navigation.navigate("SubscriptionPlanEditor");

  return (
    <Screen
      title={t("subscription.title")}
      scrollable={false}
      footer={query.data?.length > 0 && <Button icon="add" label={t("plans.new")} onPress={openEditor} />}
    >
      <PagedList
        query={query}
        skeleton={<Skeleton cardHeights={[126, 126, 126]} />}
        empty={
          <EmptyState
            illustration="subscriptions"
            title={t("plans.emptyTitle")}
            message={t("plans.emptyMessage")}
            actionLabel={t("plans.new")}
            actionIcon="add"
            onAction={openEditor}
          />
        }
        renderItem={({ item }) => (
          <PlanCard plan={item} onPress={() => navigation.navigate("SubscriptionPlan", { planId: item.id })} />
        )}
      />
    </Screen>
  );
}
