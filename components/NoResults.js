import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

export default function NoResults() {
  const { t } = useTranslation();
  return <EmptyState illustration="search" title={t("common.noResults")} message={t("common.noResultsHint")} />;
}
