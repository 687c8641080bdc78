import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";
import { queryClient } from "../api/queryClient";
import { useErrorMessage } from "../hooks/useErrorMessage";
import { useMembership } from "../state/store";

// The other parts of a screen usually fail along with its main query.
const refetchFailedQueries = () =>
  queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.status === "error" });

/** What a query with no data shows: the offline, not-allowed or error state, or else `skeleton`. */
export default function QueryFallback({ query, skeleton = <Skeleton />, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isStaff = useMembership() !== null;

  if (query.isPaused) {
    return (
      <EmptyState illustration="offline" title={t("common.offlineTitle")} message={t("errors.network")} style={style} />
    );
  }
  if (!query.error) return skeleton;
  if (query.error.status === 403) {
    const message = isStaff ? t("team.forbiddenHint", { ns: "staff" }) : null;
    return <EmptyState illustration="forbidden" title={t("errors.forbidden")} message={message} style={style} />;
  }
  return (
    <EmptyState
      illustration={query.error.status === 404 ? "search" : "error"}
      title={t("common.errorTitle")}
      message={getErrorMessage(query.error)}
      actionLabel={t("common.retry")}
      actionIcon="refresh"
      onAction={refetchFailedQueries}
      style={style}
    />
  );
}
