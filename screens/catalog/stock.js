const EMPTY_STOCK = { qty: 0, reservedQty: 0, markedSoldOut: false };
// The server's low-stock filter uses the same threshold.
const LOW_STOCK_QTY = 5;

export function getOutletStock(item, outletId) {
  return item?.stock.find((stock) => stock.outletId === outletId) ?? EMPTY_STOCK;
}

/** Returns the outlet `ownerOutletId`, or every active outlet for a shared item. */
export function listSellingOutlets(outlets, ownerOutletId) {
  return outlets.filter((outlet) => (ownerOutletId ? outlet.id === ownerOutletId : outlet.active));
}

/** Returns the `Badge` props that sum up the stock of `item` at `outlets`. */
export function describeStock(t, item, outlets) {
  const stocks = outlets.map((outlet) => getOutletStock(item, outlet.id));
  const isSoldOut = (stock) => (item.trackStock ? stock.qty === 0 : stock.markedSoldOut);
  const soldOutCount = stocks.filter(isSoldOut).length;
  if (soldOutCount === stocks.length) return { tone: "danger", label: t("stock.soldOut") };
  if (soldOutCount > 0) return { tone: "warning", label: t("stock.soldOutAt", { count: soldOutCount }) };
  if (!item.trackStock) return { tone: "success", label: t("stock.available") };

  const qty = stocks.reduce((total, stock) => total + stock.qty, 0);
  const lowCount = stocks.filter((stock) => stock.qty <= LOW_STOCK_QTY).length;
  if (lowCount === 0) return { tone: "success", label: t("stock.inStock", { qty }) };
  if (lowCount === stocks.length) return { tone: "warning", label: t("stock.left", { qty }) };
  return { tone: "warning", label: t("stock.lowAt", { count: lowCount }) };
}
