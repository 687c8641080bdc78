import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "../../../components/Notice";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatElapsedTime } from "../../../utils/elapsedTime";

export default function LateOrderNotice({ order }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const duration = formatElapsedTime(t, order.promisedAt, useCurrentTime());

  return (
    <Notice
      tone="danger"
      icon="time-outline"
      message={t("orders.lateNotice", { number: order.number, duration })}
      actionLabel={t("orders.view")}
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
    />
  );
}
