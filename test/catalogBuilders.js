import { buildPage } from "./builders";

export function buildStock(fields) {
  return { outletId: "outlet-1", qty: 38, reservedQty: 0, markedSoldOut: false, ...fields };
}

/** Has the fields of both `ItemSummary` and `ItemDetail`. */
export function buildItem(fields) {
  return {
    id: "item-1",
    name: "Avocados",
    names: { en: "Avocados" },
    outletId: null,
    categoryId: "category-1",
    description: "",
    packSize: "",
    sku: null,
    priceMinor: 250,
    taxRateBps: null,
    photoUrl: null,
    photos: [],
    hasOptions: false,
    optionGroups: [],
    durationMin: null,
    trackStock: true,
    active: true,
    stock: [buildStock()],
    ...fields,
  };
}

export function buildCategory(fields) {
  return { id: "category-1", name: "Fruit", names: { en: "Fruit" }, sort: 1, itemCount: 1, ...fields };
}

/** The responses of a store with one outlet, one category and `item`. */
export function buildCatalogResponses(item = buildItem()) {
  return {
    listOutlets: buildPage([{ id: "outlet-1", name: "Islington", active: true, openingStatus: { open: true } }]),
    listCategories: buildPage([buildCategory()]),
    getCatalogSummary: { itemCount: 1, uncategorizedCount: 0, lowStockCount: 0 },
    listItems: buildPage([item]),
    getItem: item,
  };
}
