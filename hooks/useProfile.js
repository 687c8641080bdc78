import { useApiMutation, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";

/** The user's profile at the open store. Its `id` is null until they first save something there. */
export function useProfile() {
  return useApiQuery("getProfile", { slug: useStore().slug }, { enabled: useIsSignedIn(), persist: true });
}

export function useUpdateProfile({ inlineErrorCodes } = {}) {
  const { slug } = useStore();
  return useApiMutation({
    request: (body) => api.updateProfile({ slug }, body),
    inlineErrorCodes,
    onSuccess: (profile) => queryClient.setQueryData(["getProfile", { slug }], profile),
  });
}
