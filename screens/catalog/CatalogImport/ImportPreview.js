import { useTranslation } from "react-i18next";

import ProblemList from "./ProblemList";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import ListRow from "../../../components/ListRow";
import MetricRow from "../../../components/MetricRow";
import Notice from "../../../components/Notice";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import SwitchRow from "../../../components/SwitchRow";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission, useStore } from "../../../state/store";

export default function ImportPreview({ fileName, result, updateStock, onUpdateStockChange, onChangeFile }) {
  const { t } = useTranslation("staff");
  const { formatMoney, formatNumber } = useFormatters();
  const hasStock = useStore().kind === "product";
  const canUpdateStock = usePermission("manage_stock") && hasStock && result.updatedCount > 0;

  return (
    <>
      <Card>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={t(`catalogImport.formats.${result.format}`)}
          trailing={<Button variant="link" label={t("common.change")} onPress={onChangeFile} />}
          unpadded
        />
        <Divider />
        <MetricRow
          metrics={[
            { label: t("catalogImport.new"), value: formatNumber(result.createdCount) },
            { label: t("catalogImport.updated"), value: formatNumber(result.updatedCount) },
            {
              label: t("catalogImport.skipped"),
              value: formatNumber(result.skippedCount),
              color: result.skippedCount > 0 ? "danger" : "text",
            },
          ]}
        />
      </Card>
      {canUpdateStock && (
        <RowGroup>
          <SwitchRow
            title={t("catalogImport.updateStock")}
            subtitle={t("catalogImport.updateStockHint")}
            value={updateStock}
            onChange={onUpdateStockChange}
          />
        </RowGroup>
      )}
      {result.sampleItems.length === 0 && <Notice message={t("catalogImport.noItems")} />}
      {result.ignoredColumns.length > 0 && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t("catalogImport.ignoredColumns", { columns: result.ignoredColumns.join(", ") })}
        />
      )}
      <ProblemList
        title={t("catalogImport.rowsToFix")}
        tone="danger"
        problems={result.errors}
        count={result.skippedCount}
      />
      <ProblemList
        title={t("catalogImport.warnings")}
        tone="warning"
        problems={result.warnings}
        count={result.warningCount}
      />
      {result.sampleItems.length > 0 && <SectionHeader title={t("catalogImport.firstItems")} />}
      <RowGroup>
        {result.sampleItems.map((item) => (
          <ListRow
            key={item.row}
            title={item.name}
            subtitle={t(item.created ? "catalogImport.new" : "catalogImport.updated")}
            trailing={<Text variant="label">{formatMoney(item.priceMinor)}</Text>}
          />
        ))}
      </RowGroup>
    </>
  );
}
