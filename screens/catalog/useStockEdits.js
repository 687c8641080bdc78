import { useState } from "react";

import { getOutletStock } from "./stock";

/**
 * Holds unsaved stock edits of `item`, which is undefined for a new item. An edit keeps the quantity that was on
 * screen when it began as its `expectedQty`, so that a refetch cannot hide a sale from the server's check.
 */
export function useStockEdits(item) {
  const [editsByOutletId, setEditsByOutletId] = useState({});

  function editStock(outletId, fields) {
    const expectedQty = item && getOutletStock(item, outletId).qty;
    setEditsByOutletId((edits) => ({ ...edits, [outletId]: { expectedQty, ...edits[outletId], ...fields } }));
  }

  /** Returns a `StockChange` for each edited one of `outlets`. An emptied quantity counts as 0. */
  function listChanges(outlets, trackStock) {
    return outlets.flatMap(({ id: outletId }) => {
      const { qty, expectedQty, markedSoldOut } = editsByOutletId[outletId] ?? {};
      if (trackStock) return qty === undefined || qty === expectedQty ? [] : [{ outletId, qty: qty ?? 0, expectedQty }];
      return markedSoldOut === undefined ? [] : [{ outletId, markedSoldOut }];
    });
  }

  function handleSaveError({ code, params }) {
    if (code === "stock_changed") editStock(params.outletId, { expectedQty: params.currentQty, hasConflict: true });
  }

  return {
    isDirty: Object.keys(editsByOutletId).length > 0,
    getStock: (outletId) => ({ ...getOutletStock(item, outletId), ...editsByOutletId[outletId] }),
    editStock,
    listChanges,
    handleSaveError,
  };
}
