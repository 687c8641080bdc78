import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../components/Badge";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import GradientHeader from "../../components/GradientHeader";
import IconTile from "../../components/IconTile";
import ListRow from "../../components/ListRow";
import MetricRow from "../../components/MetricRow";
import PagedList from "../../components/PagedList";
import Photo from "../../components/Photo";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Text from "../../components/Text";
import { useAgentOverview, useTaskHistory } from "../../hooks/useAgentTasks";
import { useFormatters } from "../../hooks/useFormatters";
import { layout, shadows, sizes } from "../../theme";

function HistoryRow({ task, previousTask }) {
  const { t } = useTranslation("staff");
  const { formatDay, formatMoney, formatTime } = useFormatters();
  const day = formatDay(task.completedAt);
  const isFirstOfDay = !previousTask || formatDay(previousTask.completedAt) !== day;
  const isDelivered = task.status === "delivered";
  const subtitleParts = [
    t(`delivery.progress.${task.status}`, { context: task.kind }),
    formatTime(task.completedAt),
    task.failureReason,
  ];

  return (
    <View style={layout.stack}>
      {isFirstOfDay && <SectionHeader title={day} />}
      <RowGroup>
        <ListRow
          leading={
            isDelivered ? (
              <Photo url={task.photoUrls[0]} size={sizes.touchTarget} />
            ) : (
              <IconTile icon="close" tone="danger" />
            )
          }
          title={`#${task.orderNumber} · ${task.customerName}`}
          subtitle={subtitleParts.filter(Boolean).join(" · ")}
          trailing={
            task.cashCollectedMinor > 0 && <Badge icon="cash-outline" label={formatMoney(task.cashCollectedMinor)} />
          }
        />
      </RowGroup>
    </View>
  );
}

function HistoryHeader() {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const { data: overview } = useAgentOverview();
  const metrics = [
    { label: t("agent.history.doneToday"), value: overview?.deliveredTodayCount },
    { label: t("agents.cashInHand"), value: overview && formatMoney(overview.cashInHandMinor) },
  ];

  return (
    <GradientHeader
      card={
        <Card style={shadows.raised}>
          <MetricRow metrics={metrics} />
        </Card>
      }
    >
      <Text variant="metric" role="heading" color="onPrimary" style={styles.title}>
        {t("agent.tabs.history")}
      </Text>
    </GradientHeader>
  );
}

export default function HistoryScreen() {
  const { t } = useTranslation("staff");
  const query = useTaskHistory();

  return (
    <Screen header={<HistoryHeader />} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item, index }) => <HistoryRow task={item} previousTask={query.data[index - 1]} />}
        empty={
          <EmptyState
            illustration="orders"
            title={t("agent.history.emptyTitle")}
            message={t("agent.history.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: 6 },
});
