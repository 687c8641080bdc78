import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import { usePalette } from "../state/store";
import { colors, layout, radii, shadows } from "../theme";

export const MAP_PIN_SIZE = 68;

/** A round marker with an `icon` or `initials`. `label` names it for screen readers; `highlighted` adds a halo. */
export default function MapPin({ icon, initials, label, color = "primary", highlighted }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: MAP_PIN_SIZE, height: MAP_PIN_SIZE, borderRadius: radii.full },
  pin: { width: 40, height: 40, borderRadius: radii.full, borderWidth: 3, borderColor: colors.surface },
});
