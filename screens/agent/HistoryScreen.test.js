import { screen } from "@testing-library/react-native";

import HistoryScreen from "./HistoryScreen";
import { buildPage } from "../../test/builders";
import { buildAgentMembership, buildTask } from "../../test/deliveryBuilders";
import { renderScreen } from "../../test/renderScreen";

it("lists the tasks of one day under one heading", async () => {
  const fields = { status: "delivered", customer: null, completedAt: new Date().toISOString() };
  const listTasks = buildPage([buildTask(fields), buildTask({ ...fields, id: "task-2", orderNumber: 1002 })]);

  renderScreen(HistoryScreen, { responses: { listTasks }, membership: buildAgentMembership() });

  expect(await screen.findByText("#1002 · Maya Lin")).toBeOnTheScreen();
  expect(screen.getAllByText("Today")).toHaveLength(1);
});
