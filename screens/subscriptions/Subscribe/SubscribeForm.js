import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import AddressCard from "../../../components/AddressCard";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CheckoutFooter from "../../../components/checkout/CheckoutFooter";
import NameCard from "../../../components/checkout/NameCard";
import QuoteTotals from "../../../components/checkout/QuoteTotals";
import Divider from "../../../components/Divider";
import OptionGroups from "../../../components/OptionGroups";
import Screen from "../../../components/Screen";
import SectionHeader from "../../../components/SectionHeader";
import SlotPicker from "../../../components/SlotPicker";
import { useSelectedAddress } from "../../../hooks/useAddresses";
import { useSlots } from "../../../hooks/useSlots";
import { useCreateSubscription, useSubscriptionQuote } from "../../../hooks/useSubscriptions";
import { useStore } from "../../../state/store";
import { hasRequiredOptions } from "../../../utils/itemOptions";
import { isAwaitingPayment } from "../../../utils/orders";
import PaymentSection from "../PaymentSection";
import PlanHeading from "../PlanHeading";
import QuantityRow from "../QuantityRow";

export default function SubscribeForm({ profile, plan, item, outlet, initialQty, initialOptionIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentMethods, fulfillmentType } = useStore();
  const address = useSelectedAddress();
  const { control, handleSubmit } = useForm({ defaultValues: { name: "" } });
  const [qty, setQty] = useState(initialQty);
  const [optionIds, setOptionIds] = useState(initialOptionIds);
  const [slot, setSlot] = useState(null);
  const [paymentMethod, setPaymentMethod] = useState(paymentMethods[0]);
  const hasOptions = hasRequiredOptions(item.optionGroups, optionIds);
  const terms = { planId: plan.id, qty, optionIds, addressId: address?.id };
  const query = useSubscriptionQuote(terms, { enabled: hasOptions });
  const durationMin = query.data?.durationMin;
  const firstSlot = useSlots({ outletId: outlet.id, durationMin }).data?.[0];
  const createSubscription = useCreateSubscription();

  // A visit's slots depend on its duration, which the quote gives.
  if (!slot && firstSlot && (fulfillmentType !== "visit" || durationMin)) setSlot(firstSlot);

  function openSubscription({ id, currentOrder }) {
    const routes = [navigation.getState().routes[0], { name: "Subscription", params: { subscriptionId: id } }];
    if (currentOrder && isAwaitingPayment(currentOrder)) {
      routes.push({ name: "Payment", params: { orderId: currentOrder.id, startImmediately: true } });
    } else {
      toast.success(t("subscription.subscribed"));
    }
    navigation.reset({ index: routes.length - 1, routes });
  }

  const submitSubscription = handleSubmit(({ name }) => {
    const body = { ...terms, slotStart: slot.start, paymentMethod, expectedTotalMinor: query.data.totalMinor };
    createSubscription.mutate({ name, ...body }, { onSuccess: openSubscription });
  });

  function renderFooter() {
    if (!hasOptions) return <Button disabled label={t("shop.choiceRequired")} />;
    if (!address) return <Button label={t("common.continue")} onPress={() => navigation.navigate("AddressEditor")} />;
    return (
      <CheckoutFooter
        label={t("subscription.subscribe")}
        query={query}
        paymentMethod={paymentMethod}
        isComplete={slot !== null}
        isPlacing={createSubscription.isPending}
        onSubmit={submitSubscription}
      />
    );
  }

  return (
    <Screen title={t("subscription.subscribe")} subtitle={t("subscription.offerHint")} footer={renderFooter()}>
      <Card>
        <PlanHeading plan={plan} usualPriceMinor={item.priceMinor} />
        <Divider />
        <OptionGroups groups={item.optionGroups} value={optionIds} onChange={setOptionIds} />
        <QuantityRow value={qty} onChange={setQty} />
      </Card>
      <AddressCard />
      {!profile.name && <NameCard control={control} />}
      <SectionHeader title={t("subscription.firstOrder")} />
      <SlotPicker outlet={outlet} durationMin={durationMin} value={slot} onChange={setSlot} />
      <PaymentSection value={paymentMethod} onChange={setPaymentMethod} />
      {hasOptions && <QuoteTotals query={query} />}
    </Screen>
  );
}
