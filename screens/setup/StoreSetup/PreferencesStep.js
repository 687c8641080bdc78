import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import FormSelectField from "../../../components/form/FormSelectField";
import PageIntro from "../../../components/PageIntro";
import QueryFallback from "../../../components/QueryFallback";
import SectionHeader from "../../../components/SectionHeader";
import Skeleton from "../../../components/Skeleton";
import Text from "../../../components/Text";
import { useCurrencies } from "../../../hooks/useStores";
import { layout } from "../../../theme";
import { languages } from "../../../utils/languages";

const LANGUAGE_OPTIONS = languages.map(({ code, englishName, nativeName }) => ({
  value: code,
  label: englishName,
  subtitle: nativeName,
}));

function StarterCategories() {
  const { t } = useTranslation("staff");
  const suggestedNames = t(`starterCategories.${useWatch({ name: "businessType" })}`, { returnObjects: true });
  const { field } = useController({ name: "categoryNames" });
  const isSelected = (name) => field.value.includes(name);
  const toggleName = (toggledName) =>
    field.onChange(suggestedNames.filter((name) => isSelected(name) !== (name === toggledName)));

  return (
    <Card>
      <View>
        <SectionHeader title={t("setup.starterCategories")} />
        <Text variant="caption" color="textMuted">
          {t("setup.starterCategoriesHint")}
        </Text>
      </View>
      <View style={layout.wrappingRow}>
        {suggestedNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon={isSelected(name) ? "checkmark" : "add"}
            selected={isSelected(name)}
            onPress={() => toggleName(name)}
          />
        ))}
      </View>
    </Card>
  );
}

export default function PreferencesStep() {
  const { t } = useTranslation("staff");
  const { control, getValues } = useFormContext();
  const currenciesQuery = useCurrencies();
  const currencyOptions = currenciesQuery.data?.map(({ code, name }) => ({ value: code, label: name, subtitle: code }));

  return (
    <>
      <PageIntro
        title={t("setup.preferencesTitle", { context: getValues("kind") })}
        message={t("setup.preferencesMessage")}
      />
      <Card>
        <FormSelectField control={control} name="defaultLang" label={t("setup.language")} options={LANGUAGE_OPTIONS} />
        <FormSelectField
          control={control}
          name="currency"
          label={t("setup.currency")}
          hint={t("setup.currencyHint", { context: getValues("kind") })}
          options={currencyOptions ?? []}
          required
        />
      </Card>
      {currencyOptions ? (
        <StarterCategories />
      ) : (
        <QueryFallback query={currenciesQuery} skeleton={<Skeleton cardHeights={[160]} />} />
      )}
    </>
  );
}
