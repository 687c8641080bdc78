import { act, render, screen } from "@testing-library/react-native";

import { queryClient } from "./api/queryClient";
import App from "./App";
import { setToken } from "./state/session";
import { buildMembership, buildPage } from "./test/builders";
import { buildSampleResponses } from "./test/sampleResponses";
import { stubApi } from "./test/stubApi";

jest.mock("expo-audio", () => ({}));
jest.mock("partysocket/ws", () => jest.fn(() => ({ close: jest.fn(), reconnect: jest.fn() })));

const files = { deleteExports: jest.fn() };

function startApp(savedToken) {
  const responses = buildSampleResponses({ isBlank: false });
  stubApi({
    ...responses,
    getAccount: { ...responses.getAccount, memberships: [buildMembership()] },
    listOrders: buildPage([]),
  });
  const tokenStorage = { readToken: async () => savedToken, writeToken: async () => {} };
  render(<App adapters={{ tokenStorage, files, crashReporter: { recordError: console.error } }} />);
}

async function signOutFromDashboard() {
  startApp("token-1");
  await screen.findByText("Open orders");
  act(() => setToken(null));
  await screen.findByText("Continue with email");
}

it("opens the welcome screen on a fresh install", async () => {
  startApp(null);

  expect(await screen.findByText("Continue with email")).toBeOnTheScreen();
});

it("opens the dashboard for an owner with a saved token", async () => {
  startApp("token-1");

  expect(await screen.findByText("Open orders")).toBeOnTheScreen();
});

it("removes cached orders at sign-out", async () => {
  await signOutFromDashboard();

  expect(queryClient.getQueriesData({ queryKey: ["listOrders"] })).toEqual([]);
});

it("deletes exported files at sign-out", async () => {
  await signOutFromDashboard();

  expect(files.deleteExports).toHaveBeenCalledTimes(1);
});
