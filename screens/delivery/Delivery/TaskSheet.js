import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import TaskRow, { isAgentNeeded } from "./TaskRow";
import Badge from "../../../components/Badge";
import Divider from "../../../components/Divider";
import EmptyState from "../../../components/EmptyState";
import OfflineBanner from "../../../components/OfflineBanner";
import { SectionFallback } from "../../../components/QueryFallback";
import RowsSkeleton from "../../../components/RowsSkeleton";
import SectionHeader from "../../../components/SectionHeader";
import { SheetBackground, SheetHandle } from "../../../components/Sheet";
import { layout, radii, shadows, spacing } from "../../../theme";

const STATUS_ORDER = ["failed", "picked", "assigned", "unassigned"];
const COLLAPSED_HEIGHT = 68;
const TOOLBAR_HEIGHT = 68;
const MIN_ROW_HEIGHT = 68;

/** Tasks that need an agent come first, then the rest by status, each group by deadline. */
function sortTasks(tasks, currentTime) {
  const getRank = (task) => (isAgentNeeded(task, currentTime) ? -1 : STATUS_ORDER.indexOf(task.status));
  return [...tasks].sort(
    (first, second) => getRank(first) - getRank(second) || Date.parse(first.dueAt) - Date.parse(second.dueAt),
  );
}

export default function TaskSheet({ query, agents, restingHeight, currentTime }) {
  const { t } = useTranslation("staff");
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [COLLAPSED_HEIGHT, restingHeight, "100%"], [restingHeight]);
  const tasks = sortTasks(query.data ?? [], currentTime);
  const onDutyCount = agents.filter((agent) => agent.onDuty).length;
  const renderTask = useCallback(
    ({ item }) => (
      <TaskRow
        task={item}
        agentPosition={agents.find((agent) => agent.id === item.agentId)?.position}
        currentTime={currentTime}
      />
    ),
    [agents, currentTime],
  );
  const renderSeparator = useCallback(
    ({ leadingItem }) => !isAgentNeeded(leadingItem, currentTime) && <Divider />,
    [currentTime],
  );

  return (
    <BottomSheet
      index={1}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      topInset={insets.top + TOOLBAR_HEIGHT}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={[shadows.floating, styles.sheet]}
    >
      <BottomSheetFlatList
        data={tasks}
        renderItem={renderTask}
        // Without this, the list wraps `renderItem` anew on each render, and every cell re-renders.
        strictMode
        ItemSeparatorComponent={renderSeparator}
        initialNumToRender={Math.floor(restingHeight / MIN_ROW_HEIGHT)}
        maxToRenderPerBatch={4}
        windowSize={3}
        ListHeaderComponent={
          <View style={layout.stack}>
            <SectionHeader
              title={tasks.length > 0 ? t("delivery.activeCount", { count: tasks.length }) : t("delivery.title")}
              trailing={
                agents.length > 0 && (
                  <Badge
                    tone={onDutyCount > 0 ? "success" : "neutral"}
                    label={t("delivery.onDutyCount", { count: onDutyCount })}
                  />
                )
              }
            />
            <OfflineBanner query={query} />
          </View>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              illustration="delivery"
              title={t("delivery.emptyTitle")}
              message={t("delivery.emptyMessage")}
              style={styles.empty}
            />
          ) : (
            <View style={styles.empty}>
              <SectionFallback query={query} skeleton={<RowsSkeleton count={3} />} />
            </View>
          )
        }
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radii.sheet },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  empty: { paddingVertical: spacing.sm },
});
