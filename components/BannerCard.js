import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Photo from "./Photo";
import Text from "./Text";
import { useTypography } from "../hooks/useTypography";
import { colors, layout, radii, spacing } from "../theme";
import { bannerGradients } from "../theme/bannerGradients";

const BASE_HEIGHT = 124;
const MAX_FONT_SCALE = 1.4;
const MAX_TITLE_LINE_COUNT = 3;
const LONG_TITLE_LENGTH = 24;

export function useBannerHeight() {
  const { heading, captionStrong } = useTypography();
  const contentHeight = MAX_TITLE_LINE_COUNT * heading.lineHeight + captionStrong.lineHeight + 2 * spacing.lg;
  return Math.max(BASE_HEIGHT, contentHeight) * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** A headline beside a picture, on the theme's gradient. With no `title`, the picture fills the card. */
export default function BannerCard({ title, imageUrl, theme, linkItemId }) {
  const { t } = useTranslation();
  const height = useBannerHeight();

  if (!title) return <Photo url={imageUrl} large style={[styles.card, { height }]} />;

  return (
    <LinearGradient
      colors={bannerGradients[theme]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[layout.tightRow, styles.card, styles.content, { height }]}
    >
      <View style={styles.text}>
        <Text
          variant={title.length > LONG_TITLE_LENGTH ? "heading" : "title"}
          numberOfLines={MAX_TITLE_LINE_COUNT}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {linkItemId && (
          <View style={styles.pill}>
            <Text variant="captionStrong" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t("inbox.shopNow")}
            </Text>
          </View>
        )}
      </View>
      {imageUrl && <Photo url={imageUrl} style={styles.picture} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: "hidden" },
  content: { gap: spacing.lg, paddingHorizontal: 20 },
  text: { flex: 1, alignItems: "flex-start", gap: spacing.sm },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  picture: { width: "32%", maxWidth: 104, aspectRatio: 1, backgroundColor: "transparent" },
});
