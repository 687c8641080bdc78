import { useLayoutEffect } from "react";

import { applyVariant, DEFAULT_VARIANT, useVariantStore } from "../locales/i18n";
import { useStore } from "../state/store";

/** Applies the string variants of the open store's `fulfillmentType`. Returns false until they are applied. */
export function useWorkspaceVariant() {
  const variant = useStore()?.fulfillmentType ?? DEFAULT_VARIANT;

  useLayoutEffect(() => {
    applyVariant(variant);
  }, [variant]);

  return useVariantStore((state) => state.variant === variant);
}
