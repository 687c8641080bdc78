import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { toast } from "sonner-native";

import GiftCardEditorScreen from "./GiftCardEditorScreen";
import GiftCardScreen from "./GiftCardScreen";
import GiftCardsScreen from "./GiftCardsScreen";
import { api } from "../../api/client";
import { buildPage } from "../../test/builders";
import { buildGiftCard } from "../../test/promotionBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse } from "../../test/stubApi";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

function renderGiftCard(giftCard) {
  renderScreen(GiftCardScreen, {
    params: { giftCardId: giftCard.id },
    responses: { getGiftCard: giftCard, listGiftCardRedemptions: buildPage([]) },
  });
}

it("lists the balance that is left on a gift card", async () => {
  const giftCard = buildGiftCard({ initialBalanceMinor: 5000, balanceMinor: 1250 });

  renderScreen(GiftCardsScreen, { responses: { listGiftCards: buildPage([giftCard]) } });

  expect(await screen.findByText("£12.50 left of £50.00")).toBeOnTheScreen();
});

it("copies the whole code", async () => {
  renderGiftCard(buildGiftCard({ code: "ABCD-EFGH-JKMN-PQRS" }));
  await screen.findByText("Not used yet");

  fireEvent.press(screen.getByRole("button", { name: "Copy" }));

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith("ABCD-EFGH-JKMN-PQRS"));
});

it("offers to extend an expired gift card", async () => {
  renderGiftCard(buildGiftCard({ status: "expired", expiresAt: "2026-01-01" }));

  await screen.findByText("Not used yet");

  expect(screen.getByRole("button", { name: "Extend gift card" })).toBeOnTheScreen();
});

it("refuses a gift card with no value", async () => {
  renderScreen(GiftCardEditorScreen);

  fireEvent.changeText(screen.getByLabelText("Amount"), "0");
  fireEvent.press(screen.getByRole("button", { name: "Create gift card" }));

  expect(await screen.findByText("Enter 0.01 or more.")).toBeOnTheScreen();
});

it("repeats the idempotency key when a creation is retried", async () => {
  const createGiftCardSpy = jest.spyOn(api, "createGiftCard");
  renderScreen(GiftCardEditorScreen, { responses: { createGiftCard: buildErrorResponse(502, "unknown") } });
  fireEvent.changeText(screen.getByLabelText("Amount"), "25");
  fireEvent.press(screen.getByRole("button", { name: "Create gift card" }));
  await waitFor(() => expect(toast.error).toHaveBeenCalledTimes(1));

  fireEvent.press(await screen.findByRole("button", { name: "Create gift card", disabled: false }));
  await waitFor(() => expect(toast.error).toHaveBeenCalledTimes(2));

  const keys = createGiftCardSpy.mock.calls.map(([params]) => params["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
