import { screen } from "@testing-library/react-native";

import CampaignsScreen from "./CampaignsScreen";
import { buildPage } from "../../test/builders";
import { buildSentCampaign } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

it("shows the channel and recipient count of a sent campaign", async () => {
  renderScreen(CampaignsScreen, {
    responses: { listCampaigns: buildPage([buildSentCampaign({ recipientCount: 1412 })]) },
  });

  expect(await screen.findByText(/^Email · 1,412 customers/)).toBeOnTheScreen();
});
