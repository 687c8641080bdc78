import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import MetricRow from "../../../components/MetricRow";
import { useCustomerCounts } from "../../../hooks/useCustomers";
import { useFormatters } from "../../../hooks/useFormatters";
import RatingsRow from "../RatingsRow";

export default function CustomerOverview() {
  const { t } = useTranslation("staff");
  const { formatNumber } = useFormatters();
  const { data: counts } = useCustomerCounts();

  return (
    <Card>
      <MetricRow
        metrics={[
          { label: t("segments.allCustomers"), value: counts && formatNumber(counts.customerCount) },
          { label: t("customers.optedInCount"), value: counts && formatNumber(counts.optedInCount) },
        ]}
      />
      <Divider />
      <RatingsRow unpadded />
    </Card>
  );
}
