import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import { FieldMessage } from "../../../components/form/FieldFrame";
import Illustration from "../../../components/Illustration";
import PageIntro from "../../../components/PageIntro";
import SegmentedControl from "../../../components/SegmentedControl";
import Text from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { spacing } from "../../../theme";

const BUSINESS_TYPES_BY_KIND = {
  product: [
    "food",
    "grocery",
    "medicine",
    "retail",
    "clothing",
    "appliance_repair",
    "electronics",
    "jewellery",
    "watches",
    "bags",
    "sports",
    "catering",
    "mobile_phones",
    "furniture",
    "other",
  ],
  service: ["beauty", "home_cleaning", "tailoring", "pets", "dry_cleaning", "laundry"],
};

export default function BusinessTypeStep({ onSubmit }) {
  const { t } = useTranslation("staff");
  const { getValues, setValue } = useFormContext();
  const { field, fieldState } = useController({
    name: "businessType",
    rules: { required: t("setup.businessTypeRequired") },
  });
  const hasLargeText = useHasLargeText();
  const [shownKind, setShownKind] = useState(() => getValues("kind"));

  function selectBusinessType(businessType) {
    field.onChange(businessType);
    setValue("kind", shownKind);
    setValue("categoryNames", t(`starterCategories.${businessType}`, { returnObjects: true }));
    onSubmit();
  }

  return (
    <>
      <PageIntro title={t("setup.businessTypeTitle")} message={t("setup.businessTypeMessage")} />
      <SegmentedControl
        options={Object.keys(BUSINESS_TYPES_BY_KIND).map((kind) => ({ value: kind, label: t(`setup.kinds.${kind}`) }))}
        value={shownKind}
        onChange={setShownKind}
      />
      <FieldMessage error={fieldState.error?.message} />
      <View role="radiogroup" style={styles.grid}>
        {BUSINESS_TYPES_BY_KIND[shownKind].map((businessType) => {
          const isSelected = businessType === field.value;
          return (
            <Card
              key={businessType}
              role="radio"
              aria-checked={isSelected}
              selected={isSelected}
              onPress={() => selectBusinessType(businessType)}
              style={[styles.tile, hasLargeText && styles.wideTile]}
            >
              <Illustration name={businessType} size={48} />
              <Text variant="chip" align="center" color={isSelected ? "primaryDark" : "text"}>
                {t(`businessTypes.${businessType}`)}
              </Text>
            </Card>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    alignItems: "center",
    flexBasis: "30%",
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: "45%" },
});
