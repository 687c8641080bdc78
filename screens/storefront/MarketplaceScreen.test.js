import { screen } from "@testing-library/react-native";

import MarketplaceScreen from "./MarketplaceScreen";
import { buildPage } from "../../test/builders";
import { renderStorefrontScreen } from "../../test/renderStorefrontScreen";
import { buildStorefront, buildStorefrontOutlet } from "../../test/storefrontBuilders";

it("lists only the vendors that cover the address", async () => {
  const outlets = [
    buildStorefrontOutlet({ id: "near", name: "Pizza Corner" }),
    buildStorefrontOutlet({ id: "far", name: "Sushi Bar", coversAddress: false }),
  ];
  renderStorefrontScreen(MarketplaceScreen, {
    store: buildStorefront({ mode: "multi", outlets }),
    responses: { listVendorPreviews: buildPage(outlets.map(({ id }) => ({ id, photoUrls: [] }))) },
  });

  await screen.findByText("Pizza Corner");

  expect(screen.queryByText("Sushi Bar")).toBeNull();
});
