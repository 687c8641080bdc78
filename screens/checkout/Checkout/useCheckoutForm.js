import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useLastDeliveredOrder } from "../../../hooks/useReorder";
import { useCheckoutDraftStore } from "../../../state/checkoutDraft";

/** The checkout's own fields. They keep their values while the customer goes back to change the cart `cartId`. */
export function useCheckoutForm(cartId) {
  const emptyValues = {
    name: "",
    paymentMethod: useLastDeliveredOrder()?.paymentMethod,
    giftCardCode: null,
    marketingOptIn: false,
  };
  const savedValues = useCheckoutDraftStore((draft) => (draft.cartId === cartId ? draft.values : null));
  const form = useForm({ defaultValues: savedValues ?? emptyValues });
  const { getValues } = form;

  useEffect(() => () => useCheckoutDraftStore.setState({ cartId, values: getValues() }), [cartId, getValues]);

  return form;
}
