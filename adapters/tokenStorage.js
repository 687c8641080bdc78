import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "awning.token";
// Background location uploads read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) =>
    token ? SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS) : SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
