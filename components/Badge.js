import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import { usePalette } from "../state/store";
import { radii, spacing, tones } from "../theme";

export default function Badge({ label, icon, tone = "neutral", style }) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
