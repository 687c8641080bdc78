import { focusManager } from "@tanstack/react-query";
import { openAuthSessionAsync } from "expo-web-browser";
import { useEffect, useEffectEvent } from "react";

import { CONNECTION_ERROR_CODES, useApiMutation } from "./useApi";
import { applyCustomerOrderUpdate } from "./useCustomerOrders";
import { api } from "../api/client";
import { useStore } from "../state/store";
import { getBrandedSlug } from "../utils/brandedApp";

const INLINE_PAYMENT_ERROR_CODES = ["amount_not_payable_by_card", "gateway_unavailable", "payment_method_unavailable"];
// The server also queries the gateway on a schedule, and the screen shows a lost connection or a removed order itself.
const IGNORED_REFRESH_ERROR_CODES = [...CONNECTION_ERROR_CODES, "gateway_unavailable", "not_found"];
// Without this, iOS first asks whether the app may use the site "to sign in".
const BROWSER_OPTIONS = { preferEphemeralSession: true };

/** Opens the gateway's page if there is one, and resolves to the order once the customer has left that page. */
async function payInBrowser(params) {
  const returnTarget = getBrandedSlug() ? "branded_app" : "app";
  const { order, paymentUrl, returnUrl } = (await api.payOrder({ ...params, returnTarget })).data;
  if (!paymentUrl) return { data: order };
  applyCustomerOrderUpdate(order);
  await openAuthSessionAsync(paymentUrl, returnUrl, BROWSER_OPTIONS);
  return api.refreshOrderPayment(params);
}

/**
 * The customer's actions on an unpaid card order. The payment's result is fetched again on mount and whenever the app
 * returns to the foreground, because the app may have been closed while the gateway's page was open.
 */
export function useOrderPayment(orderId, startImmediately) {
  const params = { slug: useStore().slug, id: orderId };
  const options = { invalidates: ["getCustomerOrder"], onSuccess: applyCustomerOrderUpdate };
  const payOrder = useApiMutation({
    ...options,
    request: () => payInBrowser(params),
    inlineErrorCodes: INLINE_PAYMENT_ERROR_CODES,
  });
  const switchToCash = useApiMutation({ ...options, request: () => api.switchToCash(params) });
  const refreshPayment = useApiMutation({
    ...options,
    request: () => api.refreshOrderPayment(params),
    inlineErrorCodes: IGNORED_REFRESH_ERROR_CODES,
  });

  const handleMount = useEffectEvent(() => (startImmediately ? payOrder : refreshPayment).mutate());
  const handleFocusChange = useEffectEvent((isFocused) => isFocused && !payOrder.isPending && refreshPayment.mutate());
  useEffect(() => {
    handleMount();
    return focusManager.subscribe((isFocused) => handleFocusChange(isFocused));
  }, [orderId]);

  const paymentError = INLINE_PAYMENT_ERROR_CODES.includes(payOrder.error?.code) ? payOrder.error : null;
  return { payOrder, switchToCash, paymentError };
}
