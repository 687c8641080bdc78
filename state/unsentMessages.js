import { create } from "zustand";

import { createPersistedStore } from "./persistence";
import { subscribeToSignOut } from "./session";

/** Chat messages that the server has not confirmed, newest first. Only the user resends them. */
export const useUnsentMessageStore = createPersistedStore("unsentMessages", { messages: [] });

/** The unsent messages with a request in flight. It is not saved, so after a restart they all count as failed. */
export const useSendingMessageStore = create(() => ({ clientMessageIds: [] }));

export function setMessageSending({ clientMessageId }, isSending) {
  const otherIds = useSendingMessageStore.getState().clientMessageIds.filter((id) => id !== clientMessageId);
  useSendingMessageStore.setState({ clientMessageIds: isSending ? [...otherIds, clientMessageId] : otherIds });
}

export function addUnsentMessage(message) {
  useUnsentMessageStore.setState(({ messages }) => ({ messages: [message, ...messages] }));
}

export function removeUnsentMessage({ clientMessageId }) {
  useUnsentMessageStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientMessageId !== clientMessageId),
  }));
}

subscribeToSignOut(() => useUnsentMessageStore.setState({ messages: [] }));
