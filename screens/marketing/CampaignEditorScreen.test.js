import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import CampaignEditorScreen from "./CampaignEditorScreen";
import { buildSentCampaign } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

it.each([
  ["Email", "Reaches 40 customers who accept email offers."],
  ["Push", "Reaches 60 customers in the app’s inbox."],
])("counts the customers that %s reaches", async (channelName, expectedText) => {
  renderScreen(CampaignEditorScreen, { responses: { getCustomerSummary: { customerCount: 60, optedInCount: 40 } } });

  fireEvent.press(screen.getByRole("tab", { name: channelName }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("saves a sent campaign as a new draft with the same segment", async () => {
  const createCampaign = jest.fn(() => new Promise(() => {}));
  const getCampaign = buildSentCampaign({ segment: { minOrderCount: 5 } });
  renderScreen(CampaignEditorScreen, {
    params: { campaignId: "campaign-1" },
    responses: { getCampaign, createCampaign },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Save and preview" }));

  await waitFor(() => expect(createCampaign).toHaveBeenCalled());
  expect(createCampaign.mock.calls[0][0].body.segment).toEqual({ minOrderCount: 5 });
});
