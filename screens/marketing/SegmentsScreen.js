import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFilterLabels } from "./useSegmentFilters";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useCustomerCounts } from "../../hooks/useCustomers";
import { useSegments } from "../../hooks/useSegments";
import { layout } from "../../theme";

function SegmentCard({ segment, filterLabels, onPress }) {
  const { t } = useTranslation("staff");
  const { data: counts } = useCustomerCounts(segment.filters);

  return (
    <Card onPress={onPress}>
      <ListRow
        icon="people-outline"
        title={segment.name}
        subtitle={counts && t("segments.counts", { count: counts.customerCount, optedInCount: counts.optedInCount })}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        unpadded
      />
      {filterLabels.length > 0 && (
        <View style={layout.wrappingRow}>
          {filterLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
      )}
    </Card>
  );
}

export default function SegmentsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const query = useSegments();
  const listFilterLabels = useFilterLabels();
  const openEditor = (segmentId) => navigation.navigate("SegmentEditor", { segmentId });

  return (
    <Screen
      title={t("segments.title")}
      scrollable={false}
      footer={query.data?.length > 0 && <Button icon="add" label={t("segments.new")} onPress={() => openEditor()} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <SegmentCard
            segment={item}
            filterLabels={listFilterLabels(item.filters)}
            onPress={() => openEditor(item.id)}
          />
        )}
        skeleton={<Skeleton cardHeights={[110, 110, 110]} />}
        empty={
          <EmptyState
            illustration="mail"
            title={t("segments.emptyTitle")}
            message={t("segments.emptyMessage")}
            actionLabel={t("segments.new")}
            actionIcon="add"
            onAction={() => openEditor()}
          />
        }
      />
    </Screen>
  );
}
