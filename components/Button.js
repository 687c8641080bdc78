import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import { usePalette } from "../state/store";
import { radii, sizes, spacing } from "../theme";
import Spinner from "./Spinner";

const VARIANTS = {
  primary: { fill: "primary", text: "onPrimary" },
  secondary: { fill: "surface", border: "primary", text: "primaryDark" },
  tint: { fill: "primaryTint", text: "primaryDark" },
  dark: { fill: "black", text: "onPrimary" },
  danger: { fill: "danger", text: "onPrimary" },
  dangerOutline: { fill: "surface", border: "dangerBorder", text: "danger" },
  link: { text: "primaryDark" },
  mutedLink: { text: "textMuted" },
  dangerLink: { text: "danger" },
};

/** `dimmed` looks disabled but still calls `onPress`, so that the press can explain why nothing happens. */
export default function Button({
  label,
  icon,
  variant = "primary",
  small,
  loading,
  disabled,
  dimmed,
  style,
  ...props
}) {
  const palette = usePalette();
  const isLink = !VARIANTS[variant].fill;
  const inactiveColors = { fill: isLink ? undefined : "disabledFill", text: "textMuted" };
  const { fill, border = fill, text } = disabled || dimmed ? inactiveColors : VARIANTS[variant];

  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        small && styles.small,
        isLink ? styles.link : { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
      {...props}
    >
      {loading && <Spinner color={text} />}
      {icon && !loading && <Icon name={icon} size={small ? 18 : 20} color={text} />}
      <Text variant={small || isLink ? "label" : "button"} color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 22,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 18 },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs, borderWidth: 0 },
  label: { flexShrink: 1 },
});
