import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ThreadCard from "./ChatInbox/ThreadCard";
import Chip from "../../components/Chip";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useChatThreads, useStaffUnreadMessageCount } from "../../hooks/useChat";
import { layout } from "../../theme";

export default function ChatInboxScreen() {
  const { t } = useTranslation("staff");
  const [showsUnreadOnly, setShowsUnreadOnly] = useState(false);
  const query = useChatThreads({ unread: showsUnreadOnly });
  const unreadCount = useStaffUnreadMessageCount();

  return (
    <Screen title={t("chatInbox.title")} scrollable={false}>
      <PagedList
        query={query}
        header={
          <View style={layout.wrappingRow}>
            <Chip label={t("chatInbox.all")} selected={!showsUnreadOnly} onPress={() => setShowsUnreadOnly(false)} />
            <Chip
              label={t("chatInbox.unread")}
              count={unreadCount}
              selected={showsUnreadOnly}
              onPress={() => setShowsUnreadOnly(true)}
            />
          </View>
        }
        renderItem={({ item }) => <ThreadCard thread={item} />}
        skeleton={<Skeleton cardHeights={[92, 92, 92, 92]} />}
        empty={
          showsUnreadOnly ? (
            <EmptyState
              illustration="success"
              title={t("chatInbox.allReadTitle")}
              message={t("chatInbox.allReadMessage")}
              actionLabel={t("chatInbox.showAll")}
              onAction={() => setShowsUnreadOnly(false)}
            />
          ) : (
            <EmptyState illustration="chat" title={t("chatInbox.emptyTitle")} message={t("chatInbox.emptyMessage")} />
          )
        }
      />
    </Screen>
  );
}
