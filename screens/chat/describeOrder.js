/** Returns the line that identifies a conversation's order, such as "Order #1042 · On the way". */
export function describeOrder(t, { number, status }) {
  return `${t("order.title", { number })} · ${t(`order.${status}`)}`;
}
