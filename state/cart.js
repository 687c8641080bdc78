import { replaceEqualDeep } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { createPersistedStore } from "./persistence";
import { subscribeToSignOut } from "./session";
import { useStore } from "./store";

const MAX_LINE_QTY = 999;

// `id` is new for each cart, so that ordering the same lines again gets another idempotency key.
const EMPTY_CART = { id: null, lines: [], note: "", promoCode: null };

export const useCartsBySlug = createPersistedStore("cart", {});

subscribeToSignOut(({ isExpired }) => {
  if (!isExpired) useCartsBySlug.setState({}, true);
});

/** Returns the open store's cart, or the part of it that `select` picks. */
export function useCart(select = (cart) => cart) {
  const { slug } = useStore();
  return useCartsBySlug((carts) => select(carts[slug] ?? EMPTY_CART));
}

export function getCart(slug) {
  return useCartsBySlug.getState()[slug] ?? EMPTY_CART;
}

export function updateCart(slug, changes) {
  const cart = { ...getCart(slug), ...changes };
  useCartsBySlug.setState({ [slug]: cart.lines.length > 0 ? { ...cart, id: cart.id ?? randomUUID() } : EMPTY_CART });
}

export function clearCart(slug) {
  updateCart(slug, { lines: [] });
}

/** Merges the result of `getChanges(line, index)` into each line, and removes lines whose `qty` becomes 0. */
export function updateCartLines(slug, getChanges) {
  const { lines } = getCart(slug);
  const mergedLines = lines.map((line, index) => ({ ...line, ...getChanges(line, index) }));
  // Every quote calls this, and most change nothing.
  const nextLines = replaceEqualDeep(
    lines,
    mergedLines.filter(({ qty }) => qty > 0),
  );
  if (nextLines !== lines) updateCart(slug, { lines: nextLines });
}

export function setCartLineQty(slug, lineKey, qty) {
  updateCartLines(slug, ({ key }) => (key === lineKey ? { qty: Math.min(qty, MAX_LINE_QTY) } : {}));
}

/** Appends `line`, or adds its `qty` to the line with the same item, options and note. */
export function addCartLine(slug, line) {
  const { lines } = getCart(slug);
  const matchingLine = lines.find(({ key }) => key === line.key);
  if (matchingLine) setCartLineQty(slug, line.key, matchingLine.qty + line.qty);
  else updateCart(slug, { lines: [...lines, line] });
}

/** Puts `line` at the index of the line `lineKey`, unless it merges into another line. */
export function replaceCartLine(slug, lineKey, line) {
  const isMerged = line.key !== lineKey && getCart(slug).lines.some(({ key }) => key === line.key);
  if (isMerged) addCartLine(slug, line);
  const changes = isMerged ? { qty: 0 } : line;
  updateCartLines(slug, ({ key }) => (key === lineKey ? changes : {}));
}

/** Removes one unit from the most recently added line of `itemId`. */
export function removeCartUnit(slug, itemId) {
  const line = getCart(slug).lines.findLast((cartLine) => cartLine.itemId === itemId);
  if (line) setCartLineQty(slug, line.key, line.qty - 1);
}
