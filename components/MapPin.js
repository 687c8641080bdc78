import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import { usePalette } from "../state/store";
import { colors, layout, radii, shadows } from "../theme";

export const MAP_PIN_SIZE = 68;

/**
 * A round marker with an `icon` or `initials`, and a short `caption` below it.
 * `label` names it for screen readers; `highlighted` adds a halo.
 */
function MapPin({ icon, initials, caption, label, color = "primary", highlighted }) {
  const fillColor = usePalette()[color];
  return (
    <View
      role={label ? "img" : undefined}
      aria-label={label}
      style={[styles.halo, layout.center, highlighted && { backgroundColor: `${fillColor}2B` }]}
    >
      <View style={[styles.pin, layout.center, shadows.raised, { backgroundColor: fillColor }]}>
        {icon ? (
          <Icon name={icon} size={18} color="onPrimary" />
        ) : (
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
            {initials}
          </Text>
        )}
      </View>
      {caption ? (
        <View style={[styles.caption, shadows.raised]}>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export default memo(MapPin);

const styles = StyleSheet.create({
  halo: { width: MAP_PIN_SIZE, height: MAP_PIN_SIZE, borderRadius: radii.full },
  pin: { width: 40, height: 40, borderRadius: radii.full, borderWidth: 3, borderColor: colors.surface },
  caption: {
    position: "absolute",
    bottom: 0,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
