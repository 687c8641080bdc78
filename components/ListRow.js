import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import IconTile from "./IconTile";
import SplitRow from "./SplitRow";
import Text from "./Text";
import Touchable from "./Touchable";
import { layout, sizes, spacing } from "../theme";

const MAX_TITLE_LINE_COUNT = 3;

/**
 * A row with an icon tile or `leading`, two lines of text, and `trailing` or, if it is pressable, a chevron.
 * `unpadded` is for a row inside a padded `Card`.
 */
export default function ListRow({ title, subtitle, icon, tone, leading, trailing, unpadded, style, ...props }) {
  // A row that opens its own screen or sheet shows the full title there.
  const titleLineCount = props.onPress && !props.role ? MAX_TITLE_LINE_COUNT : undefined;
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[layout.row, styles.row, unpadded && styles.unpadded, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <SplitRow
        trailing={trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
        style={layout.fill}
      >
        <Text variant="label" numberOfLines={titleLineCount} color={tone === "danger" ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.md },
  unpadded: { paddingVertical: 0 },
});
