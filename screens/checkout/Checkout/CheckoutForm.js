import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import CodeRow from "./CodeRow";
import SlotSections from "./SlotSections";
import { useCheckoutForm } from "./useCheckoutForm";
import { useSchedule } from "./useSchedule";
import AddressCard from "../../../components/AddressCard";
import Button from "../../../components/Button";
import CheckoutFooter from "../../../components/checkout/CheckoutFooter";
import NameCard from "../../../components/checkout/NameCard";
import QuoteTotals from "../../../components/checkout/QuoteTotals";
import ChoiceRow from "../../../components/ChoiceRow";
import Icon from "../../../components/Icon";
import NoteField from "../../../components/NoteField";
import PaymentMethodPicker from "../../../components/PaymentMethodPicker";
import RowGroup from "../../../components/RowGroup";
import Screen from "../../../components/Screen";
import SectionHeader from "../../../components/SectionHeader";
import { useSelectedAddress } from "../../../hooks/useAddresses";
import { usePlaceOrder } from "../../../hooks/useCheckout";
import { useQuote } from "../../../hooks/useQuote";
import { updateCart, useCart } from "../../../state/cart";
import { useStore } from "../../../state/store";
import { buildRequestLines, findOwningOutletId } from "../../../utils/cartLines";
import { buildOrderRoute } from "../../../utils/orders";

export default function CheckoutForm({ profile, outlet, durationMin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slug, paymentMethods } = useStore();
  const cart = useCart();
  const address = useSelectedAddress();
  const schedule = useSchedule(outlet, durationMin);
  const { control, handleSubmit, setValue } = useCheckoutForm(cart.id);
  const [selectedMethod, giftCardCode, marketingOptIn] = useWatch({
    control,
    name: ["paymentMethod", "giftCardCode", "marketingOptIn"],
  });
  const paymentMethod = paymentMethods.includes(selectedMethod) ? selectedMethod : paymentMethods[0];

  const quoteBody = {
    lines: buildRequestLines(cart.lines),
    addressId: address?.id,
    outletId: findOwningOutletId(cart.lines),
    slotStart: schedule.slot?.start,
    returnSlotStart: schedule.returnSlot?.start,
    promoCode: cart.promoCode,
    giftCardCode,
  };
  const query = useQuote(quoteBody);
  const placeOrder = usePlaceOrder((order) =>
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], buildOrderRoute(order)] }),
  );
  const codeRowProps = { quoteBody, quoteError: query.error };

  const submitOrder = handleSubmit(({ name }) =>
    placeOrder.mutate({
      cartId: cart.id,
      choices: { ...quoteBody, paymentMethod, note: cart.note.trim() },
      quote: query.data,
      profileChanges: { ...(name && { name }), ...(marketingOptIn && { marketingOptIn }) },
    }),
  );

  const footer = address ? (
    <CheckoutFooter
      query={query}
      paymentMethod={paymentMethod}
      isComplete={schedule.isComplete}
      isPlacing={placeOrder.isPending}
      onSubmit={submitOrder}
    />
  ) : (
    <Button label={t("common.continue")} onPress={() => navigation.navigate("AddressEditor")} />
  );

  return (
    <Screen title={t("checkout.title")} footer={footer}>
      <AddressCard />
      {!profile.name && <NameCard control={control} />}
      <SlotSections schedule={schedule} />
      <SectionHeader title={t("checkout.payment")} />
      {query.data?.amountDueMinor !== 0 && (
        <PaymentMethodPicker value={paymentMethod} onChange={(method) => setValue("paymentMethod", method)} />
      )}
      <RowGroup>
        <CodeRow fieldName="promoCode" onChange={(promoCode) => updateCart(slug, { promoCode })} {...codeRowProps} />
        <CodeRow fieldName="giftCardCode" onChange={(code) => setValue("giftCardCode", code)} {...codeRowProps} />
      </RowGroup>
      <QuoteTotals query={query} />
      <NoteField value={cart.note} onChangeText={(note) => updateCart(slug, { note })} />
      {!profile.marketingOptIn && (
        <RowGroup>
          <ChoiceRow
            multiple
            leading={<Icon name="mail-outline" />}
            title={t("checkout.marketingOptIn")}
            selected={marketingOptIn}
            onPress={() => setValue("marketingOptIn", !marketingOptIn)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
