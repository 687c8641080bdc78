import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import Notice from "../Notice";

/** Says why a quote `query` failed or may be outdated. It offers a retry unless the server refused the request. */
export default function QuoteErrorNotice({ query }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t("common.offlineTitle")} />;
  if (!query.error) return null;

  const isRefused = query.error.status < 500;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      actionLabel={t("common.retry")}
      onPress={isRefused ? undefined : () => query.refetch()}
    />
  );
}
