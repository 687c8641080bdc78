import { StyleSheet, View } from "react-native";

import Button from "./Button";
import Text from "./Text";
import { layout, spacing } from "../theme";

export default function SectionHeader({ title, caption, actionLabel, onAction, trailing, style }) {
  return (
    <View style={[layout.spreadRow, styles.header, style]}>
      <Text variant="heading" role="heading" style={layout.fill}>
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
  header: { minHeight: 28 },
  action: { marginVertical: -spacing.sm },
});
