import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "../../components/Avatar";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Illustration from "../../components/Illustration";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import StarRating from "../../components/StarRating";
import Text from "../../components/Text";
import { useCustomerRatings, useRatingSummary } from "../../hooks/useCustomers";
import { useFormatters } from "../../hooks/useFormatters";
import { colors, layout } from "../../theme";

function AverageRating({ summary }) {
  const { t } = useTranslation("staff");
  return (
    <Card style={[layout.row, styles.average]}>
      <Text variant="display">{summary.averageStarCount.toFixed(1)}</Text>
      <View style={layout.fill}>
        <StarRating starCount={Math.round(summary.averageStarCount)} />
        <Text variant="caption" color="textMuted">
          {t("customers.ratingCount", { count: summary.ratingCount })}
        </Text>
      </View>
      <Illustration name="star" size={52} />
    </Card>
  );
}

function RatingCard({ rating, onPress }) {
  const { formatDay } = useFormatters();
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={rating.customerName} />}
        title={rating.customerName}
        subtitle={`#${rating.orderNumber} · ${formatDay(rating.createdAt)}`}
        trailing={<StarRating starCount={rating.starCount} size={14} />}
        unpadded
      />
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Card>
  );
}

export default function RatingsScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const customerId = route.params?.customerId;
  const query = useCustomerRatings(customerId);
  const { data: summary } = useRatingSummary(customerId);

  return (
    <Screen title={t("customers.ratings")} scrollable={false}>
      <PagedList
        query={query}
        header={summary?.ratingCount > 0 && <AverageRating summary={summary} />}
        renderItem={({ item }) => (
          <RatingCard rating={item} onPress={() => navigation.navigate("OrderDetail", { orderId: item.orderId })} />
        )}
        empty={
          <EmptyState
            illustration="star"
            title={t("customers.ratingSummary", { count: 0 })}
            message={t("customers.noRatingsMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  average: { backgroundColor: colors.primaryTint },
});
