import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import CampaignScreen from "./CampaignScreen";
import { dispatchLiveEvent } from "../../api/eventSocket";
import { buildCampaign, buildSentCampaign } from "../../test/marketingBuilders";
import { renderScreen } from "../../test/renderScreen";

function renderCampaign(responses) {
  renderScreen(CampaignScreen, {
    params: { campaignId: "campaign-1" },
    responses: { getCampaign: buildCampaign(), ...responses },
  });
}

it("sends a draft after its recipient count is confirmed", async () => {
  const sendCampaign = jest.fn();
  renderCampaign({ sendCampaign, getCustomerSummary: { customerCount: 60, optedInCount: 40 } });
  await screen.findByText(/^Reaches 40/);

  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText("Send to 40 customers?");
  fireEvent.press(screen.getByRole("button", { name: "Send now" }));

  await waitFor(() => expect(sendCampaign).toHaveBeenCalledTimes(1));
});

it("disables sending when nobody has opted in", async () => {
  renderCampaign({ getCustomerSummary: { customerCount: 60, optedInCount: 0 } });

  await screen.findByText(/^Nobody here accepts email/);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("updates the counts on a live event", async () => {
  const getCampaign = jest
    .fn(() => buildSentCampaign({ sentCount: 9, failedCount: 1 }))
    .mockReturnValueOnce(buildSentCampaign({ status: "sending", sentCount: 4 }));
  renderCampaign({ getCampaign });
  await screen.findByRole("progressbar", { name: "Sending", value: { now: 40 } });

  act(() => dispatchLiveEvent({ type: "campaign.updated", data: { id: "campaign-1" } }));

  expect(await screen.findByLabelText("Failed: 1")).toBeOnTheScreen();
});

it("stops a campaign that is sending", async () => {
  const stopCampaign = jest.fn();
  renderCampaign({ stopCampaign, getCampaign: buildSentCampaign({ status: "sending", sentCount: 4 }) });

  fireEvent.press(await screen.findByRole("button", { name: "Stop sending" }));
  fireEvent.press(await screen.findByRole("button", { name: "Stop now" }));

  await waitFor(() => expect(stopCampaign).toHaveBeenCalledTimes(1));
});
