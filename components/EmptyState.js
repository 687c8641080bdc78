import { StyleSheet, View } from "react-native";

import Button from "./Button";
import Illustration from "./Illustration";
import Text from "./Text";
import { usePalette } from "../state/store";
import { layout, radii, spacing } from "../theme";

const HALO_SIZE = 132;

function HaloIllustration({ name }) {
  const { accent, primary } = usePalette();

  return (
    <View style={[styles.halo, layout.center, { backgroundColor: `${accent}59` }]}>
      <View style={[styles.dot, styles.largeDot, { backgroundColor: accent }]} />
      <View style={[styles.dot, styles.smallDot, { backgroundColor: primary }]} />
      <Illustration name={name} size={88} />
    </View>
  );
}

export default function EmptyState({ illustration, title, message, actionLabel, actionIcon, onAction, style }) {
  return (
    <View style={[styles.container, style]}>
      <HaloIllustration name={illustration} />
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
  container: { alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xl },
  halo: { width: HALO_SIZE, height: HALO_SIZE, marginBottom: spacing.md, borderRadius: radii.full },
  dot: { position: "absolute", borderRadius: radii.full },
  largeDot: { top: 6, end: -8, width: 16, height: 16 },
  smallDot: { bottom: 14, start: -6, width: 8, height: 8, opacity: 0.5 },
  action: { alignSelf: "stretch", marginTop: spacing.md },
});
