import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/ListRow";
import { useRatingSummary } from "../../hooks/useCustomers";

/** Summarises and opens the ratings by `customerId`, or by every customer if it is omitted. */
export default function RatingsRow({ customerId, unpadded }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { data: summary } = useRatingSummary(customerId);

  return (
    <ListRow
      icon="star-outline"
      title={t("customers.ratings")}
      subtitle={
        summary &&
        t("customers.ratingSummary", { count: summary.ratingCount, average: summary.averageStarCount?.toFixed(1) })
      }
      onPress={() => navigation.navigate("Ratings", { customerId })}
      unpadded={unpadded}
    />
  );
}
