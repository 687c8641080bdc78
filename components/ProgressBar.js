import { StyleSheet, View } from "react-native";

import { usePalette } from "../state/store";
import { radii } from "../theme";

/** A bar filled to `fraction`. Without `label` it is decorative, and text beside it must give the same figure. */
export default function ProgressBar({ fraction, label }) {
  const { primary, primaryTint } = usePalette();
  // Android's accessibility value must be an integer.
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
      }
    : { "aria-hidden": true };
  return (
    <View {...accessibilityProps} style={[styles.bar, { backgroundColor: primaryTint }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
