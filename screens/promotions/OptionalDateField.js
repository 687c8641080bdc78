import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import DateTimeField from "../../components/form/DateTimeField";
import { spacing } from "../../theme";

/** A react-hook-form field whose value is a `yyyy-MM-dd` date, or null once cleared. */
export default function OptionalDateField({ control, name, label, placeholder, validate }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  return (
    <View>
      <DateTimeField
        mode="date"
        label={label}
        placeholder={placeholder}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value && (
        <Button
          variant="link"
          label={t("common.clear")}
          aria-label={`${t("common.clear")}: ${label}`}
          onPress={() => field.onChange(null)}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { position: "absolute", top: -spacing.md, end: 0 },
});
