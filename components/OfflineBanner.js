import { useTranslation } from "react-i18next";

import Notice from "./Notice";
import { useFormatters } from "../hooks/useFormatters";
import { useIsOnline } from "../hooks/useIsOnline";

/** Says, while offline, when the cached data of `query` was fetched. */
export default function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  if (useIsOnline() || !query.dataUpdatedAt) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t("common.offlineBanner", { time: formatTime(query.dataUpdatedAt) })}
    />
  );
}
