import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PaletteGradient from "./PaletteGradient";
import CornerCircle from "../../components/CornerCircle";
import Illustration from "../../components/Illustration";
import LargeAmount from "../../components/LargeAmount";
import Text from "../../components/Text";
import { useFormatters } from "../../hooks/useFormatters";
import { useStore } from "../../state/store";
import { layout, radii, shadows, spacing } from "../../theme";

const CODE_PLACEHOLDER = "••••-••••-••••-••••";

/** A gift card in the store's colours. An unsaved one has no `code` or `status`. */
export default function GiftCardFace({ giftCard }) {
  const { t } = useTranslation("staff");
  const store = useStore();
  const { formatMoney } = useFormatters();
  const { code = CODE_PLACEHOLDER, status = "active", recipientName, balanceMinor, initialBalanceMinor } = giftCard;

  return (
    <View style={[styles.card, shadows.raised]}>
      <PaletteGradient name={store.palette} muted={status !== "active"}>
        <CornerCircle onGradient />
      </PaletteGradient>
      <View style={styles.header}>
        <View style={layout.fill}>
          <Text variant="title" color="onPrimary" numberOfLines={1}>
            {store.name}
          </Text>
          <Text color="onPrimary" numberOfLines={1}>
            {recipientName ? t("giftCards.for", { name: recipientName }) : t("giftCards.detailTitle")}
          </Text>
        </View>
        <Illustration name="gift_cards" size={60} />
      </View>
      <View style={styles.balance}>
        <LargeAmount amountMinor={balanceMinor} color="onPrimary" />
        {balanceMinor < initialBalanceMinor && (
          <Text color="onPrimary">{t("giftCards.leftOf", { amount: formatMoney(initialBalanceMinor) })}</Text>
        )}
      </View>
      <Text variant="button" color="onPrimary" selectable maxFontSizeMultiplier={1.3} style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, minHeight: 200, padding: 20, overflow: "hidden", borderRadius: radii.card },
  header: { flexGrow: 1, flexDirection: "row", gap: spacing.md },
  balance: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  code: { letterSpacing: 1.5 },
});
