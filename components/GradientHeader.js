import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import BrandGradient from "./BrandGradient";
import { spacing } from "../theme";

const CARD_OVERHANG = 36;

function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

/** The header of a tab, for `Screen`'s `header`. `card` straddles the lower edge of the gradient. */
export default function GradientHeader({ children, card }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md, paddingBottom: card ? 0 : spacing.lg }]}>
      <LightStatusBar />
      <BrandGradient style={card && styles.shortenedGradient} />
      {children}
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: spacing.card, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  shortenedGradient: { bottom: CARD_OVERHANG },
});
