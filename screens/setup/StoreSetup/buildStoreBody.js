import { appendLocality } from "../../../utils/addresses";

export const DEFAULT_SETUP_VALUES = {
  name: "",
  logoUrl: null,
  mode: "single",
  kind: "product",
  businessType: null,
  place: null,
  addressLine: "",
  instructions: "",
  phone: "",
  defaultLang: "en",
  currency: null,
  categoryNames: [],
  deliveryRadiusKm: 5,
  hours: null,
};

/** Converts the wizard's values to the body of `createStore`. */
export function buildStoreBody({ place, addressLine, instructions, phone, deliveryRadiusKm, hours, ...storeFields }) {
  const { lat, lon, approximate } = place;
  const address = appendLocality(addressLine, place);
  return { ...storeFields, outlet: { address, lat, lon, approximate, instructions, phone, deliveryRadiusKm, hours } };
}
