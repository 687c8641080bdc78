import { screen } from "@testing-library/react-native";

import BannersScreen from "./BannersScreen";
import { buildPage } from "../../test/builders";
import { buildBanner } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

it("marks an inactive banner as hidden", async () => {
  renderScreen(BannersScreen, { responses: { listBanners: buildPage([buildBanner({ active: false })]) } });

  expect(await screen.findByText("Hidden")).toBeOnTheScreen();
});
