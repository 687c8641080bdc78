import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FormPlaceField from "../../../components/form/FormPlaceField";
import FormTextField from "../../../components/form/FormTextField";
import PageIntro from "../../../components/PageIntro";

export default function AddressStep() {
  const { t } = useTranslation("staff");
  const { control, getValues, setValue } = useFormContext();
  const hasPlace = Boolean(useWatch({ name: "place" }));

  return (
    <>
      <PageIntro
        illustration={hasPlace ? undefined : "map"}
        title={t("setup.addressTitle")}
        message={t("setup.addressMessage", { context: getValues("mode") })}
      />
      <FormPlaceField
        control={control}
        name="place"
        pinIcon="storefront"
        autoFocus
        onPlaceSelected={(place) => setValue("currency", place.currency ?? null)}
      />
      {hasPlace && (
        <Card>
          {getValues("mode") === "multi" && (
            <FormTextField
              control={control}
              name="vendorName"
              label={t("setup.vendorName")}
              required
              autoCapitalize="words"
            />
          )}
          <FormTextField
            control={control}
            name="addressLine"
            label={t("location.line")}
            required
            autoComplete="street-address"
          />
          <FormTextField control={control} name="phone" type="phone" label={t("setup.phone")} />
          <FormTextField
            control={control}
            name="instructions"
            label={t("setup.instructions", { context: getValues("kind") })}
            hint={t("setup.instructionsHint", { context: getValues("kind") })}
            maxLength={500}
          />
        </Card>
      )}
    </>
  );
}
