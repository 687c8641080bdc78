import { StyleSheet, View } from "react-native";

import { usePalette } from "../state/store";
import { radii } from "../theme";

/** A decorative bar filled to `fraction`. Text beside it must give the same figure. */
export default function ProgressBar({ fraction }) {
  const { primary, primaryTint } = usePalette();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: primaryTint }]}>
      <View style={[styles.bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
