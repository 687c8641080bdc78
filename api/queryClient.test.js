import { QueryObserver } from "@tanstack/react-query";

import { invalidateOperations, queryClient } from "./queryClient";

it("refetches a query that is invalidated during its first fetch", async () => {
  const queryFn = jest.fn().mockResolvedValueOnce("outdated").mockResolvedValueOnce("current");
  const observer = new QueryObserver(queryClient, { queryKey: ["listOrders"], queryFn });
  observer.subscribe(jest.fn());

  await invalidateOperations(["listOrders"]);

  expect(observer.getCurrentResult().data).toBe("current");
});
