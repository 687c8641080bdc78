import { useApiList, useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { usePermission, useStore } from "../state/store";

export function useMembers(filters) {
  return useApiPages("listMembers", { storeId: useStore().id, ...filters });
}

export function useMember(memberId) {
  return useApiQuery("getMember", { storeId: useStore().id, id: memberId });
}

export function useWaitingInviteCount() {
  const params = { storeId: useStore().id, status: "invited", limit: 100 };
  return useApiList("listMembers", params, { enabled: usePermission("manage_store") }).data?.length ?? 0;
}

/** A mutation for an operation that takes `{memberId, ...body}`, such as `updateMember`. */
export function useMemberAction(operationId, options) {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ memberId, ...body }) => api[operationId]({ storeId, id: memberId }, body),
    invalidates: ["listMembers", "getMember", "listAgents", "getAccount"],
    ...options,
  });
}
