import { useTranslation } from "react-i18next";

import Notice from "./Notice";
import { useFormatters } from "../hooks/useFormatters";
import { useIsOnline } from "../hooks/useIsOnline";

/** Says, while offline, when the cached data of `query` was fetched. */
export default function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();

  if (useIsOnline() || !query.dataUpdatedAt) return null;

  const day = formatDay(query.dataUpdatedAt);
  const time = formatTime(query.dataUpdatedAt) + (day === t("common.today") ? "" : ` (${day})`);
  return <Notice icon="cloud-offline-outline" message={t("common.offlineBanner", { time })} />;
}
