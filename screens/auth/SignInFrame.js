import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../components/Card";
import GradientHeader from "../../components/GradientHeader";
import GradientTitleBar from "../../components/GradientTitleBar";
import Illustration from "../../components/Illustration";
import Photo from "../../components/Photo";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { usePalette, useStore } from "../../state/store";
import { layout, radii, sizes, spacing } from "../../theme";

function BrandHeader() {
  const { t } = useTranslation("staff");
  const store = useStore();
  const logo = store ? (
    <Photo url={store.logoUrl} size={sizes.touchTarget} />
  ) : (
    <Image source={require("../../assets/mark.png")} accessibilityLabel="" style={styles.mark} />
  );

  return (
    <GradientHeader>
      <GradientTitleBar title={store?.name ?? t("welcome.appName")} trailing={logo} />
    </GradientHeader>
  );
}

/** A step of sign-in: `field` on a card, and `children` below it. In a storefront it carries the store's brand. */
export default function SignInFrame({ illustration, title, message, field, footer, children }) {
  const { primaryTint } = usePalette();
  const isCompact = useIsShortWindow();

  return (
    <Screen header={<BrandHeader />} footer={footer}>
      <Card style={styles.card}>
        <View style={styles.intro}>
          {!isCompact && (
            <View style={[layout.center, styles.halo, { backgroundColor: primaryTint }]}>
              <Illustration name={illustration} size={52} />
            </View>
          )}
          <Text variant="metric" role="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </View>
        {field}
      </Card>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { width: 80, height: sizes.touchTarget, marginEnd: -spacing.md },
  card: { gap: spacing.lg, marginTop: spacing.xs, paddingVertical: 20 },
  intro: { gap: spacing.xs },
  halo: { alignSelf: "center", width: 80, height: 80, marginBottom: spacing.sm, borderRadius: radii.full },
});
