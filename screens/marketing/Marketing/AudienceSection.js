import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import { useCustomerCounts } from "../../../hooks/useCustomers";

export default function AudienceSection({ summary }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { data: counts } = useCustomerCounts();

  return (
    <>
      <SectionHeader title={t("marketing.audience")} />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t("customers.title")}
          subtitle={counts && t("segments.counts", { count: counts.customerCount, optedInCount: counts.optedInCount })}
          onPress={() => navigation.navigate("Customers")}
        />
        <ListRow
          icon="funnel-outline"
          title={t("segments.title")}
          subtitle={summary && t("marketing.segmentCaption", { count: summary.segmentCount })}
          onPress={() => navigation.navigate("Segments")}
        />
      </RowGroup>
    </>
  );
}
