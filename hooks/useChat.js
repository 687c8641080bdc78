import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { toast } from "sonner-native";

import { useApiList, useApiPages, useApiQuery } from "./useApi";
import { useErrorMessage } from "./useErrorMessage";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useIsSignedIn } from "../state/session";
import { useMembership, usePermission, useStore } from "../state/store";
import {
  addUnsentMessage,
  removeUnsentMessage,
  setMessageSending,
  useSendingMessageStore,
  useUnsentMessageStore,
} from "../state/unsentMessages";

const OPERATION_IDS = {
  staff: { list: "listChatMessages", send: "sendChatMessage", markRead: "markChatRead" },
  customer: { list: "listCustomerChatMessages", send: "sendCustomerChatMessage", markRead: "markCustomerChatRead" },
};

export function refreshChatUnreadCounts() {
  return invalidateOperations(["listChatThreads", "getChatUnreadCount", "listUnreadCustomerChats"]);
}

/** Returns the `senderType` of the messages that the user sends from the open workspace. */
export function useOwnSenderType() {
  return useMembership() ? "staff" : "customer";
}

export function useChatThreads(filters) {
  return useApiPages("listChatThreads", { storeId: useStore().id, ...filters });
}

export function useStaffUnreadMessageCount() {
  const options = { enabled: usePermission("reply_to_chat"), refetchOnMount: false };
  return useApiQuery("getChatUnreadCount", { storeId: useStore().id }, options).data?.unreadCount ?? 0;
}

/** Counts the customer's unread messages about `orderId`, or about every order if it is omitted. */
export function useCustomerUnreadMessageCount(orderId) {
  const options = { enabled: useIsSignedIn(), refetchOnMount: false };
  const { data: chats = [] } = useApiList("listUnreadCustomerChats", { slug: useStore().slug }, options);
  return chats
    .filter((chat) => !orderId || chat.orderId === orderId)
    .reduce((count, chat) => count + chat.unreadCount, 0);
}

function useThreadOperations(orderId) {
  const { id: storeId, slug } = useStore();
  const senderType = useOwnSenderType();
  const params = senderType === "staff" ? { storeId, id: orderId } : { slug, id: orderId };
  const operationIds = OPERATION_IDS[senderType];
  return { senderType, operationIds, params, queryKey: [operationIds.list, params] };
}

function insertMessage({ pages, pageParams }, message) {
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return { pages, pageParams };
  const [firstPage, ...olderPages] = pages;
  const items = [message, ...firstPage.items].sort((first, second) => (first.id < second.id ? 1 : -1));
  return { pages: [{ ...firstPage, items }, ...olderPages], pageParams };
}

async function cacheMessage(queryKey, message) {
  // A response that is already in flight may lack the message, and would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData({ queryKey }, (data) => data && insertMessage(data, message));
  if (wasFetching) queryClient.invalidateQueries({ queryKey });
}

/** Reads an order's messages, newest first, keeps them live, and marks them as read while they are on screen. */
export function useChatMessages(orderId) {
  const { senderType, operationIds, params, queryKey } = useThreadOperations(orderId);
  const query = useApiPages(operationIds.list, params);
  const isFocused = useIsFocused();
  const lastReceivedId = query.data?.find((message) => message.senderType !== senderType)?.id;
  const {
    mutate: markRead,
    isSuccess,
    variables: lastMarkedId,
  } = useMutation({
    mutationFn: (lastReadMessageId) => api[operationIds.markRead](params, { lastReadMessageId }),
    onSuccess: refreshChatUnreadCounts,
  });
  const unmarkedId = isSuccess && lastMarkedId === lastReceivedId ? undefined : lastReceivedId;

  useLiveEvent("chat.message", (message) => message.orderId === orderId && cacheMessage(queryKey, message));

  // Returning to the app or reconnecting refetches the messages, and so changes `dataUpdatedAt`.
  useEffect(() => {
    if (unmarkedId && isFocused && focusManager.isFocused()) markRead(unmarkedId);
  }, [unmarkedId, isFocused, query.dataUpdatedAt, markRead]);

  return query;
}

/** Sends an order's messages in order. `unsentMessages` are those absent from `savedMessages`, with a `status`. */
export function useChatOutbox(orderId, savedMessages) {
  const { senderType, operationIds, params, queryKey } = useThreadOperations(orderId);
  const getErrorMessage = useErrorMessage();
  const storedMessages = useUnsentMessageStore((state) => state.messages);
  const sendingIds = useSendingMessageStore((state) => state.clientMessageIds);

  const mutation = useMutation({
    scope: { id: orderId },
    mutationFn: ({ text, clientMessageId }) => api[operationIds.send](params, { text, clientMessageId }),
    onSuccess: async ({ data: message }) => {
      await cacheMessage(queryKey, message);
      removeUnsentMessage(message);
    },
    onError: (error) => toast.error(getErrorMessage(error), { id: error.code, position: "top-center" }),
    onSettled: (_response, _error, message) => setMessageSending(message, false),
  });

  function resendMessage(message) {
    setMessageSending(message, true);
    mutation.mutate(message);
  }

  function sendMessage(text) {
    const message = { orderId, senderType, text, clientMessageId: randomUUID(), createdAt: new Date().toISOString() };
    resendMessage(message);
    addUnsentMessage(message);
  }

  const savedIds = new Set(savedMessages.map((message) => message.clientMessageId));
  const isSaved = (message) => savedIds.has(message.clientMessageId);

  // A request can fail on the phone after the server has saved its message.
  useEffect(() => storedMessages.filter(isSaved).forEach(removeUnsentMessage));

  const unsentMessages = storedMessages
    .filter((message) => message.orderId === orderId && message.senderType === senderType && !isSaved(message))
    .map((message) => ({ ...message, status: sendingIds.includes(message.clientMessageId) ? "sending" : "failed" }));

  return { unsentMessages, sendMessage, resendMessage };
}
