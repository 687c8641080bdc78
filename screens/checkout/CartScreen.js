import { useTranslation } from "react-i18next";

import CartLineRow from "./Cart/CartLineRow";
import SpendingProgress from "./Cart/SpendingProgress";
import SuggestedItems from "./Cart/SuggestedItems";
import EmptyCart from "./EmptyCart";
import Button from "../../components/Button";
import QuoteErrorNotice from "../../components/checkout/QuoteErrorNotice";
import QuoteTotals from "../../components/checkout/QuoteTotals";
import DeleteButton from "../../components/DeleteButton";
import OutletNotice from "../../components/OutletNotice";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { useCartOutlet, useCartQuote } from "../../hooks/useQuote";
import { clearCart, updateCartLines, useCart } from "../../state/cart";
import { useIsSignedIn } from "../../state/session";
import { useStore } from "../../state/store";
import { calculateSubtotal, listOrderableQuantities } from "../../utils/cartLines";

export default function CartScreen({ navigation }) {
  const { t } = useTranslation();
  const { slug, outlets } = useStore();
  const isSignedIn = useIsSignedIn();
  const { lines } = useCart();
  const outlet = useCartOutlet();
  const query = useCartQuote();

  if (lines.length === 0) return <EmptyCart />;

  const subtotalMinor = calculateSubtotal(lines);
  const orderableQuantities = listOrderableQuantities(lines, query.data?.lines ?? []);
  const hasShortfall = lines.some(({ qty }, index) => orderableQuantities[index] < qty);
  const canCheckOut = outlet?.coversAddress && !outlet.paused && subtotalMinor >= outlet.minOrderMinor;

  function openCheckout() {
    if (isSignedIn) navigation.navigate("Checkout");
    else navigation.navigate("SignIn", { nextRoute: { name: "Checkout" } });
  }

  return (
    <Screen
      avoidsKeyboard={false}
      title={t("shop.cart")}
      subtitle={outlets.length > 1 && outlet?.name}
      action={
        <DeleteButton
          label={t("common.clear")}
          question={t("shop.clearCartTitle")}
          confirmLabel={t("common.remove")}
          onConfirm={() => clearCart(slug)}
        />
      }
      footer={
        hasShortfall ? (
          <Button
            label={t("shop.keepAvailable")}
            onPress={() => updateCartLines(slug, (line, index) => ({ qty: orderableQuantities[index] }))}
          />
        ) : (
          <Button label={t("checkout.title")} disabled={!canCheckOut} onPress={openCheckout} />
        )
      }
    >
      <OutletNotice outlet={outlet} />
      {outlet && <QuoteErrorNotice query={query} />}
      {outlet && <SpendingProgress outlet={outlet} subtotalMinor={subtotalMinor} />}
      <RowGroup>
        {lines.map((line, index) => (
          <CartLineRow key={line.key} line={line} orderableQty={orderableQuantities[index]} />
        ))}
      </RowGroup>
      <QuoteTotals query={query} />
      {outlet && <SuggestedItems lines={lines} />}
    </Screen>
  );
}
