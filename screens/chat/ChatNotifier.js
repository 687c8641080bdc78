import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showLinkToast } from "./showLinkToast";
import { refreshChatUnreadCounts, useOwnSenderType } from "../../hooks/useChat";
import { useLiveEvent } from "../../hooks/useLiveEvents";

const MAX_PREVIEW_LENGTH = 90;

function truncateText(text) {
  const characters = Array.from(text.replace(/\s+/g, " "));
  return characters.slice(0, MAX_PREVIEW_LENGTH).join("") + (characters.length > MAX_PREVIEW_LENGTH ? "…" : "");
}

/** A `StackHost` overlay that keeps unread counts live, and announces messages whose conversation is not open. */
export default function ChatNotifier() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownSenderType = useOwnSenderType();

  useLiveEvent("chat.read", refreshChatUnreadCounts);
  useLiveEvent("chat.message", ({ orderId, orderNumber, senderType, text }) => {
    refreshChatUnreadCounts();
    const route = navigation.getCurrentRoute();
    const isConversationOpen = route?.name === "Chat" && route.params.orderId === orderId;
    if (senderType === ownSenderType || isConversationOpen) return;
    showLinkToast({
      id: orderId,
      icon: "chatbubble-ellipses-outline",
      title: t("order.title", { number: orderNumber }),
      description: truncateText(text),
      onOpen: () => navigation.dispatch(StackActions.push("Chat", { orderId })),
    });
  });

  return null;
}
