import { fireEvent, screen } from "@testing-library/react-native";

import PlanEditorScreen from "./PlanEditorScreen";
import PlanScreen from "./PlanScreen";
import PlansScreen from "./PlansScreen";
import { buildPage } from "../../test/builders";
import { buildPlan } from "../../test/promotionBuilders";
import { renderScreen } from "../../test/renderScreen";

it("lists each plan with its subscriber count", async () => {
  renderScreen(PlansScreen, { responses: { listSubscriptionPlans: buildPage([buildPlan({ subscriberCount: 3 })]) } });

  expect(await screen.findByText("3 subscribers")).toBeOnTheScreen();
});

it("removes a subscriber after confirmation", async () => {
  const subscriber = {
    id: "subscription-1",
    customerName: "Maya Lin",
    status: "paused",
    qty: 1,
    paymentMethod: "cash",
  };
  const listSubscribers = jest
    .fn()
    .mockReturnValueOnce(buildPage([subscriber]))
    .mockReturnValue(buildPage([]));
  renderScreen(PlanScreen, {
    params: { planId: "plan-1" },
    responses: { getSubscriptionPlan: buildPlan(), listSubscribers, endSubscription: null },
  });

  fireEvent.press(await screen.findByRole("button", { name: "End subscription: Maya Lin" }));
  fireEvent.press(await screen.findByRole("button", { name: "End subscription" }));

  expect(await screen.findByText("No subscribers yet")).toBeOnTheScreen();
});

it("previews the offer that customers will see", async () => {
  renderScreen(PlanEditorScreen);

  fireEvent.press(screen.getByRole("button", { name: "Every 14 days" }));
  fireEvent.changeText(screen.getByLabelText("Subscription price"), "3.8");

  expect(await screen.findByText("Get it every 14 days for £3.80")).toBeOnTheScreen();
});
