import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Breakdown from "./Reports/Breakdown";
import ExportSheet from "./Reports/ExportSheet";
import PeriodChips, { buildRecentPeriod } from "./Reports/PeriodChips";
import SalesSummary from "./Reports/SalesSummary";
import ScopeChips from "./Reports/ScopeChips";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import OfflineBanner from "../../components/OfflineBanner";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { SkeletonHeading, SkeletonMetrics, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSalesReport } from "../../hooks/useReports";
import { useStore } from "../../state/store";
import { layout } from "../../theme";
import { getLocalDate } from "../../utils/formatters";

function Breakdowns({ report }) {
  const { t } = useTranslation("staff");

  if (report.orderCount === 0) {
    return <EmptyState illustration="reports" title={t("reports.emptyTitle")} message={t("reports.emptyMessage")} />;
  }

  const categories = report.categories.map((group) => ({ ...group, name: group.name || t("reports.noCategory") }));
  if (report.deliveryFeesMinor > 0)
    categories.push({
      name: t("reports.deliveryFees"),
      amountMinor: report.deliveryFeesMinor,
    });

  return (
    <>
      <Breakdown title={t("reports.byCategory")} groups={categories} />
      <Breakdown title={t("reports.byRegion")} groups={report.regions} />
      <Breakdown title={t("reports.topItems")} groups={report.topItems} />
    </>
  );
}

export default function ReportsScreen() {
  const { t } = useTranslation("staff");
  const today = getLocalDate(useCurrentTime(), useStore().timeZone);
  const [period, setPeriod] = useState(() => buildRecentPeriod(today, 7));
  const [scope, setScope] = useState({});
  const [isExportOpen, setIsExportOpen] = useState(false);
  const filters = { ...period, ...scope };
  const query = useSalesReport(filters);
  // The previous filter's figures stay, dimmed, only while the new ones are on their way.
  const report = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  return (
    <Screen
      avoidsKeyboard={false}
      title={t("reports.title")}
      action={
        report && (
          <IconButton icon="download-outline" label={t("reports.export")} onPress={() => setIsExportOpen(true)} />
        )
      }
    >
      <OfflineBanner query={query} />
      <PeriodChips today={today} period={period} onChange={setPeriod} />
      <ScopeChips scope={scope} onChange={setScope} />
      {report ? (
        <View aria-busy={query.isPlaceholderData} style={[layout.stack, query.isPlaceholderData && styles.outdated]}>
          <SalesSummary report={report} period={period} />
          <Breakdowns report={report} />
        </View>
      ) : (
        <QueryFallback
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonPicture height={260} />
              <SkeletonMetrics count={3} />
              <SkeletonHeading />
              <SkeletonRows count={2} />
            </Skeleton>
          }
        />
      )}
      <ExportSheet visible={isExportOpen} filters={filters} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
});
