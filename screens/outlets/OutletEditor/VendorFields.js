import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import FormNumberField from "../../../components/form/FormNumberField";
import FormTextField from "../../../components/form/FormTextField";
import ImageTile from "../../../components/ImageTile";
import Text from "../../../components/Text";
import { layout } from "../../../theme";

export default function VendorFields({ control }) {
  const { t } = useTranslation("staff");
  const { field: imageField } = useController({ control, name: "imageUrl" });

  return (
    <>
      <View style={layout.row}>
        <ImageTile url={imageField.value} addLabel={t("outlets.addPicture")} onChange={imageField.onChange} />
        <Text variant="caption" color="textMuted" style={layout.fill}>
          {t("outlets.pictureHint")}
        </Text>
      </View>
      <FormTextField control={control} name="description" label={t("outlets.description")} multiline maxLength={500} />
      <FormNumberField
        control={control}
        name="commissionRateBps"
        label={t("outlets.commission")}
        hint={t("outlets.commissionHint")}
        exponent={2}
        max={10_000}
        suffix="%"
        required
      />
    </>
  );
}
