import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Illustration from "./Illustration";
import ListRow from "./ListRow";
import { usePlanLabels } from "../hooks/usePlanLabels";
import { usePalette } from "../state/store";
import { radii, spacing } from "../theme";

export default function OfferRow({ plan, onPress }) {
  const { t } = useTranslation();
  const { formatOffer } = usePlanLabels();

  return (
    <ListRow
      leading={<Illustration name="subscriptions" size={36} />}
      title={formatOffer(plan)}
      subtitle={t("subscription.offerHint")}
      onPress={onPress}
      style={[styles.row, { backgroundColor: usePalette().primaryTint }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.card, borderRadius: radii.card },
});
