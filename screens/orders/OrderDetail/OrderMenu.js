import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import ReasonSheet from "../../../components/ReasonSheet";
import Sheet from "../../../components/Sheet";
import { useOrderAction, useTaskAction } from "../../../hooks/useOrders";

/** The header button that opens the order's less frequent actions. */
export default function OrderMenu({ order }) {
  const { t } = useTranslation("staff");
  const [openSheetName, setOpenSheetName] = useState(null);
  const cancelOrder = useOrderAction("cancelOrder");
  const failTask = useTaskAction("failTask");
  const closeSheet = () => setOpenSheetName(null);

  const menuItems = [
    { action: "fail", icon: "alert-circle-outline", tone: "warning" },
    { action: "cancel", icon: "close-circle-outline", tone: "danger" },
  ].filter(({ action }) => order.staffActions.includes(action));

  return (
    <>
      {menuItems.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t("orders.moreActions")}
          onPress={() => setOpenSheetName("menu")}
        />
      )}
      <Sheet visible={openSheetName === "menu"} title={t("order.title", { number: order.number })} onClose={closeSheet}>
        <View>
          {menuItems.map(({ action, icon, tone }) => (
            <ListRow
              key={action}
              icon={icon}
              tone={tone}
              title={t(`orders.actions.${action}`)}
              onPress={() => setOpenSheetName(action)}
            />
          ))}
        </View>
      </Sheet>
      <ReasonSheet
        visible={openSheetName === "cancel"}
        {...t("orders.cancelSheet", { returnObjects: true })}
        loading={cancelOrder.isPending}
        onSubmit={(reason) => cancelOrder.mutate({ orderId: order.id, reason }, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      <ReasonSheet
        visible={openSheetName === "fail"}
        {...t("orders.failSheet", { returnObjects: true })}
        loading={failTask.isPending}
        onSubmit={(reason) => failTask.mutate({ taskId: order.task.id, reason }, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
