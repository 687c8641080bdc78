import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import BrandGradient from "../../../components/BrandGradient";
import IconTile from "../../../components/IconTile";
import Illustration from "../../../components/Illustration";
import Text from "../../../components/Text";
import { colors, layout, radii, shadows, spacing } from "../../../theme";

export default function WelcomeHero({ isCompact }) {
  const { t } = useTranslation("staff");
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <BrandGradient />
      <View style={styles.logo}>
        <Image source={require("../../../assets/mark.png")} accessibilityLabel="" style={styles.mark} />
        <Text variant="display" color="onPrimary">
          {t("welcome.appName")}
        </Text>
      </View>
      <View aria-hidden style={[layout.center, styles.stage]}>
        <View style={[styles.circle, layout.center, isCompact && styles.compactCircle]}>
          <Illustration name="retail" size={164} />
          <Illustration name="avocado" size={62} style={styles.avocado} />
          <Illustration name="croissant" size={62} style={styles.croissant} />
          <Illustration name="delivery" size={88} style={styles.scooter} />
          <View style={[styles.notification, layout.tightRow, shadows.floating]}>
            <IconTile icon="notifications" tone="success" />
            <Text variant="label" maxFontSizeMultiplier={1}>
              {t("welcome.newOrder")}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: "center", paddingBottom: radii.sheet },
  logo: { flexDirection: "row", alignItems: "center", paddingEnd: spacing.lg },
  mark: { width: 80, height: 44, marginEnd: -spacing.sm },
  stage: { flexGrow: 1, paddingVertical: spacing.lg },
  circle: { width: 240, height: 240, borderRadius: radii.full, backgroundColor: colors.onPrimaryFill },
  // The negative margins give up the height that the scaling frees.
  compactCircle: { marginVertical: -36, transform: [{ scale: 0.7 }] },
  avocado: { position: "absolute", top: 6, start: -32 },
  croissant: { position: "absolute", top: 2, end: -34 },
  scooter: { position: "absolute", bottom: -10, end: -36 },
  notification: {
    position: "absolute",
    bottom: -6,
    start: -36,
    padding: 6,
    paddingEnd: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    transform: [{ rotate: "-4deg" }],
  },
});
