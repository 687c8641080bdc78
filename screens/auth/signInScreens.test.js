import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { toast } from "sonner-native";

import FindStoreScreen from "./FindStoreScreen";
import SignInCodeScreen from "./SignInCodeScreen";
import SignInScreen from "./SignInScreen";
import WelcomeScreen from "./WelcomeScreen";
import { queryClient } from "../../api/queryClient";
import { setToken, useSessionStore } from "../../state/session";
import { useWorkspaceStore } from "../../state/workspace";
import { buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

const mockPromptAsync = jest.fn();
jest.mock("expo-auth-session", () => ({
  makeRedirectUri: ({ path }) => `awning://${path}`,
  AuthRequest: jest.fn(() => ({ codeVerifier: "verifier", promptAsync: mockPromptAsync })),
}));

function renderWelcome(responses) {
  renderScreen(WelcomeScreen, {
    store: null,
    membership: null,
    responses: { getSignInMethods: { apple: true }, ...responses },
  });
}

beforeEach(() => setToken(null));

it("hides Apple when the server has no configuration for it", async () => {
  renderWelcome({ getSignInMethods: { apple: false } });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByRole("button", { name: "Continue with Apple" })).toBeNull();
});

it("exchanges the code from Apple's page for a session", async () => {
  mockPromptAsync.mockResolvedValue({ type: "success", params: { code: "code" } });
  renderWelcome({ exchangeAppleCode: ({ body }) => ({ token: `${body.code}:${body.codeVerifier}` }) });

  fireEvent.press(await screen.findByRole("button", { name: "Continue with Apple" }));

  await waitFor(() => expect(useSessionStore.getState().token).toBe("code:verifier"));
});

it.each([
  ["server_error", 1],
  ["access_denied", 0],
])("answers the Apple result %s with %i error toasts", async (error, expectedToastCount) => {
  mockPromptAsync.mockResolvedValue({ type: "error", params: { error }, error: new Error(error) });
  renderWelcome();

  fireEvent.press(await screen.findByRole("button", { name: "Continue with Apple" }));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(toast.error).toHaveBeenCalledTimes(expectedToastCount);
});

it("offers Apple on a storefront's sign-in", async () => {
  renderScreen(SignInScreen, { membership: null, responses: { getSignInMethods: { apple: true } } });

  expect(await screen.findByRole("button", { name: "Continue with Apple" })).toBeOnTheScreen();
});

it("shows a refused code beside the boxes", async () => {
  const responses = { verifySignInCode: buildErrorResponse(422, "invalid_sign_in_code") };
  renderScreen(SignInCodeScreen, { params: { email: "fern@example.com" }, responses });

  fireEvent.changeText(screen.getByLabelText("Sign-in code"), "123456");

  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
});

it("opens a store from the search results", async () => {
  const responses = { searchStores: buildPage([buildStore({ address: "1 Upper Street" })]) };
  renderScreen(FindStoreScreen, { store: null, membership: null, responses });

  fireEvent.press(await screen.findByRole("button", { name: /^Corner Shop/ }));

  expect(useWorkspaceStore.getState().workspace).toEqual({ type: "storefront", slug: "corner-shop" });
});
