import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import FormNumberField from "../../../components/form/FormNumberField";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";

const MINUTES_PER_DAY = 24 * 60;

export default function SlotFields({ control }) {
  const { t } = useTranslation("staff");
  const context = useStore().fulfillmentType;
  const minuteProps = { control, required: true, suffix: t("outlets.minuteUnit"), style: layout.fill };

  return (
    <Card>
      <View style={styles.fieldRow}>
        <FormNumberField
          name="preparationMin"
          label={t("outlets.preparation", { context })}
          max={7 * MINUTES_PER_DAY}
          {...minuteProps}
        />
        <FormNumberField
          name="slotLengthMin"
          label={t("outlets.slotLength")}
          min={10}
          max={MINUTES_PER_DAY}
          {...minuteProps}
        />
      </View>
      <FormNumberField
        control={control}
        name="slotCapacity"
        label={t("outlets.capacity", { context })}
        placeholder={t("outlets.noLimit")}
        min={1}
        max={10_000}
      />
      {context === "round_trip" && (
        <FormNumberField
          control={control}
          name="turnaroundHours"
          label={t("outlets.turnaround")}
          hint={t("outlets.turnaroundHint")}
          suffix={t("outlets.hourUnit")}
          min={1}
          max={30 * 24}
          required
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: "row", gap: spacing.md },
});
