import { useTranslation } from "react-i18next";

import SubscriberRow from "./Plan/SubscriberRow";
import PlanCard from "./PlanCard";
import Button from "../../components/Button";
import DeleteButton from "../../components/DeleteButton";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonHeading, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useEndPlan, useSubscribers, useSubscriptionPlan } from "../../hooks/useSubscriptionPlans";

export default function PlanScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { planId } = route.params;
  const query = useSubscriptionPlan(planId);
  const subscribersQuery = useSubscribers(planId);
  const endPlan = useEndPlan(planId);
  const plan = query.data;

  if (!plan) {
    return (
      <QueryScreen query={query} title={t("plans.detailTitle")}>
        <SkeletonPicture height={126} />
        <SkeletonHeading />
        <SkeletonRows count={4} />
      </QueryScreen>
    );
  }

  return (
    <Screen
      title={t("plans.detailTitle")}
      scrollable={false}
      action={
        <DeleteButton
          label={t("plans.end")}
          question={t("plans.endTitle")}
          message={t("plans.endMessage")}
          confirmLabel={t("plans.end")}
          disabled={endPlan.isPending}
          onConfirm={() => endPlan.mutate(undefined, { onSuccess: () => navigation.goBack() })}
        />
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
            illustration="subscriptions"
            title={t("plans.noSubscribersTitle")}
            message={t("plans.noSubscribersMessage")}
          />
        }
        renderItem={({ item }) => <SubscriberRow subscriber={item} priceMinor={plan.priceMinor} />}
      />
    </Screen>
  );
}
