import { StyleSheet, View } from "react-native";

import BrandGradient from "./BrandGradient";
import Card from "./Card";
import Illustration from "./Illustration";
import Text from "./Text";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { colors, layout, radii, spacing } from "../theme";

/** Opens a screen with its purpose or its current status, on the brand gradient. */
export default function IntroCard({ illustration, title, message }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={[layout.row, styles.card]}>
      <BrandGradient />
      <View style={styles.text}>
        <Text variant="title" numberOfLines={3} color="onPrimary">
          {title}
        </Text>
        <Text variant="caption" color="onPrimary">
          {message}
        </Text>
      </View>
      {!hasLargeText && (
        <View style={[layout.center, styles.halo]}>
          <Illustration name={illustration} size={52} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, overflow: "hidden", borderWidth: 0, backgroundColor: colors.primaryDark },
  text: { flex: 1, gap: spacing.xs },
  halo: { width: 76, height: 76, borderRadius: radii.full, backgroundColor: colors.primaryTint },
});
