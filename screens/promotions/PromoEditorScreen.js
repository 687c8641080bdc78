import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DiscountFields from "./PromoEditor/DiscountFields";
import LimitFields from "./PromoEditor/LimitFields";
import { buildFormValues, buildPromoBody } from "./PromoEditor/promoFormValues";
import PromoTicket from "./PromoTicket";
import FormScreen from "../../components/form/FormScreen";
import QueryScreen from "../../components/QueryScreen";
import SectionHeader from "../../components/SectionHeader";
import { SkeletonFields, SkeletonHeading, SkeletonPicture } from "../../components/SkeletonShapes";
import { usePromo, usePromoAction } from "../../hooks/usePromos";

function PromoPreview({ control, used }) {
  const { t } = useTranslation("staff");
  const body = buildPromoBody(useWatch({ control }));
  return <PromoTicket promo={{ ...body, code: body.code || t("promos.codePreview"), used }} />;
}

function PromoForm({ promo, ...screenProps }) {
  const { t } = useTranslation("staff");
  const form = useForm({ defaultValues: buildFormValues(promo) });
  const { control, setError } = form;
  const savePromo = usePromoAction(promo ? "updatePromo" : "createPromo", promo?.id);

  useEffect(() => {
    if (savePromo.error?.code !== "promo_code_taken") return;
    setError("code", { message: t("errors.promo_code_taken") }, { shouldFocus: true });
  }, [savePromo.error, setError, t]);

  return (
    <FormScreen form={form} mutation={savePromo} buildVariables={buildPromoBody} {...screenProps}>
      <PromoPreview control={control} used={promo?.used ?? 0} />
      <DiscountFields control={control} />
      <SectionHeader title={t("promos.limits")} />
      <LimitFields control={control} />
    </FormScreen>
  );
}

export default function PromoEditorScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const promoId = route.params?.promoId;
  const query = usePromo(promoId);

  if (!promoId) {
    return (
      <PromoForm
        title={t("promos.new")}
        submitLabel={t("promos.create")}
        successMessage={t("promos.created")}
        onSaved={({ id }) => navigation.navigate("Promo", { promoId: id })}
      />
    );
  }

  if (query.data) return <PromoForm title={t("promos.edit")} promo={query.data} />;
  return (
    <QueryScreen query={query} title={t("promos.edit")}>
      <SkeletonPicture height={112} />
      <SkeletonFields count={3} />
      <SkeletonHeading />
      <SkeletonFields count={2} />
    </QueryScreen>
  );
}
