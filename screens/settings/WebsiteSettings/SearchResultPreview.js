import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { layout, spacing } from "../../../theme";

/** The landing page as a search engine lists it. Empty fields fall back as they do on the website. */
export default function SearchResultPreview({ control, store }) {
  const { t } = useTranslation();
  const { landingText, seoTitle, seoDesc } = useWatch({ control });
  const tagline = t("website.tagline", { storeName: store.name });

  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <Photo url={store.logoUrl} size={28} />
        <View style={layout.fill}>
          <Text variant="captionStrong" numberOfLines={1}>
            {store.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {store.url}
          </Text>
        </View>
      </View>
      <Text variant="button" color="info" numberOfLines={2}>
        {seoTitle.trim() || store.name}
      </Text>
      <Text color="textMuted" numberOfLines={4}>
        {seoDesc.trim() || landingText.trim() || tagline}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
