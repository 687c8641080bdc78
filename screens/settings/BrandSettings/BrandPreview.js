import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BrandGradient from "../../../components/BrandGradient";
import Card from "../../../components/Card";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { PaletteContext } from "../../../state/store";
import { layout, palettes, radii, sizes, spacing } from "../../../theme";

/** A miniature of the storefront with the unsaved name, logo and palette. */
export default function BrandPreview({ name, logoUrl, paletteName }) {
  const { t } = useTranslation("staff");
  const palette = palettes[paletteName];

  return (
    <PaletteContext value={palette}>
      <Card
        accessible
        role="img"
        aria-label={t("brand.preview")}
        style={[styles.frame, { backgroundColor: palette.primaryTint }]}
      >
        <BrandGradient style={styles.gradient} />
        <View style={layout.row}>
          <Photo url={logoUrl} size={sizes.touchTarget} />
          <View style={layout.fill}>
            <Text variant="title" color="onPrimary" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="onPrimary">
              {t("brand.preview")}
            </Text>
          </View>
        </View>
        <Card style={layout.row}>
          <Photo size={sizes.touchTarget} />
          <Text variant="label" style={layout.fill}>
            {t("brand.previewItem")}
          </Text>
          <View style={[styles.action, { backgroundColor: palette.primary }]}>
            <Text variant="label" color="onPrimary">
              {t("brand.previewAction")}
            </Text>
          </View>
        </Card>
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderWidth: 0 },
  gradient: { bottom: 52 },
  action: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.full },
});
