import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "../../../components/Avatar";
import Card from "../../../components/Card";
import CountBadge from "../../../components/CountBadge";
import Text from "../../../components/Text";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { layout } from "../../../theme";
import { formatTimeAgo } from "../../../utils/elapsedTime";
import { describeOrder } from "../describeOrder";

export default function ThreadCard({ thread }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { text, senderType, createdAt } = thread.lastMessage;
  const isUnread = thread.unreadCount > 0;

  return (
    <Card style={layout.row} onPress={() => navigation.navigate("Chat", { orderId: thread.orderId })}>
      <Avatar name={thread.customerName} />
      <View style={styles.details}>
        <View style={layout.tightRow}>
          <Text variant="label" numberOfLines={1} style={layout.fill}>
            {thread.customerName}
          </Text>
          <Text variant="caption" color={isUnread ? "primaryDark" : "textMuted"} maxFontSizeMultiplier={1.3}>
            {formatTimeAgo(t, createdAt, currentTime)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {describeOrder(t, { number: thread.orderNumber, status: thread.orderStatus })}
        </Text>
        <View style={layout.tightRow}>
          <Text
            variant={isUnread ? "label" : "body"}
            color={isUnread ? "text" : "textMuted"}
            numberOfLines={1}
            style={layout.fill}
          >
            {senderType === "staff" ? t("chatInbox.ownPreview", { text }) : text}
          </Text>
          <CountBadge count={thread.unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
});
