import { useTranslation } from "react-i18next";

import CategoryField from "./CategoryField";
import Card from "../../../components/Card";
import FieldRow from "../../../components/form/FieldRow";
import FormMoneyField from "../../../components/form/FormMoneyField";
import FormNumberField from "../../../components/form/FormNumberField";
import FormSelectField from "../../../components/form/FormSelectField";
import FormTextField from "../../../components/form/FormTextField";
import { useMembership } from "../../../state/store";
import { getLanguage } from "../../../utils/languages";

const MAX_DURATION_MIN = 24 * 60;

export default function BasicsCard({ control, outlets, item }) {
  const { t } = useTranslation("staff");
  const { store, role } = useMembership();
  // An item can lack this name after the store changes its default language.
  const nameLabel =
    item && !item.names[store.defaultLang]
      ? t("languages.nameIn", { language: getLanguage(store.defaultLang).englishName })
      : t("common.name");

  return (
    <Card>
      <FormTextField
        control={control}
        name={`names.${store.defaultLang}`}
        label={nameLabel}
        required
        autoFocus={!item}
      />
      <FieldRow>
        <FormMoneyField control={control} name="priceMinor" label={t("itemEditor.price")} required />
        <CategoryField control={control} />
      </FieldRow>
      {store.kind === "service" && (
        <FormNumberField
          control={control}
          name="durationMin"
          label={t("itemEditor.duration")}
          suffix={t("itemEditor.minutes")}
          min={1}
          max={MAX_DURATION_MIN}
          required={store.fulfillmentType === "visit"}
        />
      )}
      {!item && store.mode === "multi" && role === "admin" && (
        <FormSelectField
          control={control}
          name="outletId"
          label={t("itemEditor.vendor")}
          placeholder={t("itemEditor.chooseVendor")}
          hint={t("itemEditor.vendorHint")}
          options={outlets.map((outlet) => ({ value: outlet.id, label: outlet.name }))}
          required
        />
      )}
    </Card>
  );
}
