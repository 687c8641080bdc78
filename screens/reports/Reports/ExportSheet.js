import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import Spinner from "../../../components/Spinner";
import { useCsvExport } from "../../../hooks/useCsvExport";
import { useStore } from "../../../state/store";

const GROUPING_ICONS = {
  line: "receipt-outline",
  day: "calendar-outline",
  item: "cube-outline",
  category: "grid-outline",
  region: "map-outline",
};

export default function ExportSheet({ visible, filters, onClose }) {
  const { t } = useTranslation("staff");
  const isMarketplace = useStore().mode === "multi";
  const csvExport = useCsvExport();

  function buildRowProps(operationId, fileStem, params) {
    const fileName = `${fileStem}-${filters.from}-to-${filters.to}.csv`;
    const isDownloading = csvExport.isPending && csvExport.variables.fileName === fileName;
    return {
      disabled: csvExport.isPending,
      trailing: isDownloading ? <Spinner /> : undefined,
      onPress: () => csvExport.mutate({ operationId, params, fileName }, { onSuccess: onClose }),
    };
  }

  return (
    <Sheet visible={visible} title={t("reports.exportTitle")} onClose={onClose}>
      <View>
        {Object.entries(GROUPING_ICONS).map(([groupBy, icon]) => (
          <ListRow
            key={groupBy}
            icon={icon}
            title={t(`reports.groupings.${groupBy}`)}
            {...buildRowProps("exportSales", `sales-by-${groupBy}`, { ...filters, groupBy })}
          />
        ))}
        {isMarketplace && (
          <ListRow
            icon="storefront-outline"
            title={t("reports.vendorStatement")}
            subtitle={t("reports.vendorStatementHint")}
            {...buildRowProps("exportVendorStatement", "vendors", { ...filters, categoryId: undefined })}
          />
        )}
      </View>
    </Sheet>
  );
}
