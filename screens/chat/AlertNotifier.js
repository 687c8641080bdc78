import { StackActions, useNavigation } from "@react-navigation/native";

import { showLinkToast } from "./showLinkToast";
import { useAlertDescription } from "./useAlertDescription";
import { invalidateOperations } from "../../api/queryClient";
import { useLiveEvent } from "../../hooks/useLiveEvents";

/** A `StackHost` overlay that announces each new staff alert, and keeps the alert inbox live. */
export default function AlertNotifier() {
  const navigation = useNavigation();
  const describeAlert = useAlertDescription();

  useLiveEvent("alert.created", (alert) => {
    const { icon, title, detail, route } = describeAlert(alert);
    invalidateOperations(["listAlerts", "getAlertUnreadCount"]);
    showLinkToast({
      id: `alert-${alert.orderId}`,
      icon,
      title,
      description: detail,
      onOpen: () => navigation.dispatch(StackActions.push(route.name, route.params)),
    });
  });

  return null;
}
