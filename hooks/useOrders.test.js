import { act, screen } from "@testing-library/react-native";

import { applyOrderUpdate, useOrder } from "./useOrders";
import { queryClient } from "../api/queryClient";
import Text from "../components/Text";
import { buildOrder } from "../test/builders";
import { renderScreen } from "../test/renderScreen";

const OrderStatus = () => <Text>{useOrder("order-1").data?.status}</Text>;

it("keeps a live update when a slower fetch returns an earlier revision", async () => {
  renderScreen(OrderStatus, { responses: { getOrder: buildOrder({ revision: 1, status: "placed" }) } });
  await screen.findByText("placed");
  await act(() => applyOrderUpdate(buildOrder({ revision: 2, status: "accepted" })));

  await act(() => queryClient.refetchQueries());

  expect(queryClient.getQueryData(["getOrder", { storeId: "store-1", id: "order-1" }]).status).toBe("accepted");
});
