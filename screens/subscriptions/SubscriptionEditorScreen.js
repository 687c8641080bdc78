import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import PaymentSection from "./PaymentSection";
import PlanHeading from "./PlanHeading";
import QuantityRow from "./QuantityRow";
import AddressSheet from "../../components/AddressSheet";
import Card from "../../components/Card";
import Divider from "../../components/Divider";
import SubmitButton from "../../components/form/SubmitButton";
import ListRow from "../../components/ListRow";
import QueryScreen from "../../components/QueryScreen";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import { SkeletonHeading, SkeletonRows } from "../../components/SkeletonShapes";
import Text from "../../components/Text";
import { useAddresses } from "../../hooks/useAddresses";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSubscription, useSubscriptionAction } from "../../hooks/useSubscriptions";

function AddressField({ value, onChange }) {
  const { t } = useTranslation();
  const address = useAddresses().data?.find(({ id }) => id === value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title={address?.label ?? t("checkout.chooseAddress")}
          subtitle={address?.line}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <AddressSheet visible={isSheetOpen} value={value} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function SubscriptionForm({ subscription }) {
  const { t } = useTranslation();
  const { id, plan, options, qty, address, paymentMethod } = subscription;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { qty, addressId: address?.id, paymentMethod },
  });
  const updateSubscription = useSubscriptionAction("updateSubscription", id);
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitChanges = handleSubmit((values) => updateSubscription.mutate(values, { onSuccess: () => closeScreen() }));
  const renderField = (name, Field) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <Field value={field.value} onChange={field.onChange} />}
    />
  );

  return (
    <Screen
      title={t("subscription.detailTitle")}
      footer={<SubmitButton label={t("common.save")} loading={updateSubscription.isPending} onPress={submitChanges} />}
    >
      <Card>
        <PlanHeading plan={plan} options={options} />
        <Divider />
        {renderField("qty", QuantityRow)}
      </Card>
      {renderField("addressId", AddressField)}
      {renderField("paymentMethod", PaymentSection)}
      <Text variant="caption" color="textMuted" align="center">
        {t("subscription.placedOrdersHint")}
      </Text>
    </Screen>
  );
}

export default function SubscriptionEditorScreen({ route }) {
  const { t } = useTranslation();
  const query = useSubscription(route.params.subscriptionId);

  if (query.data) return <SubscriptionForm subscription={query.data} />;
  return (
    <QueryScreen query={query} title={t("subscription.detailTitle")}>
      <SkeletonRows count={2} />
      <SkeletonRows count={1} />
      <SkeletonHeading />
      <SkeletonRows count={2} />
    </QueryScreen>
  );
}
