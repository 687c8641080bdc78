import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "../../components/Badge";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { useTaskHistory } from "../../hooks/useAgentTasks";
import { useFormatters } from "../../hooks/useFormatters";
import { layout } from "../../theme";
import { getTaskContext } from "../../utils/tasks";

function HistoryRow({ task, previousTask }) {
  const { t } = useTranslation("staff");
  const { formatDay, formatMoney, formatTime } = useFormatters();
  const day = formatDay(task.completedAt);
  const isFirstOfDay = !previousTask || formatDay(previousTask.completedAt) !== day;
  const isDelivered = task.status === "delivered";
  const subtitleParts = [
    t(`delivery.progress.${task.status}`, { context: getTaskContext(task) }),
    formatTime(task.completedAt),
    task.failureReason,
  ];

  return (
    <View style={layout.stack}>
      {isFirstOfDay && <SectionHeader title={day} />}
      <RowGroup>
        <ListRow
          icon={isDelivered ? "checkmark" : "close"}
          tone={isDelivered ? "success" : "neutral"}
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

export default function HistoryScreen() {
  const { t } = useTranslation("staff");
  const query = useTaskHistory();

  return (
    <Screen title={t("agent.tabs.history")} scrollable={false}>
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
