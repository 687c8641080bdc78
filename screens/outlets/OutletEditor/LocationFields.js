import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FormPlaceField from "../../../components/form/FormPlaceField";
import FormTextField from "../../../components/form/FormTextField";
import FormTimeZoneField from "../../../components/form/FormTimeZoneField";
import SectionHeader from "../../../components/SectionHeader";
import { useOutlets } from "../../../hooks/useOutlets";

export default function LocationFields({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation("staff");
  const { data: outlets } = useOutlets();
  const hasPlace = Boolean(useWatch({ control, name: "place" }));

  function applyPlaceDefaults({ region, timeZone }) {
    if (region && !getValues("region")) setValue("region", region);
    if (timeZone) setValue("timeZone", timeZone);
  }

  return (
    <>
      <SectionHeader title={t("outlets.location")} />
      <FormPlaceField
        control={control}
        name="place"
        pinIcon="storefront"
        nearPosition={outlets?.[0]}
        onPlaceSelected={applyPlaceDefaults}
      />
      {hasPlace && (
        <Card>
          <FormTextField
            control={control}
            name="address"
            label={t("location.line")}
            required
            autoComplete="street-address"
          />
          <FormTextField
            control={control}
            name="region"
            label={t("outlets.region")}
            hint={t("outlets.regionHint")}
            required
          />
          <FormTimeZoneField control={control} name="timeZone" />
          <FormTextField control={control} name="phone" type="phone" label={t("setup.phone")} />
          <FormTextField
            control={control}
            name="instructions"
            label={t("setup.instructions")}
            hint={t("setup.instructionsHint")}
            maxLength={500}
          />
        </Card>
      )}
    </>
  );
}
