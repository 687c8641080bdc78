import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCustomerUnreadMessageCount } from "../../hooks/useChat";
import { colors, layout, radii, shadows, sizes, spacing } from "../../theme";
import CountBadge from "../CountBadge";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Text from "../Text";
import Touchable from "../Touchable";

const ICON = "chatbubble-ellipses-outline";

/** Opens the order's chat. `compact` leaves out the label, for a header that has a title. */
export default function HelpButton({ orderId, compact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useCustomerUnreadMessageCount(orderId);
  const openChat = () => navigation.navigate("Chat", { orderId });

  if (compact) return <IconButton icon={ICON} label={t("chat.help")} badgeCount={unreadCount} onPress={openChat} />;

  return (
    <Touchable onPress={openChat} style={[layout.tightRow, styles.button, shadows.raised]}>
      <Icon name={ICON} size={18} />
      <Text variant="label">{t("chat.help")}</Text>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  badge: { position: "absolute", top: -4, end: -4 },
});
