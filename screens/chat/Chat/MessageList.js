import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MessageBubble from "./MessageBubble";
import Badge from "../../../components/Badge";
import Spinner from "../../../components/Spinner";
import { useOwnSenderType } from "../../../hooks/useChat";
import { useFormatters } from "../../../hooks/useFormatters";
import { spacing } from "../../../theme";

const getMessageKey = (message) => message.clientMessageId;

/** Takes up the height by which the keyboard lifts the screen's footer, so that the newest message stays visible. */
function KeyboardSpacer() {
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -keyboardTranslation.value - bottomInset) }));
  return <Animated.View style={style} />;
}

/** Shows `messages`, which are newest first, from the bottom up. Scrolling to the top loads older pages of `query`. */
export default function MessageList({ query, messages, intro, onResend }) {
  const ownSenderType = useOwnSenderType();
  const { formatDay } = useFormatters();
  const listRef = useRef(null);
  const sendingMessageId = messages.find((message) => message.status === "sending")?.clientMessageId;

  useEffect(() => {
    if (sendingMessageId) listRef.current.scrollToOffset({ offset: 0 });
  }, [sendingMessageId]);

  function renderMessage({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const day = formatDay(message.createdAt);
    const startsDay = !previousMessage || formatDay(previousMessage.createdAt) !== day;
    return (
      <View style={previousMessage?.senderType === message.senderType ? styles.sameSender : styles.newSender}>
        {startsDay && <Badge label={day} style={styles.day} />}
        <MessageBubble message={message} isOwn={message.senderType === ownSenderType} onResend={onResend} />
      </View>
    );
  }

  // FlashList 2.0 cannot be inverted.
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : intro}
        ListFooterComponentStyle={styles.listStart}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  listStart: { flexGrow: 1 },
  sameSender: { paddingTop: spacing.xs },
  newSender: { paddingTop: spacing.md },
  day: { alignSelf: "center", marginVertical: spacing.md },
});
