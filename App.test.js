import { render, screen } from "@testing-library/react-native";

import App from "./App";
import { buildMembership, buildPage } from "./test/builders";
import { buildSampleResponses } from "./test/sampleResponses";
import { stubApi } from "./test/stubApi";

jest.mock("expo-audio", () => ({}));
jest.mock("partysocket/ws", () => jest.fn(() => ({ close: jest.fn(), reconnect: jest.fn() })));

function startApp(savedToken) {
  const responses = buildSampleResponses({ isBlank: false });
  stubApi({
    ...responses,
    getAccount: { ...responses.getAccount, memberships: [buildMembership()] },
    listOrders: buildPage([]),
  });
  const tokenStorage = { readToken: async () => savedToken, writeToken: jest.fn() };
  render(<App adapters={{ tokenStorage, crashReporter: { recordError: console.error } }} />);
}

it("opens the welcome screen on a fresh install", async () => {
  startApp(null);

  expect(await screen.findByText("Continue with email")).toBeOnTheScreen();
});

it("opens the dashboard for an owner with a saved token", async () => {
  startApp("token-1");

  expect(await screen.findByText("Open orders")).toBeOnTheScreen();
});
