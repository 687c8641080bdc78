import { buildPage } from "./builders";
import { renderScreen } from "./renderScreen";
import { buildAddress, buildProfile, buildQuote, buildStorefront } from "./storefrontBuilders";
import { useCartsBySlug } from "../state/cart";
import { setToken } from "../state/session";

/** Renders `Screen` for a signed-in customer who has one address and `cartLines` in the cart. */
export function renderStorefrontScreen(
  Screen,
  { store = buildStorefront(), cartLines = [], responses, ...options } = {},
) {
  setToken("token-1");
  useCartsBySlug.setState({ [store.slug]: { id: "cart-1", lines: cartLines, note: "", promoCode: null } });
  return renderScreen(Screen, {
    store,
    membership: null,
    otherRouteNames: ["Cart", "OrderTracking", "Payment"],
    responses: {
      getProfile: buildProfile(),
      listAddresses: buildPage([buildAddress()]),
      listSlots: buildPage([]),
      quoteCart: buildQuote(),
      ...responses,
    },
    ...options,
  });
}
