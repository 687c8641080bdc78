import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";
import { useErrorMessage } from "../hooks/useErrorMessage";
import { useMembership } from "../state/store";

/** What a query with no data shows: the offline, not-allowed or error state, or else `skeleton`. */
export default function QueryFallback({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isStaff = useMembership() !== null;

  if (query.isPaused) {
    return <EmptyState illustration="offline" title={t("common.offlineTitle")} message={t("errors.network")} />;
  }
  if (!query.error) return skeleton;
  if (query.error.status === 403) {
    const message = isStaff ? t("team.forbiddenHint", { ns: "staff" }) : null;
    return <EmptyState illustration="forbidden" title={t("errors.forbidden")} message={message} />;
  }
  return (
    <EmptyState
      illustration={query.error.status === 404 ? "search" : "error"}
      title={t("common.errorTitle")}
      message={getErrorMessage(query.error)}
      actionLabel={t("common.retry")}
      actionIcon="refresh"
      onAction={() => query.refetch()}
    />
  );
}
