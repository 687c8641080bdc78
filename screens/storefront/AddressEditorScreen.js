import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AddressFields from "./AddressEditor/AddressFields";
import DeliveryAreaCard from "./AddressEditor/DeliveryAreaCard";
import DeleteButton from "../../components/DeleteButton";
import FormPlaceField from "../../components/form/FormPlaceField";
import SubmitButton from "../../components/form/SubmitButton";
import Notice from "../../components/Notice";
import QueryScreen from "../../components/QueryScreen";
import Screen from "../../components/Screen";
import { SkeletonFields, SkeletonPicture } from "../../components/SkeletonShapes";
import { useAddresses, useDeleteAddress, useDestination, useSaveAddress } from "../../hooks/useAddresses";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useProfile } from "../../hooks/useProfile";
import { useIsOutsideDeliveryArea } from "../../hooks/useStorefront";
import { useStore } from "../../state/store";
import { appendLocality } from "../../utils/addresses";

/** Returns the form's first values. A first address starts at the location that the customer browsed with. */
function useDefaultValues(addressId) {
  const { t } = useTranslation();
  const { address: selectedAddress, place } = useDestination(useStore().slug);
  const profilePhone = useProfile().data.phone;
  const address = useAddresses().data.find(({ id }) => id === addressId);

  if (address) {
    const { label, line, instructions, phone, lat, lon, approximate } = address;
    return { label, line, instructions, phone: phone || profilePhone, place: { label: line, lat, lon, approximate } };
  }
  const emptyValues = { line: "", instructions: "", phone: profilePhone || selectedAddress?.phone || "" };
  if (selectedAddress) return { ...emptyValues, label: "", place: null };
  return { ...emptyValues, label: t("checkout.home"), place: place ?? null };
}

function AddressForm({ addressId, title }) {
  const { t } = useTranslation();
  const { outlets } = useStore();
  const { control, handleSubmit, setValue, formState } = useForm({ defaultValues: useDefaultValues(addressId) });
  const currentPlace = useWatch({ control, name: "place" });
  // A saved address has no locality name until another place is chosen for it.
  const [hasLocality, setHasLocality] = useState(!addressId);
  const isOutsideArea = useIsOutsideDeliveryArea(currentPlace);
  const saveAddress = useSaveAddress(addressId);
  const deleteAddress = useDeleteAddress(addressId);
  const closeScreen = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(({ place, line, ...fields }) => {
    const { lat, lon, approximate } = place;
    const body = { ...fields, line: hasLocality ? appendLocality(line, place) : line, lat, lon, approximate };
    saveAddress.mutate(body, { onSuccess: closeScreen });
  });

  return (
    <Screen
      title={title}
      action={
        addressId && (
          <DeleteButton
            question={t("checkout.deleteAddressTitle")}
            disabled={deleteAddress.isPending}
            onConfirm={() => deleteAddress.mutate(undefined, { onSuccess: closeScreen })}
          />
        )
      }
      footer={<SubmitButton label={t("common.save")} loading={saveAddress.isPending} onPress={submitForm} />}
    >
      <FormPlaceField
        control={control}
        name="place"
        nearPosition={outlets[0]}
        onPlaceSelected={() => setHasLocality(true)}
      />
      {isOutsideArea && <Notice tone="danger" icon="location-outline" message={t("errors.outside_delivery_area")} />}
      {currentPlace ? <AddressFields control={control} setValue={setValue} /> : <DeliveryAreaCard />}
    </Screen>
  );
}

export default function AddressEditorScreen({ route }) {
  const { t } = useTranslation();
  const addressId = route.params?.addressId;
  const title = t(addressId ? "checkout.editAddress" : "checkout.addAddress");
  const pendingQuery = [useAddresses(), useProfile()].find(({ data }) => !data);

  if (!pendingQuery) return <AddressForm addressId={addressId} title={title} />;
  return (
    <QueryScreen query={pendingQuery} title={title}>
      <SkeletonPicture height={260} />
      <SkeletonFields count={3} />
    </QueryScreen>
  );
}
