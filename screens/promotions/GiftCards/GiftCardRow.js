import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Illustration from "../../../components/Illustration";
import ProgressBar from "../../../components/ProgressBar";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { useStore } from "../../../state/store";
import { layout, radii, spacing } from "../../../theme";
import GiftCardStatusBadge from "../GiftCardStatusBadge";
import PaletteGradient from "../PaletteGradient";

export default function GiftCardRow({ giftCard, onPress }) {
  const { t } = useTranslation("staff");
  const { palette } = useStore();
  const hasLargeText = useHasLargeText();
  const { formatMoney } = useFormatters();
  const { code, status, recipientName, balanceMinor, initialBalanceMinor } = giftCard;

  return (
    <Card onPress={onPress} style={layout.row}>
      {!hasLargeText && (
        <View style={styles.thumbnail}>
          <PaletteGradient name={palette} muted={status !== "active"} />
          <Illustration name="gift_cards" size={28} style={styles.illustration} />
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
            {`•• ${code.slice(-4)}`}
          </Text>
        </View>
      )}
      <View style={styles.details}>
        <View style={layout.tightRow}>
          <Text variant="label" numberOfLines={1} style={layout.fill}>
            {recipientName || t("giftCards.detailTitle")}
          </Text>
          {status !== "active" && <GiftCardStatusBadge status={status} />}
        </View>
        <Text variant="caption" color="textMuted">
          <Text variant="heading">{formatMoney(balanceMinor)}</Text>{" "}
          {t("giftCards.leftOf", { amount: formatMoney(initialBalanceMinor) })}
        </Text>
        {status === "active" && <ProgressBar fraction={balanceMinor / initialBalanceMinor} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    justifyContent: "space-between",
    width: 92,
    height: 64,
    padding: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.tile,
  },
  illustration: { alignSelf: "flex-end" },
  details: { flex: 1, gap: spacing.xs },
});
