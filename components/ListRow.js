import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { layout, sizes, spacing } from "../theme";

/**
 * A row with an icon tile or `leading`, two lines of text, and `trailing` or, if it is pressable, a chevron.
 * A `trailing` that would leave the text too narrow moves below it. `unpadded` is for a row inside a padded `Card`.
 */
export default function ListRow({ title, subtitle, icon, tone, leading, trailing, unpadded, style, ...props }) {
  const hasLargeText = useHasLargeText();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[layout.row, styles.row, unpadded && styles.unpadded, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          <Text variant="label" color={tone === "danger" ? "danger" : "text"}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  unpadded: { paddingVertical: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: "48%" },
  largeText: { flexBasis: "68%" },
});
