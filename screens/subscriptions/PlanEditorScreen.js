import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IntervalField from "./PlanEditor/IntervalField";
import Card from "../../components/Card";
import FormItemField from "../../components/form/FormItemField";
import FormMoneyField from "../../components/form/FormMoneyField";
import FormScreen from "../../components/form/FormScreen";
import FormSwitchField from "../../components/form/FormSwitchField";
import Notice from "../../components/Notice";
import OfferRow from "../../components/OfferRow";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonFields, SkeletonHeading, SkeletonRows } from "../../components/SkeletonShapes";
import { useFormatters } from "../../hooks/useFormatters";
import { useSavePlan, useSubscriptionPlan } from "../../hooks/useSubscriptionPlans";

function buildFormValues(plan) {
  if (!plan) return { itemId: null, intervalDays: 7, priceMinor: null };
  return { priceMinor: plan.priceMinor, active: plan.active };
}

function OfferPreview({ control, plan }) {
  const { t } = useTranslation("staff");
  const previewedPlan = { ...plan, ...useWatch({ control }) };

  if (!previewedPlan.intervalDays || !Number.isFinite(previewedPlan.priceMinor)) return null;
  return (
    <>
      <SectionHeader title={t("plans.preview")} />
      <OfferRow plan={previewedPlan} />
    </>
  );
}

function PlanForm({ plan, ...screenProps }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatName } = useFormatters();
  const form = useForm({ defaultValues: buildFormValues(plan) });
  const { control, setValue } = form;
  const [usualPriceMinor, setUsualPriceMinor] = useState(plan?.itemPriceMinor ?? null);
  const savePlan = useSavePlan(plan?.id);

  function selectItem({ priceMinor }) {
    setUsualPriceMinor(priceMinor);
    setValue("priceMinor", priceMinor, { shouldValidate: true });
  }

  return (
    <FormScreen form={form} mutation={savePlan} subtitle={plan && formatName(plan.itemNames)} {...screenProps}>
      <Card>
        {!plan && (
          <>
            <FormItemField control={control} name="itemId" label={t("plans.item")} required onSelect={selectItem} />
            <IntervalField control={control} setValue={setValue} />
          </>
        )}
        <FormMoneyField
          control={control}
          name="priceMinor"
          label={t("plans.price")}
          hint={usualPriceMinor !== null && t("plans.usualPrice", { price: formatMoney(usualPriceMinor) })}
          required
        />
        {plan && <Notice tone="info" icon="mail-outline" message={t("plans.priceChangeHint")} />}
      </Card>
      {plan && (
        <RowGroup>
          <FormSwitchField control={control} name="active" title={t("plans.open")} subtitle={t("plans.openHint")} />
        </RowGroup>
      )}
      <OfferPreview control={control} plan={plan} />
    </FormScreen>
  );
}

export default function PlanEditorScreen({ route }) {
  const { t } = useTranslation("staff");
  const planId = route.params?.planId;
  const query = useSubscriptionPlan(planId);

  if (!planId) {
    return <PlanForm title={t("plans.new")} submitLabel={t("plans.create")} successMessage={t("plans.created")} />;
  }

  if (query.data) return <PlanForm title={t("plans.edit")} plan={query.data} />;
  return (
    <QueryScreen query={query} title={t("plans.edit")}>
      <SkeletonFields count={1} />
      <SkeletonRows count={1} />
      <SkeletonHeading />
      <SkeletonRows count={1} />
    </QueryScreen>
  );
}
