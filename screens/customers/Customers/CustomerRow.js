import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/Avatar";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { getDisplayName } from "../../../utils/displayName";
import { formatTimeAgo } from "../../../utils/elapsedTime";

export default function CustomerRow({ customer, currentTime }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const displayName = getDisplayName(customer);

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={t("customers.orderSummary", {
          count: customer.orderCount,
          timeAgo: customer.lastOrderAt && formatTimeAgo(t, customer.lastOrderAt, currentTime),
        })}
        trailing={<Text variant="heading">{formatMoney(customer.spendMinor)}</Text>}
        onPress={() => navigation.navigate("Customer", { customerId: customer.id })}
      />
    </RowGroup>
  );
}
