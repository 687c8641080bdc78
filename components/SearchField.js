import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import IconButton from "./IconButton";
import TextInput from "./TextInput";
import { usePalette } from "../state/store";
import { colors, layout, radii, spacing } from "../theme";

export default function SearchField({ value, onChangeText, placeholder, style, ...props }) {
  const { t } = useTranslation();
  return (
    <View
      style={[layout.tightRow, styles.field, !value && styles.emptyField, { borderColor: usePalette().border }, style]}
    >
      <Icon name="search-outline" size={19} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        maxFontSizeMultiplier={1.4}
        {...props}
      />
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
  emptyField: { paddingEnd: spacing.lg },
});
