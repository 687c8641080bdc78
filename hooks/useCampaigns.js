import { useApiMutation, useApiPages, useApiQuery } from "./useApi";
import { useLiveEvent } from "./useLiveEvents";
import { api } from "../api/client";
import { invalidateOperations, queryClient } from "../api/queryClient";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";

export function useCampaigns() {
  const query = useApiPages("listCampaigns", { storeId: useStore().id }, { persist: true });
  useLiveEvent("campaign.updated", () => invalidateOperations(["listCampaigns"]));
  return query;
}

export function useCampaign(campaignId) {
  const query = useApiQuery(
    "getCampaign",
    { storeId: useStore().id, id: campaignId },
    { enabled: Boolean(campaignId) },
  );
  useLiveEvent("campaign.updated", ({ id }) => id === campaignId && invalidateOperations(["getCampaign"]));
  return query;
}

/** Takes a draft, and creates it unless it has an `id`. */
export function useSaveCampaign() {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ id, ...body }) =>
      id ? api.updateCampaign({ storeId, id }, body) : api.createCampaign({ storeId }, body),
    invalidates: ["listCampaigns"],
    onSuccess: (campaign) => queryClient.setQueryData(["getCampaign", { storeId, id: campaign.id }], campaign),
  });
}

export function useDeleteCampaign() {
  const storeId = useStore().id;
  return useApiMutation({ request: (id) => api.deleteCampaign({ storeId, id }), invalidates: ["listCampaigns"] });
}

/** A mutation for `sendCampaign` or `stopCampaign`. It takes the campaign's id. */
export function useCampaignAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: (id) => api[operationId]({ storeId, id }),
    invalidates: ["listCampaigns"],
    onSuccess: () => {
      playSuccessHaptic();
      return invalidateOperations(["getCampaign"]);
    },
  });
}

export function useSendTestEmail() {
  const storeId = useStore().id;
  return useApiMutation({ request: (id) => api.sendTestEmail({ storeId, id }) });
}
