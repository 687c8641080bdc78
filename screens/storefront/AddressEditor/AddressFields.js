import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import FormTextField from "../../../components/form/FormTextField";
import { layout } from "../../../theme";

const LABEL_ICONS = { "checkout.home": "home-outline", "checkout.work": "briefcase-outline" };

export default function AddressFields({ control, setValue }) {
  const { t } = useTranslation();
  const label = useWatch({ control, name: "label" });

  return (
    <Card>
      <FormTextField
        control={control}
        name="line"
        label={t("location.line")}
        required
        autoComplete="street-address"
        maxLength={160}
      />
      <FormTextField control={control} name="phone" type="phone" label={t("common.phone")} required />
      <FormTextField control={control} name="instructions" label={t("checkout.instructions")} maxLength={500} />
      <FormTextField control={control} name="label" label={t("checkout.addressLabel")} required />
      <View style={layout.wrappingRow}>
        {Object.entries(LABEL_ICONS).map(([labelKey, icon]) => (
          <Chip
            key={labelKey}
            icon={icon}
            label={t(labelKey)}
            selected={t(labelKey) === label}
            onPress={() => setValue("label", t(labelKey), { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </View>
    </Card>
  );
}
