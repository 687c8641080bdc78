import { useTranslation } from "react-i18next";
import { I18nManager, StyleSheet, TextInput, View } from "react-native";

import { FieldMessage } from "../../../components/form/FieldFrame";
import Text from "../../../components/Text";
import { usePalette } from "../../../state/store";
import { colors, layout, radii, spacing } from "../../../theme";
import { normalizeDigits } from "../../../utils/numbers";

export const CODE_LENGTH = 6;

/** Six boxes under one invisible input, so that paste and autofill work. */
export default function CodeInput({ value, onChange, error }) {
  const { t } = useTranslation();
  const { primary } = usePalette();

  return (
    <View style={layout.stack}>
      <View style={[styles.boxes, I18nManager.isRTL && styles.unmirrored]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              layout.center,
              index === value.length && { borderColor: primary, borderWidth: 2 },
              error && styles.invalidBox,
            ]}
          >
            <Text variant="metric">{value[index]}</Text>
          </View>
        ))}
        <TextInput
          aria-label={t("auth.code")}
          value={value}
          onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  // Digits run left to right in every language.
  unmirrored: { flexDirection: "row-reverse" },
  box: {
    flex: 1,
    minHeight: 56,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
