import { useTranslation } from "react-i18next";

import { showAlertSheet } from "../state/alertSheet";
import { addCartLine, clearCart, getCart, replaceCartLine } from "../state/cart";
import { useStore } from "../state/store";
import { buildCartLine, calculateUnitPrice, findOwningOutletId } from "../utils/cartLines";
import { playTapHaptic } from "../utils/haptics";

export function confirmNewCart(t, message) {
  return showAlertSheet({
    illustration: "retail",
    title: t("shop.replaceCartTitle"),
    message,
    confirmLabel: t("shop.replaceCart"),
  });
}

/**
 * Returns a function that adds a catalog item with `{qty, options, note}`, and resolves to whether it was added.
 * `vendorId` supplies an item that every vendor sells. With `replacedLineKey`, the item replaces that cart line.
 */
export function useAddToCart(vendorId, replacedLineKey) {
  const { t, i18n } = useTranslation();
  const { slug } = useStore();

  return async (item, choices = {}) => {
    const outletId = item.outletId ?? vendorId ?? null;
    const cartOutletId = findOwningOutletId(getCart(slug).lines);
    if (outletId && cartOutletId && outletId !== cartOutletId) {
      if (!(await confirmNewCart(t, t("errors.mixed_vendors")))) return false;
      clearCart(slug);
    }
    const names = { [i18n.language]: item.name };
    const priceMinor = calculateUnitPrice(item, choices.options ?? []);
    const line = buildCartLine({ ...item, ...choices, itemId: item.id, outletId, names, priceMinor });
    if (replacedLineKey) replaceCartLine(slug, replacedLineKey, line);
    else addCartLine(slug, line);
    playTapHaptic();
    return true;
  };
}
