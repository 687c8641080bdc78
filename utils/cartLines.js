/**
 * Returns a cart line. It copies what the cart displays, so that the cart is readable offline.
 * `priceMinor` includes the options, and `outletId` is null for an item that every outlet sells.
 */
export function buildCartLine({ itemId, outletId, names, packSize, photoUrl, durationMin, priceMinor, ...choices }) {
  const { qty = 1, options = [], note = "" } = choices;
  const key = JSON.stringify([itemId, options.map(({ id }) => id).sort(), note]);
  return { key, itemId, outletId, names, packSize, photoUrl, durationMin, priceMinor, qty, options, note };
}

export function calculateUnitPrice(item, options) {
  return options.reduce((priceMinor, option) => priceMinor + option.priceMinor, item.priceMinor);
}

export function calculateSubtotal(lines) {
  return lines.reduce((subtotalMinor, line) => subtotalMinor + line.priceMinor * line.qty, 0);
}

export function countUnits(lines) {
  return lines.reduce((unitCount, line) => unitCount + line.qty, 0);
}

/** Returns the id of the only outlet that can fill `lines`, or undefined if any outlet can. */
export function findOwningOutletId(lines) {
  return lines.find((line) => line.outletId)?.outletId;
}

export function buildRequestLines(lines) {
  return lines.map(({ itemId, qty, options, note }) => ({ itemId, qty, optionIds: options.map(({ id }) => id), note }));
}

/** Returns how many units of each of `lines` can be ordered. Lines of one item share its stock, earlier lines first. */
export function listOrderableQuantities(lines, quoteLines) {
  const allocatedQuantities = {};
  return lines.map(({ itemId, qty }, index) => {
    const availableQty = quoteLines[index]?.itemId === itemId ? quoteLines[index].availableQty : null;
    if (availableQty === null) return qty;
    const allocatedQty = allocatedQuantities[itemId] ?? 0;
    const orderableQty = Math.min(qty, Math.max(0, availableQty - allocatedQty));
    allocatedQuantities[itemId] = allocatedQty + orderableQty;
    return orderableQty;
  });
}

export function describeItemSize(t, { packSize, durationMin }) {
  return [packSize, durationMin && t("common.minutes", { minutes: durationMin })].filter(Boolean).join(" · ");
}
