import { StyleSheet } from "react-native";

import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { usePalette } from "../state/store";
import { layout, radii, shadows, sizes } from "../theme";

const VARIANTS = {
  surface: { fill: "surface", color: "text", shadow: shadows.raised },
  tint: { fill: "primaryTint", color: "primaryDark" },
  primary: { fill: "primary", color: "onPrimary" },
  onPrimary: { fill: "onPrimaryFill", color: "onPrimary" },
  plain: { color: "textMuted" },
};

export default function IconButton({ icon, label, variant = "surface", badgeCount = 0, style, ...props }) {
  const palette = usePalette();
  const { fill, color, shadow } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={[
        styles.button,
        layout.center,
        shadow,
        { backgroundColor: palette[fill] },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.full },
  disabled: { opacity: 0.4 },
  badge: { position: "absolute", top: -4, end: -4 },
});
