import { StyleSheet, View } from "react-native";

import { usePalette } from "../../state/store";
import { colors, layout, radii, sizes, spacing } from "../../theme";
import Text from "../Text";
import Touchable from "../Touchable";

export function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Text variant="caption" color={error ? "danger" : "textMuted"} role={error ? "alert" : undefined}>
      {error || hint}
    </Text>
  );
}

/** A field's label, outlined box and message. With `onPress`, the box is a button named by `label` and `valueText`. */
export default function FieldFrame({ label, valueText, hint, error, focused, onPress, style, children }) {
  const palette = usePalette();
  const highlightColor = (error && palette.danger) || (focused && palette.primary);
  const boxStyle = [
    layout.tightRow,
    styles.box,
    highlightColor && { borderColor: highlightColor, boxShadow: `inset 0 0 0 1px ${highlightColor}` },
  ];

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {onPress ? (
        <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={boxStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={boxStyle}>{children}</View>
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.card,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
});
