import { StyleSheet, View } from "react-native";

import Card from "../../components/Card";
import Illustration from "../../components/Illustration";
import Text from "../../components/Text";
import { colors, layout, spacing } from "../../theme";

export default function IntroCard({ title, message }) {
  return (
    <Card style={[layout.row, styles.card]}>
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="neutral">
          {message}
        </Text>
      </View>
      <Illustration name="card" size={72} style={styles.illustration} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, backgroundColor: colors.primaryTint },
  // The card is drawn low in its image.
  illustration: { marginTop: -spacing.lg },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});
