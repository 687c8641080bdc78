import { fireEvent, screen } from "@testing-library/react-native";

import PromoEditorScreen from "./PromoEditorScreen";
import PromoScreen from "./PromoScreen";
import PromosScreen from "./PromosScreen";
import { buildPage, buildStore } from "../../test/builders";
import { buildPromo } from "../../test/promotionBuilders";
import { renderScreen } from "../../test/renderScreen";
import { buildErrorResponse, waitForRequestBody } from "../../test/stubApi";

describe("PromosScreen", () => {
  it("shows how much of a limited code is used", async () => {
    renderScreen(PromosScreen, { responses: { listPromos: buildPage([buildPromo({ used: 12, maxUses: 50 })]) } });

    expect(await screen.findByText("12 of 50 used")).toBeOnTheScreen();
  });

  it("tells a search without results from an empty list", async () => {
    renderScreen(PromosScreen, {
      responses: { listPromos: ({ params }) => buildPage(params.q ? [] : [buildPromo()]) },
    });

    fireEvent.changeText(await screen.findByLabelText("Search codes"), "other");

    expect(await screen.findByText("No results")).toBeOnTheScreen();
  });
});

describe("PromoScreen", () => {
  function renderPromo(responses, adapters) {
    const defaultResponses = { getPromo: buildPromo(), listPromoRedemptions: buildPage([]) };
    renderScreen(PromoScreen, {
      params: { promoId: "promo-1" },
      responses: { ...defaultResponses, ...responses },
      adapters,
    });
  }

  it("shares the code with its minimum order", async () => {
    const shareLink = jest.fn();
    renderPromo({ getPromo: buildPromo({ minOrderMinor: 2000 }) }, { shareLink });

    fireEvent.press(await screen.findByRole("button", { name: "Share" }));

    expect(shareLink.mock.calls[0][0].message).toBe(
      "Get 10% off orders of £20.00 or more at Corner Shop with the code FRESH10",
    );
  });

  it("offers a restart once the code is ended", async () => {
    renderPromo({ endPromo: buildPromo({ active: false, status: "ended" }) });
    fireEvent.press(await screen.findByRole("button", { name: "End code" }));

    fireEvent.press(screen.getAllByRole("button", { name: "End code" }).at(-1));

    expect(await screen.findByRole("button", { name: "Restart code" })).toBeOnTheScreen();
  });
});

describe("PromoEditorScreen", () => {
  function renderEditor(options) {
    const createPromo = jest.fn(() => buildErrorResponse(409, "promo_code_taken"));
    renderScreen(PromoEditorScreen, { responses: { createPromo }, ...options });
    fireEvent.changeText(screen.getByLabelText("Code"), "fresh10");
    return createPromo;
  }

  it("shows a duplicate code beside its field", async () => {
    renderEditor();

    fireEvent.press(screen.getByRole("button", { name: "Create code" }));

    expect(await screen.findByText("You already have this code. Choose another.")).toBeOnTheScreen();
  });

  it("refuses a percentage above 100", async () => {
    renderEditor();

    fireEvent.changeText(screen.getByLabelText("Percentage off"), "101");
    fireEvent.press(screen.getByRole("button", { name: "Create code" }));

    expect(await screen.findByText("Enter 100 or less.")).toBeOnTheScreen();
  });

  it.each([
    ["GBP", 2, "2,5", 250],
    ["JPY", 0, "500", 500],
    ["KWD", 3, "1.25", 1250],
  ])("sends a fixed %s amount in minor units", async (currency, currencyExponent, typedAmount, expectedValue) => {
    const createPromo = renderEditor({ store: buildStore({ currency, currencyExponent }) });

    fireEvent.press(screen.getByRole("tab", { name: "Fixed amount" }));
    fireEvent.changeText(screen.getByLabelText("Amount off"), typedAmount);
    fireEvent.press(screen.getByRole("button", { name: "Create code" }));

    expect(await waitForRequestBody(createPromo)).toMatchObject({ type: "fixed", value: expectedValue });
  });
});
