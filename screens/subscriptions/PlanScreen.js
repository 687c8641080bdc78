import { useTranslation } from "react-i18next";

import SubscriberRow from "./Plan/SubscriberRow";
import PlanCard from "./PlanCard";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import PagedList from "../../components/PagedList";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Skeleton from "../../components/Skeleton";
import { useEndPlan, useSubscribers, useSubscriptionPlan } from "../../hooks/useSubscriptionPlans";
import { showAlertSheet } from "../../state/alertSheet";

export default function PlanScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { planId } = route.params;
  const query = useSubscriptionPlan(planId);
  const subscribersQuery = useSubscribers(planId);
  const endPlan = useEndPlan(planId);
  const plan = query.data;

  async function confirmEnd() {
    const isConfirmed = await showAlertSheet({
      title: t("plans.endTitle"),
      message: t("plans.endMessage"),
      confirmLabel: t("plans.end"),
      destructive: true,
    });
    if (isConfirmed) endPlan.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  if (!plan) {
    return (
      <Screen title={t("plans.detailTitle")}>
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[126, 80, 80]} />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("plans.detailTitle")}
      scrollable={false}
      action={
        <IconButton icon="trash-outline" label={t("plans.end")} disabled={endPlan.isPending} onPress={confirmEnd} />
      }
      footer={
        plan.itemId && (
          <Button label={t("plans.edit")} onPress={() => navigation.navigate("SubscriptionPlanEditor", { planId })} />
        )
      }
    >
      <PagedList
        query={subscribersQuery}
        header={
          <>
            <PlanCard plan={plan} />
            {subscribersQuery.data?.length > 0 && <SectionHeader title={t("plans.subscribers")} />}
          </>
        }
        empty={
          <EmptyState
            illustration="customers"
            title={t("plans.noSubscribersTitle")}
            message={t("plans.noSubscribersMessage")}
          />
        }
        renderItem={({ item }) => <SubscriberRow subscriber={item} priceMinor={plan.priceMinor} />}
      />
    </Screen>
  );
}
