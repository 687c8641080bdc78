import { useApiList, useApiMutation, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { openStaffWorkspace } from "../state/workspace";

async function openJoinedStore(invite) {
  await invalidateOperations(["getAccount"]);
  openStaffWorkspace(invite.store.id);
}

export function useInvite(token) {
  return useApiQuery("getInvite", { token }, { enabled: Boolean(token) });
}

export function useAcceptInvite() {
  return useApiMutation({ request: (token) => api.acceptInvite({ token }), onSuccess: openJoinedStore });
}

/** The invites to the user's email that arrived after they signed in. */
export function useWaitingInvites() {
  return useApiList("listWaitingInvites");
}

export function useAcceptWaitingInvite() {
  return useApiMutation({
    request: (id) => api.acceptWaitingInvite({ id }),
    invalidates: ["listWaitingInvites"],
    onSuccess: openJoinedStore,
  });
}
