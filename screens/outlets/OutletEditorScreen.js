import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import LocationFields from "./OutletEditor/LocationFields";
import { buildFormValues, buildOutletBody } from "./OutletEditor/outletValues";
import VendorFields from "./OutletEditor/VendorFields";
import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormTextField from "../../components/form/FormTextField";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonHeading, SkeletonPicture } from "../../components/SkeletonShapes";
import { useOutlet, useOutletAction } from "../../hooks/useOutlets";
import { useStore } from "../../state/store";

function OutletForm({ outlet }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const context = store.mode;
  const form = useForm({ defaultValues: buildFormValues(outlet, store) });
  const saveOutlet = useOutletAction(outlet ? "updateOutlet" : "createOutlet");
  const labels = outlet
    ? { title: t("outlets.details"), subtitle: outlet.name }
    : {
        title: t("outlets.new", { context }),
        submitLabel: t("outlets.add", { context }),
        successMessage: t("outlets.added", { context }),
      };

  return (
    <FormScreen
      {...labels}
      form={form}
      mutation={saveOutlet}
      buildVariables={(values) => ({ outletId: outlet?.id, ...buildOutletBody(values, outlet) })}
    >
      <Card>
        <FormTextField control={form.control} name="name" label={t("common.name")} required autoCapitalize="words" />
        {store.mode === "multi" && <VendorFields control={form.control} />}
      </Card>
      <LocationFields form={form} />
    </FormScreen>
  );
}

export default function OutletEditorScreen({ route }) {
  const { t } = useTranslation("staff");
  const outletId = route.params?.outletId;
  const query = useOutlet(outletId);

  if (!outletId || query.data) return <OutletForm outlet={query.data} />;
  return (
    <QueryScreen query={query} title={t("outlets.details")}>
      <SkeletonFields count={1} />
      <SkeletonHeading />
      <SkeletonPicture height={260} />
      <SkeletonFields count={2} />
    </QueryScreen>
  );
}
