import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import Composer from "./Composer";
import MessageList from "./MessageList";
import OfflineBanner from "../../../components/OfflineBanner";
import QueryFallback from "../../../components/QueryFallback";
import Screen from "../../../components/Screen";
import Skeleton, { SkeletonBlock } from "../../../components/Skeleton";
import { useChatMessages, useChatOutbox } from "../../../hooks/useChat";
import { layout, sizes, spacing } from "../../../theme";
import { describeOrder } from "../describeOrder";

function ConversationSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width="62%" height={56} />
        <SkeletonBlock width="48%" height={56} style={styles.ownBlock} />
        <SkeletonBlock width="70%" height={76} />
      </Skeleton>
    </View>
  );
}

/**
 * The chat screen of both sides. `order` fills the subtitle once it has loaded, and `intro` precedes the messages.
 * The composer suggests `quickReplies` always, and `openingMessages` until the first message.
 */
export default function Conversation({
  orderId,
  order,
  intro,
  empty,
  quickReplies,
  openingMessages = quickReplies,
  ...headerProps
}) {
  const { t } = useTranslation();
  const query = useChatMessages(orderId);
  const savedMessages = query.data ?? [];
  const { unsentMessages, sendMessage, resendMessage } = useChatOutbox(orderId, savedMessages);
  const messages = [...unsentMessages, ...savedMessages];
  const subtitle = order && describeOrder(t, order);

  // The toast that `ChatNotifier` showed for this order would cover the newest messages.
  useEffect(() => {
    toast.dismiss(orderId);
  }, [orderId]);

  if (!query.data) {
    return (
      <Screen subtitle={subtitle} {...headerProps}>
        <QueryFallback query={query} skeleton={<ConversationSkeleton />} />
      </Screen>
    );
  }

  const isEmpty = messages.length === 0;
  return (
    <Screen
      scrollable={isEmpty}
      subtitle={subtitle}
      footer={<Composer quickReplies={isEmpty ? openingMessages : quickReplies} onSend={sendMessage} />}
      {...headerProps}
    >
      <View style={isEmpty ? layout.stack : styles.banner}>
        <OfflineBanner query={query} />
        {isEmpty && intro}
      </View>
      {isEmpty ? empty : <MessageList query={query} messages={messages} intro={intro} onResend={resendMessage} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  skeleton: { marginTop: "auto", paddingBottom: sizes.control },
  ownBlock: { alignSelf: "flex-end" },
});
