import { StyleSheet } from "react-native";

import { radii } from "../../theme";
import Card from "../Card";
import OrderTotals from "../order/OrderTotals";
import Skeleton, { SkeletonBlock } from "../Skeleton";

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
