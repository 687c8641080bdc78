export const REFUND_DESTINATION_ICONS = { card: "card-outline", cash: "cash-outline", gift_card: "gift-outline" };

/** Previews where a refund of `amountMinor` goes: to the card or cash first, and the rest to the gift card. */
export function listRefundParts(order, amountMinor) {
  const cardOrCashMinor = Math.min(amountMinor, Math.max(order.amountDueMinor - order.refundedMinor, 0));
  return [
    { destination: order.paymentMethod, amountMinor: cardOrCashMinor },
    { destination: "gift_card", amountMinor: amountMinor - cardOrCashMinor },
  ].filter((part) => part.amountMinor > 0);
}
