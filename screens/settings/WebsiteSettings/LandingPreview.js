import { openBrowserAsync } from "expo-web-browser";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BrandGradient from "../../../components/BrandGradient";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { PaletteContext } from "../../../state/store";
import { colors, layout, palettes, radii, sizes, spacing } from "../../../theme";

/** The top of the landing page with the unsaved text, in a browser frame that opens the website. */
export default function LandingPreview({ control, store }) {
  const { t } = useTranslation("staff");
  const palette = palettes[store.palette];
  const [firstParagraph] = useWatch({ control, name: "landingText" }).trim().split("\n");

  return (
    <Card aria-label={t("websiteSettings.view")} onPress={() => openBrowserAsync(store.url)} style={styles.frame}>
      <View style={[layout.tightRow, styles.addressBar]}>
        <Icon name="globe-outline" size={16} color="neutral" />
        <Text variant="caption" color="neutral" numberOfLines={1} style={layout.fill}>
          {store.url.replace(/^https?:\/\//, "")}
        </Text>
      </View>
      <PaletteContext value={palette}>
        <View style={[styles.hero, { backgroundColor: palette.primaryDark }]}>
          <BrandGradient />
          <Photo url={store.logoUrl} size={sizes.touchTarget} />
          <Text variant="metric" color="onPrimary" numberOfLines={2}>
            {store.name}
          </Text>
          <Text color="onPrimary" numberOfLines={3}>
            {firstParagraph || t("website.tagline", { storeName: store.name })}
          </Text>
        </View>
      </PaletteContext>
      <View style={[layout.tightRow, styles.link]}>
        <Text variant="label" color="primaryDark" style={layout.fill}>
          {t("websiteSettings.view")}
        </Text>
        <Icon name="open-outline" size={18} color="primaryDark" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, padding: 0, overflow: "hidden" },
  addressBar: {
    margin: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.neutralTint,
  },
  hero: { gap: 6, padding: spacing.lg },
  link: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
