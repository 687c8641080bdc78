import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";
import TextInput from "./TextInput";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { usePalette } from "../state/store";
import { colors, layout, radii, spacing } from "../theme";

const MAX_FONT_SCALE = 1.4;

/** An input's own placeholder is clipped at the field's edge. This one wraps at a large text size. */
function Placeholder({ text, lineCount }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Text variant="input" color="textMuted" numberOfLines={lineCount} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

export default function SearchField({ value, onChangeText, placeholder, style, ...props }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <View
      style={[
        layout.tightRow,
        styles.field,
        hasLargeText && styles.tallField,
        !value && styles.emptyField,
        { borderColor: usePalette().border },
        style,
      ]}
    >
      <Icon name="search-outline" size={19} color="textMuted" />
      <View style={styles.inputFrame}>
        {!value && <Placeholder text={placeholder} lineCount={hasLargeText ? 2 : 1} />}
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          value={value}
          onChangeText={onChangeText}
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={120}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
        />
      </View>
      {value ? (
        <IconButton icon="close-circle" variant="plain" label={t("common.clear")} onPress={() => onChangeText("")} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 46,
    paddingStart: spacing.card,
    borderRadius: radii.full,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  tallField: { minHeight: 68 },
  emptyField: { paddingEnd: spacing.lg },
  inputFrame: { flex: 1, flexDirection: "row", alignSelf: "stretch" },
  placeholder: { justifyContent: "center", pointerEvents: "none" },
});
