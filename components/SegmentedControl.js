import { StyleSheet, View } from "react-native";

import Text from "./Text";
import Touchable from "./Touchable";
import { usePalette } from "../state/store";
import { colors, layout, radii, spacing } from "../theme";

export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: usePalette().primaryTint }]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          hitSlop={spacing.xs}
          onPress={() => onChange(option.value)}
          style={[styles.segment, layout.center, option.value === value && styles.selected]}
        >
          <Text
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.4}
            color={option.value === value ? "primaryDark" : "neutral"}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: spacing.xs, borderRadius: radii.full },
  segment: { flex: 1, minHeight: 40, paddingHorizontal: spacing.sm, borderRadius: radii.full },
  selected: { backgroundColor: colors.surface },
});
