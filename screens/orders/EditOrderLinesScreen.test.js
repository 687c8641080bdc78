import { fireEvent, screen } from "@testing-library/react-native";

import EditOrderLinesScreen from "./EditOrderLinesScreen";
import { buildOrder, buildOrderLine } from "../../test/builders";
import { renderScreen } from "../../test/renderScreen";
import { waitForRequestBody } from "../../test/stubApi";

const params = { orderId: "order-1" };

it("reduces a line by one unit by default", async () => {
  const getOrder = buildOrder({ staffActions: ["edit_lines"], itemCount: 3, lines: [buildOrderLine({ qty: 3 })] });
  const editOrderLine = jest.fn(() => getOrder);
  renderScreen(EditOrderLinesScreen, { params, responses: { getOrder, editOrderLine } });

  fireEvent.press(await screen.findByRole("button", { name: "Reduce" }));
  fireEvent.press(await screen.findByRole("button", { name: "Reduce to 2" }));

  expect(await waitForRequestBody(editOrderLine)).toEqual({ lineId: "line-1", qty: 2 });
});

it("says so when the order can no longer be edited", async () => {
  renderScreen(EditOrderLinesScreen, { params, responses: { getOrder: buildOrder({ staffActions: [] }) } });

  expect(await screen.findByText("Items can’t be changed at this stage.")).toBeOnTheScreen();
});
