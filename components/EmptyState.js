import { StyleSheet, View } from "react-native";

import Button from "./Button";
import Illustration from "./Illustration";
import Text from "./Text";
import { spacing } from "../theme";

export default function EmptyState({ illustration, title, message, actionLabel, actionIcon, onAction, style }) {
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} style={styles.illustration} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {onAction && <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  illustration: { marginBottom: spacing.md },
  action: { alignSelf: "stretch", marginTop: spacing.md },
});
