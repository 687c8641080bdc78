import { useNavigation } from "@react-navigation/native";

import OfferRow from "./OfferRow";
import { useSubscriptionOffers } from "../hooks/useSubscriptions";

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
