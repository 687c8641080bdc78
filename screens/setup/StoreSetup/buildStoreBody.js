import { appendLocality } from "../../../utils/addresses";

export const DEFAULT_SETUP_VALUES = {
  name: "",
  logoUrl: null,
  mode: "single",
  kind: "product",
  businessType: null,
  place: null,
  vendorName: "",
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
export function buildStoreBody(values) {
  const { place, vendorName, addressLine, instructions, phone, deliveryRadiusKm, hours, ...storeFields } = values;
  const { lat, lon, approximate } = place;
  const address = appendLocality(addressLine, place);
  // `vendorName` is empty if the mode changed after the address step. The server names an outlet after its locality.
  const name = values.mode === "multi" ? vendorName || values.name : undefined;
  return {
    ...storeFields,
    outlet: { name, address, lat, lon, approximate, instructions, phone, deliveryRadiusKm, hours },
  };
}
