import { getFixedT } from "i18next";

import { describeStock } from "./stock";
import { buildItem, buildStock } from "../../test/catalogBuilders";

const OUTLETS = [{ id: "outlet-0" }, { id: "outlet-1" }];

it.each([
  [[20, 30], "50 in stock"],
  [[20, 5], "Low at 1 outlet"],
  [[20], "Out at 1 outlet"],
  [[2, 1], "3 left"],
  [[], "Sold out"],
])("describes quantities %j at two outlets as %s", (quantities, expectedLabel) => {
  const item = buildItem({ stock: quantities.map((qty, index) => buildStock({ outletId: `outlet-${index}`, qty })) });

  expect(describeStock(getFixedT("en", "staff"), item, OUTLETS).label).toBe(expectedLabel);
});
