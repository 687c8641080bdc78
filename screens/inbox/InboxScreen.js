import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import InboxMessage from "./Inbox/InboxMessage";
import BrowsePrompt from "../../components/BrowsePrompt";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { SkeletonCoverCards } from "../../components/SkeletonShapes";
import { useInboxMessages, useMarkInboxRead } from "../../hooks/useInbox";
import { useStore } from "../../state/store";

export default function InboxScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const isFocused = useIsFocused();
  const query = useInboxMessages();
  const markInboxRead = useMarkInboxRead();
  const latestUnreadId = query.data?.find((message) => !message.readAt)?.id;

  useEffect(() => {
    if (isFocused && latestUnreadId) markInboxRead(latestUnreadId);
  }, [isFocused, latestUnreadId, markInboxRead]);

  return (
    <Screen title={t("inbox.title")} scrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <InboxMessage message={item} />}
        skeleton={
          <Skeleton>
            <SkeletonCoverCards count={3} coverHeight={100} />
          </Skeleton>
        }
        empty={
          <BrowsePrompt
            illustration="bell"
            title={t("inbox.emptyTitle")}
            message={t("inbox.emptyMessage", { storeName: store.name })}
            actionLabel={t("inbox.shopNow")}
          />
        }
      />
    </Screen>
  );
}
