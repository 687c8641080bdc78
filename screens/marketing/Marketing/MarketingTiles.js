import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Illustration from "../../../components/Illustration";
import { SkeletonBlock } from "../../../components/Skeleton";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { spacing, typography } from "../../../theme";

function Tile({ routeName, illustration, title, caption, loading }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={() => navigation.navigate(routeName)} style={[styles.tile, hasLargeText && styles.wideTile]}>
      <Illustration name={illustration} size={40} style={styles.illustration} />
      <Text variant="label">{title}</Text>
      {loading ? (
        <SkeletonBlock width="70%" height={typography.caption.lineHeight} />
      ) : (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </Card>
  );
}

export default function MarketingTiles({ summary, loading }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatNumber } = useFormatters();

  return (
    <View style={styles.grid}>
      <Tile
        loading={loading}
        routeName="Promos"
        illustration="discounts"
        title={t("marketing.promos")}
        caption={
          summary &&
          t("marketing.promoCaption", { count: summary.livePromoCount, useCount: formatNumber(summary.promoUseCount) })
        }
      />
      <Tile
        loading={loading}
        routeName="GiftCards"
        illustration="gift_cards"
        title={t("marketing.giftCards")}
        caption={
          summary &&
          t("marketing.giftCardCaption", {
            count: summary.giftCardBalanceMinor,
            balance: formatMoney(summary.giftCardBalanceMinor),
          })
        }
      />
      <Tile
        loading={loading}
        routeName="Banners"
        illustration="banners"
        title={t("banners.title")}
        caption={summary && t("marketing.bannerCaption", { count: summary.activeBannerCount })}
      />
      <Tile
        loading={loading}
        routeName="SubscriptionPlans"
        illustration="subscriptions"
        title={t("marketing.subscriptions")}
        caption={summary && t("marketing.subscriptionCaption", { count: summary.subscriberCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: "40%", gap: 0 },
  wideTile: { flexBasis: "100%" },
  illustration: { marginBottom: 5 },
  caption: { minHeight: typography.caption.lineHeight },
});
