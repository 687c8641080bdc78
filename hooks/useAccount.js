import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { CONNECTION_ERROR_CODES, useApiList, useApiMutation, useApiQuery } from "./useApi";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { showAlertSheet } from "../state/alertSheet";
import { setToken, useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";
import { isStoreAccessible } from "../utils/brandedApp";

function selectAccessibleStores(account) {
  return {
    ...account,
    memberships: account.memberships.filter(({ store }) => isStoreAccessible(store)),
    storefronts: account.storefronts.filter(isStoreAccessible),
  };
}

export function useAccount() {
  return useApiQuery("getAccount", {}, { enabled: useIsSignedIn(), persist: true, select: selectAccessibleStores });
}

export function useUpdateAccount() {
  return useApiMutation({
    request: (body) => api.updateAccount(null, body),
    invalidates: ["getAgentOverview", "getProfile", "listMembers"],
    onSuccess: (account) => queryClient.setQueryData(["getAccount", {}], account),
  });
}

export function useDeletionBlockers() {
  return useApiList("listDeletionBlockers");
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  return useApiMutation({
    request: () => api.deleteAccount(),
    inlineErrorCodes: ["account_deletion_blocked"],
    invalidates: ["listDeletionBlockers"],
    onSuccess: () => {
      setToken(null);
      toast.success(t("account.deleted"));
    },
  });
}

export function useSendSignInCode() {
  const lang = useTranslation().i18n.language;
  const storeSlug = useStore()?.slug;
  return useApiMutation({ request: (email) => api.sendSignInCode(null, { email, lang, storeSlug }) });
}

export function useVerifySignInCode() {
  return useApiMutation({
    request: (body) => api.verifySignInCode(null, body),
    inlineErrorCodes: ["invalid_sign_in_code"],
    onSuccess: ({ token }) => setToken(token),
  });
}

/** Revokes the token on the server if it is reachable, and removes it from the device in either case. */
export function useSignOut() {
  return useApiMutation({
    request: () => api.endSession().finally(() => setToken(null)),
    inlineErrorCodes: [...CONNECTION_ERROR_CODES, "unauthenticated"],
  });
}

export function confirmSignOut(t) {
  return showAlertSheet({ title: t("account.signOutTitle"), confirmLabel: t("auth.signOut") });
}
