import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import AlertCard from "./Alerts/AlertCard";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useAlerts, useMarkAlertsRead } from "../../hooks/useAlerts";

export default function AlertsScreen() {
  const { t } = useTranslation("staff");
  const query = useAlerts();
  const isFocused = useIsFocused();
  const markAlertsRead = useMarkAlertsRead();
  const newestUnreadId = query.data?.find((alert) => !alert.read)?.id;

  useEffect(() => {
    if (newestUnreadId && isFocused) markAlertsRead(newestUnreadId);
  }, [newestUnreadId, isFocused, markAlertsRead]);

  return (
    <Screen title={t("alerts.title")} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <AlertCard alert={item} />}
        skeleton={<Skeleton cardHeights={[110, 110, 110]} />}
        empty={<EmptyState illustration="bell" title={t("alerts.emptyTitle")} message={t("alerts.emptyMessage")} />}
      />
    </Screen>
  );
}
