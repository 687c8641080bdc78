import { useTranslation } from "react-i18next";

import Conversation from "./Chat/Conversation";
import EmptyState from "../../components/EmptyState";
import { useCustomerOrder } from "../../hooks/useCustomerOrders";
import { useStore } from "../../state/store";

export default function CustomerChatScreen({ route }) {
  const { t } = useTranslation();
  const store = useStore();
  const { orderId } = route.params;
  const { data: order } = useCustomerOrder(orderId);

  return (
    <Conversation
      key={orderId}
      orderId={orderId}
      order={order}
      title={store.mode === "multi" ? order?.outletName : store.name}
      empty={<EmptyState illustration="chat" title={t("chat.emptyTitle")} message={t("chat.emptyMessage")} />}
    />
  );
}
