import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import OrderStatusBadge from "../../../components/order/OrderStatusBadge";
import Photo from "../../../components/Photo";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";
import { sizes } from "../../../theme";

export default function CustomerOrderRow({ order }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatDay, formatMoney } = useFormatters(order.timeZone);

  return (
    <RowGroup>
      <ListRow
        leading={<Photo url={order.photoUrls[0]} size={sizes.touchTarget} />}
        title={`#${order.number} · ${formatMoney(order.totalMinor)}`}
        subtitle={`${formatDay(order.createdAt)} · ${t("common.itemCount", { count: order.itemCount })}`}
        trailing={<OrderStatusBadge status={order.status} />}
        onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
      />
    </RowGroup>
  );
}
