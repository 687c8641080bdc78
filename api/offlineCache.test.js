import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";

import { persistOptions } from "./offlineCache";
import { queryClient } from "./queryClient";

async function fetchAndSave(operationId, data, { persist }) {
  await queryClient.query({ queryKey: [operationId], queryFn: () => data, meta: { persist } });
  await persistQueryClientSave({ ...persistOptions, queryClient });
}

it("saves the new data of a persisted query", async () => {
  await fetchAndSave("listOrders", "outdated", { persist: true });

  await fetchAndSave("listOrders", "current", { persist: true });

  const { clientState } = await persistOptions.persister.restoreClient();
  expect(clientState.queries[0].state.data).toBe("current");
});

it("does not write again for a query that is not persisted", async () => {
  await fetchAndSave("listItems", "items", { persist: true });

  await fetchAndSave("quoteCart", "quote", { persist: false });

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});
