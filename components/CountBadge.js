import { StyleSheet, View } from "react-native";

import Text from "./Text";
import { colors, layout, radii } from "../theme";

const MAX_SHOWN_COUNT = 99;

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, layout.center, style]}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 21,
    minHeight: 21,
    paddingHorizontal: 4,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
});
