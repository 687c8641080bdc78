import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BrandGradient from "../../../components/BrandGradient";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { colors, layout, radii, shadows, sizes, spacing } from "../../../theme";
import { CAMPAIGN_CHANNELS } from "../campaignChannels";

/** The first lines of the unsaved message, as a customer's phone lists it. */
export default function NotificationPreview({ control }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { channel, title, body } = useWatch({ control });

  return (
    <View accessible role="img" aria-label={t("campaigns.preview")} style={styles.frame}>
      <BrandGradient />
      <View style={layout.tightRow}>
        <Icon name={CAMPAIGN_CHANNELS[channel].icon} size={16} color="onPrimary" />
        <Text variant="captionStrong" color="onPrimary" style={layout.fill}>
          {t("campaigns.preview")}
        </Text>
      </View>
      <Card style={[layout.row, shadows.floating]}>
        <Photo url={store.logoUrl} size={sizes.touchTarget} />
        <View style={layout.fill}>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {store.name}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {title.trim() || t("campaigns.titlePlaceholder")}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {body.trim() || t("campaigns.previewPlaceholder")}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.sm,
    padding: spacing.card,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
});
