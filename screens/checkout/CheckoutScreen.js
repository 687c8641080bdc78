import { useTranslation } from "react-i18next";

import CheckoutForm from "./Checkout/CheckoutForm";
import EmptyCart from "./EmptyCart";
import BrowsePrompt from "../../components/BrowsePrompt";
import CheckoutShapes from "../../components/checkout/CheckoutShapes";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { useAddresses } from "../../hooks/useAddresses";
import { useProfile } from "../../hooks/useProfile";
import { useCartOutlet, useCartQuote } from "../../hooks/useQuote";
import { useCart } from "../../state/cart";

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const isCartEmpty = useCart(({ lines }) => lines.length === 0);
  const outlet = useCartOutlet();
  const profileQuery = useProfile();
  // The cart's quote gives a visit's duration, on which its slots depend.
  const cartQuery = useCartQuote();
  const pendingQuery = [profileQuery, useAddresses()].find(({ data }) => !data) ?? (cartQuery.isPending && cartQuery);

  if (isCartEmpty) return <EmptyCart />;
  if (pendingQuery) {
    return (
      <QueryScreen query={pendingQuery} title={t("checkout.title")}>
        <CheckoutShapes />
      </QueryScreen>
    );
  }
  if (!outlet) {
    return (
      <Screen title={t("checkout.title")}>
        <BrowsePrompt illustration="marketplace" title={t("shop.closed")} message={t("errors.outlet_paused")} />
      </Screen>
    );
  }
  return <CheckoutForm profile={profileQuery.data} outlet={outlet} durationMin={cartQuery.data?.durationMin} />;
}
