import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { usePalette } from "../state/store";
import { layout, radii, sizes, spacing, tones } from "../theme";

/** A tinted strip with one message. With `onPress`, the whole strip is the button for `actionLabel`. */
export default function Notice({
  message,
  icon = "alert-circle-outline",
  tone = "warning",
  actionLabel,
  onPress,
  style,
}) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  const { text, fill } = tones[tone];

  return (
    <Container onPress={onPress} style={[layout.tightRow, styles.notice, { backgroundColor: palette[fill] }, style]}>
      <Icon name={icon} size={20} color={text} />
      <View style={[layout.fill, !hasLargeText && layout.spreadRow]}>
        <Text color={text} style={styles.message}>
          {message}
        </Text>
        {onPress && (
          <Text variant="label" color={text}>
            {actionLabel}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  message: { flexShrink: 1 },
});
