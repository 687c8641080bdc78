import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useApiPages, useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";

export function useInboxMessages() {
  const query = useApiPages("listInboxMessages", { slug: useStore().slug }, { persist: true });
  useLiveEvent("inbox.message", () => invalidateOperations(["listInboxMessages"]));
  return query;
}

/** Returns the customer's unread message count, which is 0 for a visitor. A new message updates it and shows a toast. */
export function useUnreadInboxCount() {
  const query = useApiQuery("getInboxSummary", { slug: useStore().slug }, { enabled: useIsSignedIn() });
  useLiveEvent("inbox.message", ({ title }) => {
    toast.info(title, { id: "inbox.message" });
    invalidateOperations(["getInboxSummary"]);
  });
  return query.data?.unreadCount ?? 0;
}

/** Returns a function that marks messages read up to an id. A failure shows no toast, since no tap caused the call. */
export function useMarkInboxRead() {
  const { slug } = useStore();
  return useMutation({
    mutationFn: (lastMessageId) => api.markInboxRead({ slug }, { lastMessageId }),
    onSuccess: () => invalidateOperations(["getInboxSummary"]),
  }).mutate;
}
