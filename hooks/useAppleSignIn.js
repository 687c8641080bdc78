import { AuthRequest, makeRedirectUri } from "expo-auth-session";

import { useApiMutation, useApiQuery } from "./useApi";
import { api, ApiError, resolveServerUrl } from "../api/client";
import { setToken } from "../state/session";

async function requestAppleSession() {
  const request = new AuthRequest({ clientId: "awning", redirectUri: makeRedirectUri({ path: "auth/apple" }) });
  const { type, params, error } = await request.promptAsync({
    authorizationEndpoint: resolveServerUrl("/api/v1/auth/apple/authorize"),
  });
  if (type === "success") return api.exchangeAppleCode(null, { code: params.code, codeVerifier: request.codeVerifier });
  if (error && params.error !== "access_denied") throw new ApiError({ code: "unknown", message: error.message });
  return { data: null };
}

export function useIsAppleSignInAvailable() {
  return useApiQuery("getSignInMethods").data?.apple ?? false;
}

/** A mutation that opens Apple's sign-in page. Its result is the session, or null if the user cancelled. */
export function useAppleSignIn() {
  return useApiMutation({
    request: requestAppleSession,
    onSuccess: (session) => {
      if (session) setToken(session.token);
    },
  });
}
