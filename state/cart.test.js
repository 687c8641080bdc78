import { addCartLine, clearCart, getCart, removeCartUnit, replaceCartLine, updateCart, updateCartLines } from "./cart";
import { expireSession, setToken } from "./session";
import { buildLine } from "../test/storefrontBuilders";

const SLUG = "corner-shop";

const listQuantities = () => getCart(SLUG).lines.map(({ qty }) => qty);

beforeEach(() => {
  setToken(null);
  clearCart(SLUG);
});

it("merges lines that have the same options in another order", () => {
  addCartLine(SLUG, buildLine({ options: [{ id: "large" }, { id: "olives" }] }));
  addCartLine(SLUG, buildLine({ options: [{ id: "olives" }, { id: "large" }], qty: 2 }));

  expect(listQuantities()).toEqual([3]);
});

it("keeps a line with a note separate", () => {
  addCartLine(SLUG, buildLine());
  addCartLine(SLUG, buildLine({ note: "Very ripe" }));

  expect(listQuantities()).toEqual([1, 1]);
});

it("caps a line at 999 units", () => {
  addCartLine(SLUG, buildLine({ qty: 999 }));
  addCartLine(SLUG, buildLine());

  expect(listQuantities()).toEqual([999]);
});

it("drops the order note with the last unit", () => {
  updateCart(SLUG, { lines: [buildLine()], note: "No bags" });

  removeCartUnit(SLUG, "item-1");

  expect(getCart(SLUG)).toMatchObject({ lines: [], note: "" });
});

it("keeps the same cart object when no line changes", () => {
  addCartLine(SLUG, buildLine({ priceMinor: 250 }));
  const cart = getCart(SLUG);

  updateCartLines(SLUG, () => ({ priceMinor: 250 }));

  expect(getCart(SLUG)).toBe(cart);
});

it("keeps the cart at sign-in", () => {
  addCartLine(SLUG, buildLine());

  setToken("token-1");

  expect(listQuantities()).toEqual([1]);
});

it("clears the cart at sign-out", () => {
  setToken("token-1");
  addCartLine(SLUG, buildLine());

  setToken(null);

  expect(listQuantities()).toEqual([]);
});

it("keeps the cart when the session expires", () => {
  setToken("token-1");
  addCartLine(SLUG, buildLine());

  expireSession();

  expect(listQuantities()).toEqual([1]);
});

it("keeps an edited line at its index", () => {
  addCartLine(SLUG, buildLine());
  addCartLine(SLUG, buildLine({ itemId: "item-2" }));

  replaceCartLine(SLUG, buildLine().key, buildLine({ note: "Very ripe", qty: 2 }));

  expect(listQuantities()).toEqual([2, 1]);
});

it("merges an edited line into the line that it now matches", () => {
  addCartLine(SLUG, buildLine());
  addCartLine(SLUG, buildLine({ note: "Very ripe" }));

  replaceCartLine(SLUG, buildLine().key, buildLine({ note: "Very ripe", qty: 2 }));

  expect(listQuantities()).toEqual([3]);
});
