import { t } from "i18next";
import { useMemo } from "react";

import { useCurrentLanguage } from "../state/language";
import { useStore } from "../state/store";
import { createFormatters } from "../utils/formatters";

/** Returns formatters for the current language, the store's currency, and `timeZone` or else the store's. */
export function useFormatters(timeZone) {
  // Nearly every row mounts this hook, and `useTranslation` copies the i18next instance on each mount.
  const language = useCurrentLanguage();
  const store = useStore();

  return useMemo(
    () => createFormatters({ t, language, store, timeZone: timeZone ?? store?.timeZone }),
    [language, store, timeZone],
  );
}
