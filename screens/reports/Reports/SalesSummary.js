import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SalesChart from "./SalesChart";
import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import LargeAmount from "../../../components/LargeAmount";
import Statistic from "../../../components/Statistic";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";

function TrendBadge({ report }) {
  const { t } = useTranslation("staff");
  if (report.previousTotalMinor === 0) return null;

  const percent = Math.round((report.totalMinor / report.previousTotalMinor - 1) * 100);
  if (percent < 0)
    return <Badge tone="danger" icon="trending-down" label={t("reports.decrease", { percent: -percent })} />;
  return <Badge tone="success" icon="trending-up" label={t("reports.increase", { percent })} />;
}

export default function SalesSummary({ report, period }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatNumber, formatCalendarDate } = useFormatters();
  const dates = [...new Set([period.from, period.to])].map(formatCalendarDate).join(" – ");

  return (
    <Card>
      <View>
        <Text variant="caption" color="textMuted">
          {t("reports.salesInPeriod", { dates })}
        </Text>
        <View style={layout.wrappingRow}>
          <LargeAmount amountMinor={report.totalMinor} role="heading" />
          <TrendBadge report={report} />
        </View>
        <Text variant="caption" color="textMuted">
          {t("reports.previousTotal", { amount: formatMoney(report.previousTotalMinor) })}
        </Text>
      </View>
      {report.orderCount > 0 && (
        <>
          <SalesChart key={report.buckets[0].start} buckets={report.buckets} unit={report.bucketUnit} />
          <Divider />
          <View style={[layout.spreadRow, styles.statistics]}>
            <Statistic label={t("reports.orderCount")} value={formatNumber(report.orderCount)} />
            <Statistic label={t("reports.averageOrder")} value={formatMoney(report.averageOrderMinor)} />
            <Statistic
              label={t("reports.onTime")}
              value={report.onTimePercent === null ? "–" : `${report.onTimePercent}%`}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexWrap: "wrap" },
});
