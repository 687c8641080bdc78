import { useTranslation } from "react-i18next";

import Conversation from "./Chat/Conversation";
import ChatOrderCard from "./CustomerChat/ChatOrderCard";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { useCustomerOrder } from "../../hooks/useCustomerOrders";
import { useStore } from "../../state/store";
import { OPEN_STATUSES } from "../../utils/orders";
import { callPhone } from "../../utils/phone";

export default function CustomerChatScreen({ route }) {
  const { t } = useTranslation();
  const store = useStore();
  const { orderId } = route.params;
  const { data: order } = useCustomerOrder(orderId);
  const phone = store.outlets.find(({ id }) => id === order?.outletId)?.phone;
  const questions = OPEN_STATUSES.includes(order?.status) ? [t("chat.askArrival"), t("chat.askChange")] : [];

  return (
    <Conversation
      key={orderId}
      orderId={orderId}
      order={order}
      title={store.mode === "multi" ? order?.outletName : store.name}
      action={
        phone ? <IconButton icon="call-outline" label={t("common.call")} onPress={() => callPhone(phone)} /> : null
      }
      intro={order && <ChatOrderCard order={order} />}
      openingMessages={[...questions, t("chat.reportProblem")]}
      empty={<EmptyState illustration="chat" title={t("chat.emptyTitle")} message={t("chat.emptyMessage")} />}
    />
  );
}
