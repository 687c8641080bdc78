import { keepPreviousData } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApiQuery } from "./useApi";
import { api } from "../api/client";
import { updateCartLines, useCart } from "../state/cart";
import { useStore } from "../state/store";
import { buildRequestLines, findOwningOutletId } from "../utils/cartLines";

/** Returns the outlet that fills the cart, or undefined if it has been deactivated. */
export function useCartOutlet() {
  const { outlets } = useStore();
  const owningOutletId = useCart(({ lines }) => findOwningOutletId(lines));
  return owningOutletId ? outlets.find(({ id }) => id === owningOutletId) : outlets[0];
}

/** Prices `body`. The previous quote is the placeholder while a changed body is priced. */
export function useQuote(body) {
  const { slug } = useStore();
  return useApiQuery(
    "quoteCart",
    { slug, body },
    {
      queryFn: async () => (await api.quoteCart({ slug }, body)).data,
      enabled: body.lines.length > 0,
      placeholderData: keepPreviousData,
      // A quote depends on stock and time, so an old one is never worth showing again.
      gcTime: 0,
    },
  );
}

/** Prices the cart at its outlet, with no address, slot or code, and refreshes its lines' names and prices. */
export function useCartQuote() {
  const { slug, outlets } = useStore();
  const { lines } = useCart();
  const query = useQuote({ lines: buildRequestLines(lines), outletId: findOwningOutletId(lines) ?? outlets[0]?.id });
  const quoteLines = query.isPlaceholderData ? undefined : query.data?.lines;

  useEffect(() => {
    if (!quoteLines) return;
    updateCartLines(slug, (line, index) => {
      const { itemId, names, priceMinor, availableQty } = quoteLines[index] ?? {};
      return itemId === line.itemId && availableQty !== 0 ? { names: { ...line.names, ...names }, priceMinor } : {};
    });
  }, [slug, quoteLines]);

  return query;
}
