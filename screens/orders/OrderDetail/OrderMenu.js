import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import RefundSheet from "../../../components/order/RefundSheet";
import ReasonSheet from "../../../components/ReasonSheet";
import Sheet from "../../../components/Sheet";
import { useOrderAction, useTaskAction } from "../../../hooks/useOrders";
import { useReceipt } from "../../../hooks/useReceipt";

function MenuSheets({ order, openSheetName, onChangeSheet }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { printReceipt, shareReceipt } = useReceipt(order);
  const cancelOrder = useOrderAction("cancelOrder");
  const failTask = useTaskAction("failTask");
  const closeSheet = () => onChangeSheet(null);

  const isAllowed = (action) => order.staffActions.includes(action);
  const openLineEditor = () => navigation.navigate("EditOrderLines", { orderId: order.id });
  // An item without `onPress` opens the sheet that has its name.
  const menuItems = [
    isAllowed("edit_lines") && { name: "edit_lines", icon: "swap-horizontal-outline", onPress: openLineEditor },
    { name: "print", icon: "print-outline", onPress: printReceipt },
    { name: "share", icon: "share-outline", onPress: shareReceipt },
    isAllowed("refund") && { name: "refund", icon: "arrow-undo-outline" },
    isAllowed("fail") && { name: "fail", icon: "alert-circle-outline", tone: "warning" },
    isAllowed("cancel") && { name: "cancel", icon: "close-circle-outline", tone: "danger" },
  ].filter(Boolean);

  function selectItem({ name, onPress }) {
    onChangeSheet(onPress ? null : name);
    onPress?.();
  }

  return (
    <>
      <Sheet
        visible={openSheetName === "menu"}
        title={t("orders.title", { number: order.number })}
        onClose={closeSheet}
      >
        <View>
          {menuItems.map((item) => (
            <ListRow
              key={item.name}
              icon={item.icon}
              tone={item.tone}
              title={t(`orders.actions.${item.name}`)}
              onPress={() => selectItem(item)}
            />
          ))}
        </View>
      </Sheet>
      <RefundSheet order={order} visible={openSheetName === "refund"} onClose={closeSheet} />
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

/** The header button that opens the order's less frequent actions. Their sheets mount on its first press. */
export default function OrderMenu({ order }) {
  const { t } = useTranslation("staff");
  const [hasOpened, setHasOpened] = useState(false);
  const [openSheetName, setOpenSheetName] = useState(null);

  function openMenu() {
    setHasOpened(true);
    setOpenSheetName("menu");
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t("orders.moreActions")} onPress={openMenu} />
      {hasOpened && <MenuSheets order={order} openSheetName={openSheetName} onChangeSheet={setOpenSheetName} />}
    </>
  );
}
