import { StyleSheet, View } from "react-native";

import Touchable from "./Touchable";
import { usePalette } from "../state/store";
import { colors, radii, shadows, spacing } from "../theme";

/** A white rounded surface. It is pressable when given `onPress`, and outlined in the brand colour when `selected`. */
export default function Card({ selected, style, ...props }) {
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  const stateStyle = selected
    ? {
        backgroundColor: palette.primaryTint,
        borderColor: palette.primary,
        boxShadow: `inset 0 0 0 1px ${palette.primary}`,
      }
    : { borderColor: palette.border };

  return <Container style={[styles.card, stateStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
