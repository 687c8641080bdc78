import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";
import Notice from "./Notice";
import Skeleton from "./Skeleton";
import { queryClient } from "../api/queryClient";
import { useErrorMessage } from "../hooks/useErrorMessage";
import { useMembership } from "../state/store";

// The other parts of a screen usually fail along with its main query.
const refetchFailedQueries = () =>
  queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.status === "error" });

/** A one-line `QueryFallback`, for a section of a screen whose other sections stay usable. */
export function SectionFallback({ query, skeleton = null }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.isPaused) return <Notice tone="neutral" icon="cloud-offline-outline" message={t("errors.network")} />;
  if (!query.error) return skeleton;
  if (query.error.status === 403)
    return <Notice tone="neutral" icon="lock-closed-outline" message={t("errors.forbidden")} />;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      actionLabel={t("common.retry")}
      onPress={refetchFailedQueries}
    />
  );
}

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
    const message = isStaff ? t("team.forbiddenHint", { ns: "staff" }) : t("common.forbiddenHint");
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
