import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Illustration from "./Illustration";
import ListRow from "./ListRow";
import { usePlanLabels } from "../hooks/usePlanLabels";
import { useSubscriptionOffers } from "../hooks/useSubscriptions";
import { usePalette } from "../state/store";
import { radii, spacing } from "../theme";

export function OfferRow({ plan, onPress }) {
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

/** One row for each plan of `item`. The chosen `qty` and `optionIds` carry over to the subscription form. */
export default function SubscriptionOffer({ item, qty = 1, optionIds = [] }) {
  const navigation = useNavigation();
  const { data: plans = [] } = useSubscriptionOffers(item.id);
  const params = { itemId: item.id, vendorId: item.outletId, qty, optionIds };

  if (item.soldOut) return null;
  return plans.map((plan) => (
    <OfferRow
      key={plan.id}
      plan={plan}
      onPress={() => navigation.navigate("Subscribe", { ...params, planId: plan.id })}
    />
  ));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.card, borderRadius: radii.card },
});
