import { QueryObserver } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { invalidateOperations, queryClient } from "./queryClient";

it("refetches a query that is invalidated during its first fetch", async () => {
  const queryFn = jest.fn().mockResolvedValueOnce("outdated").mockResolvedValueOnce("current");
  const observer = new QueryObserver(queryClient, { queryKey: ["listOrders"], queryFn });
  observer.subscribe(jest.fn());

  await invalidateOperations(["listOrders"]);

  expect(observer.getCurrentResult().data).toBe("current");
});

it("offers a retry when a query on screen times out", async () => {
  const queryFn = jest.fn().mockRejectedValue({ code: "timeout" });
  const observer = new QueryObserver(queryClient, { queryKey: ["getOrder"], queryFn });
  observer.subscribe(jest.fn());

  await observer.refetch();

  expect(toast.error).toHaveBeenCalledTimes(1);
});

it("shows no toast when a prefetch times out", async () => {
  const queryFn = jest.fn().mockRejectedValue({ code: "timeout" });

  await queryClient.query({ queryKey: ["getOrder"], queryFn }).catch(jest.fn());

  expect(toast.error).not.toHaveBeenCalled();
});
