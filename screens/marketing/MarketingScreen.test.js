import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getFixedT } from "i18next";

import { buildPosterHtml } from "./Marketing/buildPosterHtml";
import MarketingScreen from "./MarketingScreen";
import { buildPage, buildStore } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

const STORE_URL = "https://shop.test/s/corner-shop";
const RESPONSES = {
  getStore: buildStore({ url: STORE_URL, linkShared: true }),
  listCampaigns: buildPage([]),
  getMarketingSummary: {
    livePromoCount: 3,
    promoUseCount: 128,
    giftCardBalanceMinor: 42000,
    activeBannerCount: 0,
    subscriberCount: 1,
    segmentCount: 2,
  },
};

it.each(["3 live · used 128×", "£420.00 unspent", "Feature something", "1 subscriber"])(
  "shows %s on a tile",
  async (caption) => {
    renderScreen(MarketingScreen, { responses: RESPONSES });

    expect(await screen.findByText(caption)).toBeOnTheScreen();
  },
);

it("passes the store's link to the share sheet", async () => {
  const shareLink = jest.fn();
  renderScreen(MarketingScreen, { responses: RESPONSES, adapters: { shareLink } });
  await screen.findByText("1 subscriber");

  fireEvent.press(screen.getByRole("button", { name: "Share" }));

  await waitFor(() => expect(shareLink).toHaveBeenCalledWith(expect.objectContaining({ url: STORE_URL })));
});

it("shows the store's link with its QR code", async () => {
  renderScreen(MarketingScreen, { responses: RESPONSES });

  fireEvent.press(screen.getByRole("button", { name: "QR code" }));

  expect(await screen.findByText(STORE_URL)).toBeOnTheScreen();
});

it("escapes the store's name in the poster", () => {
  const html = buildPosterHtml(getFixedT("en", "staff"), buildStore({ name: "<b>Fern & Fig" }), STORE_URL, "");

  expect(html).toContain("Order from &lt;b&gt;Fern &amp; Fig");
});
