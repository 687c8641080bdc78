import { useState } from "react";
import { useTranslation } from "react-i18next";

import LineEditSheet from "./EditOrderLines/LineEditSheet";
import Button from "../../components/Button";
import ButtonRow from "../../components/ButtonRow";
import Card from "../../components/Card";
import ItemPickerSheet from "../../components/ItemPickerSheet";
import Notice from "../../components/Notice";
import OfflineBanner from "../../components/OfflineBanner";
import OrderLines from "../../components/order/OrderLines";
import OrderTotals from "../../components/order/OrderTotals";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useOrder } from "../../hooks/useOrders";

function EditableLines({ order }) {
  const { t } = useTranslation("staff");
  // `step` is "pick" while a replacement is being chosen, then "confirm".
  const [edit, setEdit] = useState({ step: null });
  const isEditable = order.staffActions.includes("edit_lines");
  const closeStep = (step) => setEdit((current) => (current.step === step ? { ...current, step: null } : current));

  return (
    <>
      <Notice
        tone="info"
        icon="information-circle-outline"
        message={t(isEditable ? "lineEdits.hint" : "lineEdits.locked")}
      />
      {order.lines.map((line) => (
        <Card key={line.id} role="group" aria-label={line.name}>
          <OrderLines lines={[line]} />
          {isEditable && (
            <ButtonRow balanced>
              <Button
                small
                variant="dangerOutline"
                label={t(line.qty > 1 ? "lineEdits.reduce" : "common.remove")}
                disabled={order.itemCount === 1}
                onPress={() => setEdit({ step: "confirm", line })}
              />
              <Button
                small
                variant="secondary"
                label={t("lineEdits.replace")}
                onPress={() => setEdit({ step: "pick", line })}
              />
            </ButtonRow>
          )}
        </Card>
      ))}
      <Card>
        <OrderTotals totals={order} />
      </Card>
      <ItemPickerSheet
        visible={edit.step === "pick"}
        title={t("lineEdits.chooseReplacement")}
        outletId={order.outletId}
        onSelect={(replacement) => setEdit({ step: "confirm", line: edit.line, replacement })}
        onClose={() => closeStep("pick")}
      />
      {edit.line && (
        <LineEditSheet
          visible={edit.step === "confirm"}
          order={order}
          line={edit.line}
          replacement={edit.replacement}
          onClose={() => closeStep("confirm")}
        />
      )}
    </>
  );
}

export default function EditOrderLinesScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const query = useOrder(route.params.orderId);

  return (
    <Screen
      title={t("orders.actions.edit_lines")}
      footer={query.data && <Button label={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <OfflineBanner query={query} />
      {query.data ? (
        <EditableLines order={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton cardHeights={[130, 130, 130]} />} />
      )}
    </Screen>
  );
}
