import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import StorefrontNavigator from "./StorefrontNavigator";
import { queryClient } from "../api/queryClient";
import { AdaptersContext } from "../state/adapters";
import { openStorefront, useWorkspaceStore } from "../state/workspace";
import { buildStorefront } from "../test/storefrontBuilders";
import { stubApi } from "../test/stubApi";

function renderStorefront(responses, route) {
  stubApi(responses);
  openStorefront("corner-shop", route);
  render(
    <AdaptersContext value={{}}>
      <QueryClientProvider client={queryClient}>
        <StorefrontNavigator slug="corner-shop" />
      </QueryClientProvider>
    </AdaptersContext>,
  );
}

it("lets a visitor leave an unknown store", async () => {
  renderStorefront({});
  await screen.findByText("Store not found");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(useWorkspaceStore.getState().workspace).toBeNull();
});

it("says that an uncached store needs a connection", async () => {
  onlineManager.setOnline(false);

  renderStorefront({});

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});

it("asks a visitor who follows an order link to sign in", async () => {
  renderStorefront({ getStorefront: buildStorefront() }, { name: "OrderTracking", params: { orderId: "order-1" } });

  const signInTitle = await screen.findByText("What’s your email?");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(signInTitle).toBeOnTheScreen();
});
