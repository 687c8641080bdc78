import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { useApiMutation } from "./useApi";
import { applyCustomerOrderUpdate } from "./useCustomerOrders";
import { api } from "../api/client";
import { clearCart, getCart } from "../state/cart";
import { useStore } from "../state/store";
import { playSuccessHaptic } from "../utils/haptics";

/** The error codes that refuse the value of each code field of a quote. */
export const CODE_ERROR_CODES = {
  promoCode: [
    "promo_not_found",
    "promo_not_started",
    "promo_expired",
    "promo_exhausted",
    "promo_already_used",
    "promo_minimum_not_met",
  ],
  giftCardCode: ["gift_card_not_found", "gift_card_expired", "gift_card_empty"],
};

/** A mutation that takes a code and quotes `body` with it as `fieldName`. */
export function useValidateCode(body, fieldName) {
  const { slug } = useStore();
  return useApiMutation({
    request: (code) => api.quoteCart({ slug }, { ...body, [fieldName]: code }),
    inlineErrorCodes: CODE_ERROR_CODES[fieldName],
  });
}

/**
 * A mutation that takes `{cartId, choices, quote, profileChanges}`, and calls `onPlaced` with the order.
 * The idempotency key covers `choices` but not `quote`: an order that was placed despite a timeout changes the next
 * quote, and the retry must still get that order back.
 */
export function usePlaceOrder(onPlaced) {
  const { slug } = useStore();

  async function submitOrder({ cartId, choices, quote, profileChanges }) {
    if (Object.keys(profileChanges).length > 0) await api.updateProfile({ slug }, profileChanges);
    const idempotencyKey = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify([cartId, choices]));
    const body = {
      ...choices,
      outletId: quote.outletId,
      expectedTotalMinor: quote.totalMinor,
      expectedAmountDueMinor: quote.amountDueMinor,
    };
    return api.placeOrder({ slug, "Idempotency-Key": idempotencyKey }, body);
  }

  return useApiMutation({
    request: submitOrder,
    invalidates: ["getProfile", "getAccount", "getStorefront", "listSlots", "listStorefrontItems", "quoteCart"],
    onSuccess: (order, { cartId }) => {
      playSuccessHaptic();
      applyCustomerOrderUpdate(order);
      onPlaced(order);
      if (getCart(slug).id === cartId) clearCart(slug);
    },
  });
}
