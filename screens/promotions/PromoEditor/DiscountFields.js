import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import FormMoneyField from "../../../components/form/FormMoneyField";
import FormNumberField from "../../../components/form/FormNumberField";
import FormTextField from "../../../components/form/FormTextField";
import SegmentedControl from "../../../components/SegmentedControl";

const MAX_CODE_LENGTH = 32;

export default function DiscountFields({ control }) {
  const { t } = useTranslation("staff");
  const { field: typeField } = useController({ control, name: "type" });
  const typeOptions = ["percent", "fixed"].map((value) => ({ value, label: t(`promos.${value}`) }));
  const valueProps = { control, name: `valuesByType.${typeField.value}`, min: 1, required: true };

  return (
    <Card>
      <FormTextField
        control={control}
        name="code"
        label={t("promos.code")}
        placeholder={t("promos.codePlaceholder")}
        required
        validate={(code) => !/\s/.test(code.trim()) || t("promos.codeHasSpaces")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
      />
      <SegmentedControl options={typeOptions} value={typeField.value} onChange={typeField.onChange} />
      {typeField.value === "percent" ? (
        <FormNumberField label={t("promos.percentOff")} suffix="%" max={100} {...valueProps} />
      ) : (
        <FormMoneyField label={t("promos.amountOff")} {...valueProps} />
      )}
    </Card>
  );
}
