import { useTranslation } from "react-i18next";

import FormImageField from "../../../components/form/FormImageField";
import FormNumberField from "../../../components/form/FormNumberField";
import FormTextField from "../../../components/form/FormTextField";

export default function VendorFields({ control }) {
  const { t } = useTranslation("staff");

  return (
    <>
      <FormImageField
        control={control}
        name="imageUrl"
        addLabel={t("outlets.addPicture")}
        hint={t("outlets.pictureHint")}
      />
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
