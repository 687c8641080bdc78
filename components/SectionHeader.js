import { StyleSheet, View } from "react-native";

import Button from "./Button";
import Text from "./Text";
import { layout, spacing } from "../theme";

export default function SectionHeader({ title, caption, actionLabel, onAction, trailing, style }) {
  return (
    <View style={[layout.spreadRow, styles.header, style]}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
      {onAction && <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: "wrap", alignContent: "center", rowGap: spacing.xs, minHeight: 28 },
  title: { flexShrink: 1, flexGrow: 1 },
  action: { marginVertical: -spacing.sm },
});
