import { screen } from "@testing-library/react-native";

import RatingsScreen from "./RatingsScreen";
import { buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

const RATING = {
  id: "rating-1",
  orderId: "order-1",
  orderNumber: 1001,
  customerName: "Maya Lin",
  starCount: 5,
  comment: "Perfectly ripe",
  createdAt: "2027-01-05T10:00:00Z",
};

it("shows the rounded average above the comments", async () => {
  renderScreen(RatingsScreen, {
    responses: { listRatings: buildPage([RATING]), getRatingSummary: { ratingCount: 3, averageStarCount: 4.6667 } },
  });

  expect(await screen.findByText("4.7")).toBeOnTheScreen();
  expect(await screen.findByText("Perfectly ripe")).toBeOnTheScreen();
});
