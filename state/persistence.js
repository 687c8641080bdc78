import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const persistedStores = [];

/** Creates a zustand store that is saved on the device under `name`. */
export function createPersistedStore(name, initialState) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(() => initialState, { name: `awning.${name}`, storage, skipHydration: true }));
  persistedStores.push(store);
  return store;
}

export function restorePersistedStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
