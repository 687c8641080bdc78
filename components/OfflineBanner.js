import { useTranslation } from "react-i18next";

import Notice from "./Notice";
import { useFormatters } from "../hooks/useFormatters";
import { useIsOnline } from "../hooks/useIsOnline";

function CacheAgeNotice({ fetchedAt }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();

  const day = formatDay(fetchedAt);
  const time = formatTime(fetchedAt) + (day === t("common.today") ? "" : ` (${day})`);
  return <Notice icon="cloud-offline-outline" message={t("common.offlineBanner", { time })} />;
}

/** Says, while offline, when the cached data of `query` was fetched. */
export default function OfflineBanner({ query }) {
  if (useIsOnline() || !query.dataUpdatedAt) return null;
  return <CacheAgeNotice fetchedAt={query.dataUpdatedAt} />;
}
