import { useIsFocused } from "@react-navigation/native";
import { openBrowserAsync } from "expo-web-browser";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/EmptyState";
import InboxMessageCard from "../../components/InboxMessageCard";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useFormatters } from "../../hooks/useFormatters";
import { useInboxMessages, useMarkInboxRead } from "../../hooks/useInbox";
import { useStore } from "../../state/store";
import { parseStoreLink } from "../../utils/storeLinks";

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const { formatDayAndTime } = useFormatters();
  const isFocused = useIsFocused();
  const query = useInboxMessages();
  const markInboxRead = useMarkInboxRead();
  const latestUnreadId = query.data?.find((message) => !message.readAt)?.id;

  useEffect(() => {
    if (isFocused && latestUnreadId) markInboxRead(latestUnreadId);
  }, [isFocused, latestUnreadId, markInboxRead]);

  function openLink(url) {
    const { route } = parseStoreLink(url);
    if (route) navigation.navigate(route.name, route.params);
    else openBrowserAsync(url);
  }

  return (
    <Screen title={t("inbox.title")} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item: message }) => (
          <InboxMessageCard
            title={message.title}
            body={message.body}
            timeText={formatDayAndTime(message.createdAt)}
            isUnread={!message.readAt}
            hasLink={Boolean(message.linkUrl)}
            onPress={() => openLink(message.linkUrl)}
          />
        )}
        skeleton={<Skeleton cardHeights={[128, 128, 128]} />}
        empty={
          <EmptyState
            illustration="bell"
            title={t("inbox.emptyTitle")}
            message={t("inbox.emptyMessage", { storeName: store.name })}
            actionLabel={t("inbox.shopNow")}
            onAction={() => navigation.popTo("Tabs", { screen: "Shop" })}
          />
        }
      />
    </Screen>
  );
}
