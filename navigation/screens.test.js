import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { queryClient } from "../api/queryClient";
import { useCartsBySlug } from "../state/cart";
import { setToken } from "../state/session";
import { openInvite } from "../state/workspace";
import { buildMembership } from "../test/builders";
import { listRegisteredRouteNames, listScreenFiles, NAVIGATOR_NAMES } from "../test/navigators";
import { renderScreen } from "../test/renderScreen";
import { buildSampleResponses, SAMPLE_ID } from "../test/sampleResponses";
import { buildLine } from "../test/storefrontBuilders";

const RESOURCE_NAMES =
  "address banner campaign category customer giftCard item member order outlet plan promo segment subscription task vendor";
const ROUTE_PARAMS = {
  ...Object.fromEntries(RESOURCE_NAMES.split(" ").map((name) => [`${name}Id`, SAMPLE_ID])),
  email: "maya@example.com",
  gatewayName: "Sample",
  lang: "hi",
  optionIds: [],
  qty: 1,
};

// The screens' own tests already render ordinary values as iOS.
const responses = buildSampleResponses({ isBlank: Platform.OS === "ios" });
// An order that can be paid redirects this screen to payment.
const responseOverridesByFile = {
  "screens/tracking/OrderTrackingScreen.js": {
    getCustomerOrder: { ...responses.getCustomerOrder, customerActions: [] },
  },
};
const storefront = responses.getStorefront;
const contextsByNavigator = {
  agent: { membership: buildMembership({ role: "agent", permissions: [] }) },
  merchant: {},
  root: { store: null, membership: null },
  storefront: { store: storefront, membership: null },
};

beforeEach(() => {
  setToken("token-1");
  openInvite("invite-token");
  useCartsBySlug.setState({ [storefront.slug]: { id: "cart-1", lines: [buildLine()], note: "", promoCode: null } });
});

describe.each(NAVIGATOR_NAMES)("the %s navigator", (navigatorName) => {
  const screenFiles = listScreenFiles(navigatorName).filter((file) => file.startsWith("screens"));

  it.each(screenFiles)("renders %s", async (screenFile) => {
    renderScreen(require(`../${screenFile}`).default, {
      ...contextsByNavigator[navigatorName],
      params: ROUTE_PARAMS,
      responses: { ...responses, ...responseOverridesByFile[screenFile] },
      otherRouteNames: listRegisteredRouteNames(navigatorName),
    });

    await waitFor(() => {
      expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
      expect(screen.queryAllByLabelText("Loading")).toHaveLength(0);
    });

    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });
});
