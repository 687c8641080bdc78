import { useApiList, useApiMutation } from "./useApi";
import { api } from "../api/client";
import { invalidateOperations } from "../api/queryClient";
import { selectAddress, useDestinationsBySlug } from "../state/destination";
import { useIsSignedIn } from "../state/session";
import { useStore } from "../state/store";

const DEPENDENT_OPERATION_IDS = ["getProfile", "getSubscription", "quoteCart", "quoteSubscription"];

function useStoreAddresses(slug) {
  return useApiList("listAddresses", { slug }, { enabled: useIsSignedIn(), persist: true });
}

export function useAddresses() {
  return useStoreAddresses(useStore().slug);
}

/** Returns the selected saved `address`, and `place`: that address, or else the location that a visitor chose. */
export function useDestination(slug) {
  const { data: addresses = [] } = useStoreAddresses(slug);
  const destination = useDestinationsBySlug((destinations) => destinations[slug]);
  const address = addresses.find(({ id }) => id === destination?.addressId) ?? addresses[0];
  return { address, place: address ?? destination?.place };
}

export function useSelectedAddress() {
  return useDestination(useStore().slug).address;
}

/** Updates the address `addressId`, or creates and selects one if it is undefined. */
export function useSaveAddress(addressId) {
  const { slug } = useStore();
  return useApiMutation({
    request: (body) =>
      addressId ? api.updateAddress({ slug, id: addressId }, body) : api.createAddress({ slug }, body),
    invalidates: DEPENDENT_OPERATION_IDS,
    onSuccess: (address) => {
      if (!addressId) selectAddress(slug, address.id);
      return invalidateOperations(["listAddresses"]);
    },
  });
}

export function useDeleteAddress(addressId) {
  const { slug } = useStore();
  return useApiMutation({
    request: () => api.deleteAddress({ slug, id: addressId }),
    invalidates: ["listAddresses", "getSubscription"],
  });
}
