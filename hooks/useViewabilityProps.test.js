import { renderHook, waitFor } from "@testing-library/react-native";

import { useViewabilityProps } from "./useViewabilityProps";

it("does not report an item that the list scrolls past", async () => {
  const onItemVisible = jest.fn();
  const { onViewableItemsChanged } = renderHook(() => useViewabilityProps(onItemVisible)).result.current;

  onViewableItemsChanged({ viewableItems: [{ item: "Avocados" }] });
  onViewableItemsChanged({ viewableItems: [{ item: "Bread" }] });

  await waitFor(() => expect(onItemVisible.mock.calls).toEqual([["Bread"]]));
});
