import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "./IconButton";
import { useReceivesAlerts, useUnreadAlertCount } from "../hooks/useAlerts";
import { useStaffUnreadMessageCount } from "../hooks/useChat";
import { usePermission } from "../state/store";
import { layout } from "../theme";

export default function StaffInboxButtons() {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const canChat = usePermission("reply_to_chat");
  const receivesAlerts = useReceivesAlerts();
  const unreadMessageCount = useStaffUnreadMessageCount();
  const unreadAlertCount = useUnreadAlertCount();

  return (
    <View style={layout.tightRow}>
      {canChat && (
        <IconButton
          variant="onPrimary"
          icon="chatbubble-ellipses-outline"
          label={t("chatInbox.title")}
          badgeCount={unreadMessageCount}
          onPress={() => navigation.navigate("ChatInbox")}
        />
      )}
      {receivesAlerts && (
        <IconButton
          variant="onPrimary"
          icon="notifications-outline"
          label={t("alerts.title")}
          badgeCount={unreadAlertCount}
          onPress={() => navigation.navigate("Alerts")}
        />
      )}
    </View>
  );
}
