import { create } from "zustand";

/** What the customer entered at the checkout of one cart. It holds a gift card code, so it is never persisted. */
export const useCheckoutDraftStore = create(() => ({ cartId: null, values: null }));
