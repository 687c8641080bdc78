import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";

import { version } from "../package.json";

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
// Android cannot read back an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 650_000;
const MAX_PAGE_COUNT = 16;
// No screen opens without these, so they are saved before anything else.
const STARTUP_OPERATION_IDS = ["getAccount", "getStorefront", "listOutlets"];

function truncatePages(query) {
  const { pages, pageParams } = query.state.data;
  if (!pages) return query;
  const data = { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
  return { ...query, state: { ...query.state, data } };
}

function getPriority({ queryKey, state }) {
  return state.dataUpdatedAt + (STARTUP_OPERATION_IDS.includes(queryKey[0]) ? CACHE_LIFETIME_MS : 0);
}

/** Serializes the most recently fetched queries that fit in `MAX_CHARACTER_COUNT`. */
function serializeCache(persistedClient) {
  let characterCount = 0;
  const queries = persistedClient.clientState.queries
    .map(truncatePages)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CHARACTER_COUNT;
    });
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** The persister is called whenever any query starts or ends, so it skips a write that would change no saved data. */
function createPersister() {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "awning.cache",
    serialize: serializeCache,
  });
  let savedVersions = null;

  function persistClient(client) {
    const versions = client.clientState.queries.map(({ queryHash, state }) => queryHash + state.dataUpdateCount).join();
    if (versions === savedVersions) return;
    savedVersions = versions;
    return persister.persistClient(client);
  }

  return { ...persister, persistClient };
}

export const persistOptions = {
  persister: createPersister(),
  maxAge: CACHE_LIFETIME_MS,
  buster: version,
  dehydrateOptions: { shouldDehydrateQuery: (query) => Boolean(query.meta?.persist && query.state.data) },
};

/** Saves the cache at once. It takes a new persister, because the one in `persistOptions` throttles its writes. */
export function saveOfflineCache(queryClient) {
  return persistQueryClientSave({ ...persistOptions, queryClient, persister: createPersister() });
}
