import { nativeAdapters } from "../adapters";

export function preparePhone() {
  return nativeAdapters;
}
