import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { usePalette } from "../state/store";
import { layout, radii, sizes, spacing } from "../theme";

/** A chip with `selected` is a toggle. Phones read its state from `accessibilityState`, browsers from `aria-pressed`. */
export default function Chip({ label, icon, trailingIcon, count = 0, selected, ...props }) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const color = selected ? "onPrimary" : "text";
  const stateStyle = selected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Touchable
      hitSlop={spacing.xs}
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={[styles.chip, stateStyle]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {label && (
        <Text variant="chip" color={color} numberOfLines={hasLargeText ? 2 : 1} style={styles.label}>
          {label}
        </Text>
      )}
      {count > 0 && (
        <View
          style={[styles.count, layout.center, { backgroundColor: selected ? palette.surface : palette.primaryTint }]}
        >
          <Text variant="captionStrong" color="primaryDark">
            {count}
          </Text>
        </View>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignSelf: "center",
    alignItems: "center",
    gap: 2,
    minHeight: sizes.chip,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { maxWidth: 240, paddingHorizontal: 5 },
  count: { minWidth: 21, minHeight: 21, paddingHorizontal: 5, borderRadius: radii.full },
});
