import { staffStrings } from "./staff";
import { promoteVariants } from "./variants";
import customerStrings from "../server/awning/locales/en.json";

const VARIANT_SUFFIX_PATTERN = /_(delivery|service|visit|round_trip)(_(zero|one|other))?$/;

// Keys that need no variant, by reason. An entry stands for every key that starts with it.
const ABOUT_ANY_STORE = ["account.deleteOpenOrders", "setup.findStoreInstead", "setup.modeHints.multi", "welcome."];
// Services have no stock.
const SHOWN_WITH_STOCK = [
  "stock.",
  "catalog.lowStock",
  "catalog.noLowStock",
  "catalogImport.examples.product",
  "catalogImport.outlet",
  "catalogImport.problems.unknown_outlet",
  "catalogImport.updateStock",
  "errors.insufficient_stock",
  "errors.stock_changed",
  "shop.soldOut",
  "team.permissionHints.manage_stock",
  "team.permissions.manage_stock",
];
// A visit has a slot, and nothing to prepare, collect or carry back.
const SHOWN_WITH_GOODS = [
  "agent.outcome.returnMessage",
  "agent.proof.hint_collection",
  "delivery.noAgentYet_collection",
  "orders.deliverBy",
  "tracking.collect",
  "tracking.preparing",
  "tracking.ready",
];

function listEntries(strings, prefix = "") {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === "string" || Array.isArray(value)
      ? [[prefix + name, String(value)]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

/** Returns the keys, other than `excludedKeys`, whose text in a store of `fulfillmentType` matches `pattern`. */
function listMatchingKeys(fulfillmentType, pattern, excludedKeys) {
  const entries = [customerStrings, staffStrings].flatMap((strings) =>
    listEntries(promoteVariants(strings, fulfillmentType)),
  );
  const keys = new Set(entries.map(([key]) => key));
  const isVariant = (key) => VARIANT_SUFFIX_PATTERN.test(key) && keys.has(key.replace(VARIANT_SUFFIX_PATTERN, "$2"));
  return entries
    .filter(([, text]) => pattern.test(text.replace(/\{\{.*?\}\}/g, "")))
    .map(([key]) => key)
    .filter((key) => !isVariant(key) && !excludedKeys.some((excludedKey) => key.startsWith(excludedKey)));
}

it("prefers the variant of the fulfillment type to the service variant", () => {
  const strings = { title: "Order", title_visit: "Booking", title_service: "Service" };

  expect(promoteVariants(strings, "visit").title).toBe("Booking");
});

it("has no product wording in a store that makes visits", () => {
  const pattern = /\b(order|deliver|courier|agent|item|stock|sold out|shop\b|buy|bought)/i;

  const keys = listMatchingKeys("visit", pattern, [...ABOUT_ANY_STORE, ...SHOWN_WITH_STOCK, ...SHOWN_WITH_GOODS]);

  expect(keys).toEqual([]);
});

it("has no stock, shopping or visit wording in a store that collects and returns", () => {
  const pattern = /\b(stock|sold out|shop\b|buy|bought|appointment|professional|call-out|visits|per visit)/i;

  const keys = listMatchingKeys("round_trip", pattern, [...ABOUT_ANY_STORE, ...SHOWN_WITH_STOCK]);

  expect(keys).toEqual([]);
});

it("calls a catalog entry a service in a store that collects and returns", () => {
  const keys = listMatchingKeys("round_trip", /\bitem/i, SHOWN_WITH_STOCK);

  expect(keys.filter((key) => /^(catalog|categories|item|languages|plans)/.test(key))).toEqual([]);
});
