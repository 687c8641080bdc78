import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BrandGradient from "../../../components/BrandGradient";
import InboxMessageCard from "../../../components/InboxMessageCard";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { PaletteContext, usePalette, useStore } from "../../../state/store";
import { colors, layout, palettes, radii, spacing } from "../../../theme";

function EmailPreview({ campaign }) {
  const { t } = useTranslation();
  const store = useStore();
  const { primary } = usePalette();

  return (
    <>
      <View style={styles.email}>
        <View style={[layout.row, styles.emailHeader]}>
          <BrandGradient />
          {store.logoUrl && <Photo url={store.logoUrl} size={36} />}
          <Text variant="button" color="onPrimary" style={layout.fill}>
            {store.name}
          </Text>
        </View>
        <View style={styles.emailBody}>
          <Text variant="title">{campaign.title}</Text>
          <Text>{campaign.body}</Text>
          <View style={[styles.emailButton, { backgroundColor: primary }]}>
            <Text variant="label" color="onPrimary">
              {t("inbox.shopNow")}
            </Text>
          </View>
        </View>
      </View>
      <Text variant="caption" color="neutral" align="center">
        {store.name} · {t("inbox.unsubscribe")}
      </Text>
    </>
  );
}

/** The campaign as a customer receives it, in the store's palette. */
export default function CampaignPreview({ campaign }) {
  const { t } = useTranslation();
  const palette = palettes[useStore().palette];

  return (
    <PaletteContext value={palette}>
      <View style={[styles.frame, { backgroundColor: palette.primaryTint }]}>
        {campaign.channel === "email" ? (
          <EmailPreview campaign={campaign} />
        ) : (
          <InboxMessageCard
            title={campaign.title}
            body={campaign.body}
            timeText={t("common.today")}
            hasLink={Boolean(campaign.linkItemId)}
            isUnread
          />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, padding: spacing.md, borderRadius: radii.sheet },
  email: { overflow: "hidden", borderRadius: radii.input, backgroundColor: colors.surface },
  emailHeader: { padding: spacing.lg },
  emailBody: { gap: spacing.md, padding: spacing.lg },
  emailButton: {
    alignSelf: "flex-start",
    paddingHorizontal: spacing.xl,
    paddingVertical: 10,
    borderRadius: radii.full,
  },
});
