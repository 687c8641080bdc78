import { fireEvent, screen } from "@testing-library/react-native";

import CampaignEditorScreen from "./CampaignEditorScreen";
import { buildSentCampaign } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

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

  expect((await waitForRequestBody(createCampaign)).segment).toEqual({ minOrderCount: 5 });
});

it("previews the typed subject", async () => {
  renderScreen(CampaignEditorScreen);

  fireEvent.changeText(screen.getByLabelText("Subject"), "Mango season");

  expect(await screen.findByRole("img", { name: "What customers see" })).toHaveTextContent(/Mango season/);
});
