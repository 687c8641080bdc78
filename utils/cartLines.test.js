import { listOrderableQuantities } from "./cartLines";
import { buildLine, buildQuoteLine } from "../test/storefrontBuilders";

it("shares an item's stock between its lines", () => {
  const lines = [buildLine({ qty: 2 }), buildLine({ qty: 2, note: "Very ripe" })];
  const quoteLine = buildQuoteLine({ availableQty: 3 });

  expect(listOrderableQuantities(lines, [quoteLine, quoteLine])).toEqual([2, 1]);
});

it("ignores a quote line that belongs to another item", () => {
  const quoteLine = buildQuoteLine({ itemId: "item-2", availableQty: 0 });

  expect(listOrderableQuantities([buildLine({ qty: 2 })], [quoteLine])).toEqual([2]);
});
