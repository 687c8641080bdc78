import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import Button from "../../../components/Button";
import ListRow from "../../../components/ListRow";
import Photo from "../../../components/Photo";
import RowGroup from "../../../components/RowGroup";
import Sheet from "../../../components/Sheet";
import Stepper from "../../../components/Stepper";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOrderAction } from "../../../hooks/useOrders";
import { sizes } from "../../../theme";

function LineEditForm({ order, line, replacement, onClose }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const editLine = useOrderAction("editOrderLine");
  const maxQty = replacement ? line.qty : line.qty - 1;
  const minQty = replacement || order.lines.length === 1 ? 1 : 0;
  const [qty, setQty] = useState(maxQty);

  const { name, photoUrl } = replacement ?? line;
  const priceMinor = Math.min(line.priceMinor, replacement?.priceMinor ?? Infinity);
  const reductionLabel = qty === 0 ? t("lineEdits.confirmRemoval") : t("lineEdits.confirmReduction", { qty });

  function finishEdit() {
    toast.success(t("lineEdits.saved"));
    onClose();
  }

  return (
    <>
      <Text color="textMuted" align="center">
        {t(replacement ? "lineEdits.replacementMessage" : "lineEdits.reductionMessage", {
          qty: line.qty,
          name: line.name,
        })}
      </Text>
      <RowGroup>
        <ListRow
          leading={<Photo url={photoUrl} size={sizes.touchTarget} />}
          title={name}
          subtitle={t("lineEdits.unitPrice", { price: formatMoney(priceMinor) })}
          trailing={<Stepper label={name} value={qty} min={minQty} max={maxQty} onChange={setQty} />}
        />
      </RowGroup>
      <Button
        label={replacement ? t("lineEdits.confirmReplacement") : reductionLabel}
        variant={qty === 0 ? "danger" : "primary"}
        loading={editLine.isPending}
        onPress={() =>
          editLine.mutate(
            { orderId: order.id, lineId: line.id, qty, replacementItemId: replacement?.id },
            { onSuccess: finishEdit },
          )
        }
      />
    </>
  );
}

export default function LineEditSheet({ visible, ...formProps }) {
  const { t } = useTranslation("staff");
  return (
    <Sheet
      visible={visible}
      title={t(formProps.replacement ? "lineEdits.replacementTitle" : "lineEdits.reductionTitle")}
      onClose={formProps.onClose}
    >
      <LineEditForm {...formProps} />
    </Sheet>
  );
}
