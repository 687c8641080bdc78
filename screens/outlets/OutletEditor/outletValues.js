import { appendLocality } from "../../../utils/addresses";

/** Returns the form's initial values: those of `outlet`, or blank ones if it is undefined. */
export function buildFormValues(outlet, store) {
  return {
    name: outlet?.name ?? "",
    imageUrl: outlet?.imageUrl ?? null,
    description: outlet?.description ?? "",
    commissionRateBps: outlet?.commissionRateBps ?? 0,
    place: outlet ? { label: outlet.address, lat: outlet.lat, lon: outlet.lon, approximate: outlet.approximate } : null,
    address: outlet?.address ?? "",
    region: outlet?.region ?? "",
    timeZone: outlet?.timeZone ?? store.timeZone,
    phone: outlet?.phone ?? "",
    instructions: outlet?.instructions ?? "",
  };
}

/** Converts the form's values to the body of `createOutlet`, or of `updateOutlet` if `outlet` is given. */
export function buildOutletBody({ place, address, ...fields }, outlet) {
  const { lat, lon, approximate } = place;
  const isNewPlace = place.label !== outlet?.address;
  return { ...fields, lat, lon, approximate, address: isNewPlace ? appendLocality(address, place) : address };
}
