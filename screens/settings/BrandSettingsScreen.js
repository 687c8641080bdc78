import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import BrandPreview from "./BrandSettings/BrandPreview";
import PalettePicker from "./BrandSettings/PalettePicker";
import Card from "../../components/Card";
import FormImageField from "../../components/form/FormImageField";
import FormScreen from "../../components/form/FormScreen";
import FormSelectField from "../../components/form/FormSelectField";
import FormTextField from "../../components/form/FormTextField";
import FormTimeZoneField from "../../components/form/FormTimeZoneField";
import ListRow from "../../components/ListRow";
import { useDashboard } from "../../hooks/useOrders";
import { useCurrencies, useUpdateStore } from "../../hooks/useStores";
import { useStore } from "../../state/store";

function CurrencyField({ control }) {
  const { t } = useTranslation("staff");
  const { currency } = useStore();
  const { data: dashboard } = useDashboard();
  const { data: currencies = [{ code: currency, name: currency }] } = useCurrencies();

  if (dashboard?.hasItems || dashboard?.hasOrders) {
    const { name } = currencies.find(({ code }) => code === currency);
    return <ListRow icon="lock-closed-outline" tone="neutral" title={name} subtitle={t("errors.currency_locked")} />;
  }
  return (
    <FormSelectField
      control={control}
      name="currency"
      label={t("setup.currency")}
      hint={t("setup.currencyHint")}
      options={currencies.map(({ code, name }) => ({ value: code, label: name, subtitle: code }))}
    />
  );
}

export default function BrandSettingsScreen() {
  const { t } = useTranslation("staff");
  const { name, logoUrl, palette, timeZone, currency } = useStore();
  const form = useForm({ defaultValues: { name, logoUrl, palette, timeZone, currency } });
  const { control } = form;
  const { field: paletteField } = useController({ control, name: "palette" });
  const values = useWatch({ control });
  const updateStore = useUpdateStore();

  return (
    <FormScreen title={t("brand.title")} form={form} mutation={updateStore}>
      <BrandPreview name={values.name} logoUrl={values.logoUrl} paletteName={paletteField.value} />
      <PalettePicker value={paletteField.value} onChange={paletteField.onChange} />
      <Card>
        <FormTextField control={control} name="name" label={t("setup.storeName")} required autoCapitalize="words" />
        <FormImageField control={control} name="logoUrl" addLabel={t("setup.addLogo")} hint={t("brand.logoHint")} />
      </Card>
      <Card>
        <FormTimeZoneField control={control} name="timeZone" hint={t("brand.timeZoneHint")} />
        <CurrencyField control={control} />
      </Card>
    </FormScreen>
  );
}
