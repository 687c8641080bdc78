import { fireEvent, screen } from "@testing-library/react-native";

import TaskDetailScreen from "./TaskDetailScreen";
import { buildStore } from "../../test/builders";
import { buildAgentMembership, buildAgentOverview, buildPickedTask, buildTask } from "../../test/deliveryBuilders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

function renderTaskDetail(tasks, responses, store) {
  renderScreen(TaskDetailScreen, {
    store,
    params: { taskId: "task-1" },
    responses: { getAgentOverview: buildAgentOverview({ tasks }), ...responses },
    membership: buildAgentMembership(),
  });
}

it("disables pickup until the order is ready", async () => {
  renderTaskDetail([buildTask({ orderStatus: "accepted", actions: [] })]);

  expect(await screen.findByRole("button", { name: "Picked up" })).toBeDisabled();
});

it("disables Delivered until there is a photo", async () => {
  renderTaskDetail([buildPickedTask()]);

  expect(await screen.findByRole("button", { name: "Delivered" })).toBeDisabled();
});

it.each([
  [3210, "£32.10"],
  [0, "Already paid. Nothing to collect."],
])("with cashDueMinor=%i shows %s", async (cashDueMinor, expectedText) => {
  renderTaskDetail([buildPickedTask({ cashDueMinor })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{ fulfillmentType: "visit" }, "I’m on my way"],
  [{ fulfillmentType: "round_trip", kind: "collection" }, "Collected"],
])("labels the first step of %j as %s", async (fields, expectedLabel) => {
  renderTaskDetail([buildTask(fields)], {}, buildStore({ fulfillmentType: fields.fulfillmentType }));

  expect(await screen.findByRole("button", { name: expectedLabel })).toBeEnabled();
});

it("sends the reason of a failed delivery", async () => {
  const failTask = jest.fn(() => buildTask());
  renderTaskDetail([buildPickedTask()], { failTask });

  fireEvent.press(await screen.findByRole("button", { name: "I couldn’t deliver this" }));
  fireEvent.press(await screen.findByText("Wrong address"));
  fireEvent.press(screen.getByRole("button", { name: "Tell the store" }));

  expect(await waitForRequestBody(failTask)).toEqual({ reason: "Wrong address" });
});

it("explains a task that was reassigned", async () => {
  renderTaskDetail([]);

  expect(await screen.findByText("This task is no longer yours")).toBeOnTheScreen();
});
