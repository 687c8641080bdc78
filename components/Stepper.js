import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import { usePalette } from "../state/store";
import { layout, radii, sizes, spacing } from "../theme";
import { playTapHaptic } from "../utils/haptics";

/** A quantity between minus and plus buttons. `label` names it for screen readers; `children` replace the number. */
export default function Stepper({ value, onChange, label, min = 0, max = 999, filled, style, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const color = filled ? "onPrimary" : "primaryDark";

  const renderButton = (icon, actionLabel, nextValue) => {
    const isDisabled = nextValue < value ? nextValue < min : nextValue > max;
    return (
      <Touchable
        aria-label={`${actionLabel}: ${label}`}
        disabled={isDisabled}
        hitSlop={spacing.xs}
        onPress={() => {
          playTapHaptic();
          onChange(nextValue);
        }}
        style={[styles.button, layout.center, isDisabled && styles.disabled]}
      >
        <Icon name={icon} size={20} color={color} />
      </Touchable>
    );
  };

  return (
    <View style={[styles.stepper, { backgroundColor: filled ? palette.primary : palette.primaryTint }, style]}>
      {renderButton("remove", t("common.decrease"), value - 1)}
      {children ?? (
        <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.5} style={styles.value}>
          {value}
        </Text>
      )}
      {renderButton("add", t("common.increase"), value + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", minHeight: sizes.chip, borderRadius: radii.full },
  button: { alignSelf: "stretch", width: 36 },
  disabled: { opacity: 0.35 },
  value: { minWidth: 18 },
});
