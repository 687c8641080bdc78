import { createContext, use } from "react";

export const AdaptersContext = createContext(null);

/** @returns {typeof import("../adapters").nativeAdapters} the device services that the entry point handed in */
export function useAdapters() {
  return use(AdaptersContext);
}
