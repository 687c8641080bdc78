import { useTranslation } from "react-i18next";

import Conversation from "./Chat/Conversation";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { useOrder } from "../../hooks/useOrders";

export default function StaffChatScreen({ route, navigation }) {
  const { t } = useTranslation("staff");
  const { orderId } = route.params;
  const { data: order } = useOrder(orderId);

  return (
    <Conversation
      key={orderId}
      orderId={orderId}
      order={order}
      title={order?.customerName ?? t("chatInbox.title")}
      action={
        <IconButton
          icon="receipt-outline"
          label={t("chatInbox.viewOrder")}
          onPress={() => navigation.navigate("OrderDetail", { orderId }, { pop: true })}
        />
      }
      quickReplies={t("chatInbox.quickReplies", { returnObjects: true })}
      empty={
        <EmptyState
          illustration="chat"
          title={t("chatInbox.emptyTitle")}
          message={order && t("chatInbox.emptyThreadMessage", { name: order.customerName })}
        />
      }
    />
  );
}
