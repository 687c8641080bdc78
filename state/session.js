import { create } from "zustand";

/** The token is kept in memory here. `useAppStartup` mirrors it to secure storage. */
export const useSessionStore = create(() => ({ token: null }));

export function useIsSignedIn() {
  return useSessionStore((state) => state.token !== null);
}

export function setToken(token) {
  useSessionStore.setState({ token });
}

/** Calls `listener` after each sign-out, and returns a function that unsubscribes it. */
export function subscribeToSignOut(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) listener();
  });
}
