import { create } from "zustand";

/** The token is kept in memory here. `useAppStartup` mirrors it to secure storage. */
export const useSessionStore = create(() => ({ token: null, isExpired: false }));

export function useIsSignedIn() {
  return useSessionStore((state) => state.token !== null);
}

export function setToken(token) {
  useSessionStore.setState({ token, isExpired: false });
}

/** Signs out because the server refused the token. The same user is expected to sign in again. */
export function expireSession() {
  useSessionStore.setState({ token: null, isExpired: true });
}

/** Calls `listener` with `{isExpired}` after each sign-out, and returns a function that unsubscribes it. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) listener({ isExpired: state.isExpired });
  });
}
