import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useStore } from "../state/store";
import { createFormatters } from "../utils/formatters";

/** Returns formatters for the current language, the store's currency, and `timeZone` or else the store's. */
export function useFormatters(timeZone) {
  const { t, i18n } = useTranslation();
  const store = useStore();
  const { language } = i18n;

  return useMemo(
    () => createFormatters({ t, language, store, timeZone: timeZone ?? store?.timeZone }),
    [t, language, store, timeZone],
  );
}
