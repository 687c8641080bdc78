import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import BrandPreview from "./BrandSettings/BrandPreview";
import PalettePicker from "./BrandSettings/PalettePicker";
import Card from "../../components/Card";
import FormScreen from "../../components/form/FormScreen";
import FormSelectField from "../../components/form/FormSelectField";
import FormTextField from "../../components/form/FormTextField";
import FormTimeZoneField from "../../components/form/FormTimeZoneField";
import ImageTile from "../../components/ImageTile";
import ListRow from "../../components/ListRow";
import Text from "../../components/Text";
import { useDashboard } from "../../hooks/useOrders";
import { useCurrencies, useUpdateStore } from "../../hooks/useStores";
import { useStore } from "../../state/store";
import { layout } from "../../theme";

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
  const { field: logoField } = useController({ control, name: "logoUrl" });
  const { field: paletteField } = useController({ control, name: "palette" });
  const typedName = useWatch({ control, name: "name" });
  const updateStore = useUpdateStore();

  return (
    <FormScreen title={t("brand.title")} form={form} mutation={updateStore}>
      <BrandPreview name={typedName} logoUrl={logoField.value} paletteName={paletteField.value} />
      <PalettePicker value={paletteField.value} onChange={paletteField.onChange} />
      <Card>
        <FormTextField control={control} name="name" label={t("setup.storeName")} required autoCapitalize="words" />
        <View style={layout.row}>
          <ImageTile url={logoField.value} addLabel={t("setup.addLogo")} onChange={logoField.onChange} />
          <Text variant="caption" color="textMuted" style={layout.fill}>
            {t("brand.logoHint")}
          </Text>
        </View>
      </Card>
      <Card>
        <FormTimeZoneField control={control} name="timeZone" hint={t("brand.timeZoneHint")} />
        <CurrencyField control={control} />
      </Card>
    </FormScreen>
  );
}
