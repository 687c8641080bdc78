import { fireEvent, screen } from "@testing-library/react-native";

import MoreScreen from "./MoreScreen";
import { buildMember, buildOutletDetail } from "../../test/accountBuilders";
import { buildMembership, buildPage } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";

it("counts the outlets and waiting invites for an admin", async () => {
  const responses = { listOutlets: buildPage([buildOutletDetail()]), listMembers: buildPage([buildMember()]) };

  renderScreen(MoreScreen, { responses });

  expect(await screen.findByText("1 outlet · 1 invite waiting")).toBeOnTheScreen();
});

it("hides what a manager may not use", async () => {
  const membership = buildMembership({ role: "manager", outletId: "outlet-1", permissions: ["manage_orders"] });
  renderScreen(MoreScreen, { membership, responses: { listOutlets: buildPage([buildOutletDetail()]) } });

  await screen.findByRole("switch");

  expect(screen.queryByText(/^(Reports|Outlets and team|Payments|Brand)$/)).toBeNull();
});

it("pauses the outlet with the Taking orders switch", async () => {
  let outlet = buildOutletDetail();
  const setOutletPaused = ({ body }) => (outlet = buildOutletDetail(body));
  renderScreen(MoreScreen, { responses: { listOutlets: () => buildPage([outlet]), setOutletPaused } });

  fireEvent.press(await screen.findByRole("switch"));

  expect(await screen.findByText("Paused. Customers can’t order")).toBeOnTheScreen();
});
