import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppleSignInButton from "./AppleSignInButton";
import WelcomeHero from "./Welcome/WelcomeHero";
import Button from "../../components/Button";
import Text from "../../components/Text";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { colors, layout, radii, spacing } from "../../theme";

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsShortWindow();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero isCompact={isCompact} />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <Text variant={isCompact ? "metric" : "display"} role="heading" align="center">
          {t("welcome.title")}
        </Text>
        <Text color="textMuted" align="center" style={styles.subtitle}>
          {t("welcome.subtitle")}
        </Text>
        <Button
          icon="mail-outline"
          label={t("welcome.continueWithEmail")}
          onPress={() => navigation.navigate("SignIn")}
        />
        <AppleSignInButton />
        <View style={[styles.shopPrompt, layout.center]}>
          <Text color="textMuted">{t("welcome.hereToShop")}</Text>
          <Button variant="link" label={t("account.findStore")} onPress={() => navigation.navigate("FindStore")} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  subtitle: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  shopPrompt: { flexDirection: "row", flexWrap: "wrap" },
});
