import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { confirmNewCart } from "./useAddToCart";
import { useApiMutation } from "./useApi";
import { useCustomerOrders } from "./useCustomerOrders";
import { api } from "../api/client";
import { addCartLine, clearCart, getCart } from "../state/cart";
import { useStore } from "../state/store";
import { buildCartLine } from "../utils/cartLines";

export function useLastDeliveredOrder() {
  return useCustomerOrders({ status: ["delivered"], limit: 1 }).data?.[0];
}

/** A mutation that takes an order's id, fills the cart with its lines and opens it. The cart marks unavailable ones. */
export function useReorder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slug, mode } = useStore();

  async function openCartWithOrder(order) {
    if (getCart(slug).lines.length > 0 && !(await confirmNewCart(t, t("shop.replaceCartMessage")))) return;
    const outletId = mode === "multi" ? order.outletId : null;
    clearCart(slug);
    order.lines.forEach((line) => addCartLine(slug, buildCartLine({ ...line, outletId })));
    navigation.navigate("Cart");
  }

  return useApiMutation({ request: (id) => api.getCustomerOrder({ slug, id }), onSuccess: openCartWithOrder });
}
