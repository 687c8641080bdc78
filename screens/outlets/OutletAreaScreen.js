import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AreaMap from "./AreaMap";
import Card from "../../components/Card";
import FieldRow from "../../components/form/FieldRow";
import FormMoneyField from "../../components/form/FormMoneyField";
import FormNumberField from "../../components/form/FormNumberField";
import FormScreen from "../../components/form/FormScreen";
import FormSwitchField from "../../components/form/FormSwitchField";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import { SkeletonFields, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useOutlet, useOutletAction } from "../../hooks/useOutlets";

const MAX_RADIUS_KM = 500;

function AreaForm({ outlet }) {
  const { t } = useTranslation("staff");
  const { deliveryRadiusKm, deliveryFeeMinor, minOrderMinor, freeDeliveryThresholdMinor, autoDispatch } = outlet;
  const form = useForm({
    defaultValues: {
      radiusTenthsKm: Math.round(deliveryRadiusKm * 10),
      deliveryFeeMinor,
      minOrderMinor,
      freeDeliveryThresholdMinor,
      autoDispatch,
    },
  });
  const { control } = form;
  const typedRadiusKm = useWatch({ control, name: "radiusTenthsKm" }) / 10;
  const updateOutlet = useOutletAction("updateOutlet");

  const buildVariables = ({ radiusTenthsKm, ...values }) => ({
    ...values,
    outletId: outlet.id,
    deliveryRadiusKm: radiusTenthsKm / 10,
    deliveryFeeMinor: values.deliveryFeeMinor ?? 0,
    minOrderMinor: values.minOrderMinor ?? 0,
  });

  return (
    <FormScreen
      title={t("outlets.delivery")}
      subtitle={outlet.name}
      form={form}
      mutation={updateOutlet}
      buildVariables={buildVariables}
    >
      <AreaMap outlet={outlet} radiusKm={Math.min(typedRadiusKm || deliveryRadiusKm, MAX_RADIUS_KM)} />
      <Card>
        <FormNumberField
          control={control}
          name="radiusTenthsKm"
          label={t("outlets.radius")}
          hint={t("outlets.radiusHint")}
          suffix={t("outlets.kilometreUnit")}
          exponent={1}
          min={1}
          max={MAX_RADIUS_KM * 10}
          required
        />
      </Card>
      <Card>
        <FieldRow>
          <FormMoneyField control={control} name="deliveryFeeMinor" label={t("outlets.fee")} />
          <FormMoneyField control={control} name="minOrderMinor" label={t("outlets.minimum")} />
        </FieldRow>
        <FormMoneyField
          control={control}
          name="freeDeliveryThresholdMinor"
          label={t("outlets.freeThreshold")}
          hint={t("outlets.freeThresholdHint")}
        />
      </Card>
      <RowGroup>
        <FormSwitchField
          control={control}
          name="autoDispatch"
          title={t("outlets.autoDispatch")}
          subtitle={t("outlets.autoDispatchHint")}
        />
      </RowGroup>
    </FormScreen>
  );
}

export default function OutletAreaScreen({ route }) {
  const { t } = useTranslation("staff");
  const query = useOutlet(route.params.outletId);

  if (query.data) return <AreaForm outlet={query.data} />;
  return (
    <QueryScreen query={query} title={t("outlets.delivery")}>
      <SkeletonPicture height={170} />
      <SkeletonFields count={1} />
      <SkeletonFields count={2} />
      <SkeletonRows count={1} />
    </QueryScreen>
  );
}
