import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";

import TabPreloader from "./TabPreloader";
import { queryClient } from "../api/queryClient";

function renderPreloader(onPreload) {
  render(
    <QueryClientProvider client={queryClient}>
      <TabPreloader names={["Catalog", "Delivery", "Marketing"]} onPreload={onPreload} />
    </QueryClientProvider>,
  );
}

const runIdleCallback = () => act(requestIdleCallback.mock.lastCall[0]);

it("preloads one tab in each idle period", () => {
  const onPreload = jest.fn();
  renderPreloader(onPreload);

  runIdleCallback();
  runIdleCallback();

  expect(onPreload.mock.calls).toEqual([["Catalog"], ["Delivery"]]);
});

it("schedules no preload while a request is pending", () => {
  queryClient.prefetchQuery({ queryKey: ["listOrders"], queryFn: () => new Promise(() => {}) });

  renderPreloader(jest.fn());

  expect(requestIdleCallback).not.toHaveBeenCalled();
});
