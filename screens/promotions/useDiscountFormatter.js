import { useFormatters } from "../../hooks/useFormatters";

/** Returns a function from a promo to its discount, such as "10%" or "£5.00". */
export function useDiscountFormatter() {
  const { formatMoney, formatNumber } = useFormatters();
  return ({ type, value }) =>
    type === "percent" ? formatNumber(value / 100, { style: "percent" }) : formatMoney(value);
}
