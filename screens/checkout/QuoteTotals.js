import { StyleSheet } from "react-native";

import Card from "../../components/Card";
import OrderTotals from "../../components/order/OrderTotals";
import Skeleton, { SkeletonBlock } from "../../components/Skeleton";
import { radii } from "../../theme";

/** The amounts of a quote `query`, faded while they belong to the previous request. */
export default function QuoteTotals({ query }) {
  const { data: quote, isFetching, isPlaceholderData } = query;

  if (quote && (isFetching || !isPlaceholderData)) {
    return (
      <Card aria-busy={isPlaceholderData} style={isPlaceholderData && styles.outdated}>
        <OrderTotals totals={quote} />
      </Card>
    );
  }
  if (!isFetching) return null;
  return (
    <Skeleton>
      <SkeletonBlock height={109} style={styles.skeleton} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
  skeleton: { borderRadius: radii.card },
});
