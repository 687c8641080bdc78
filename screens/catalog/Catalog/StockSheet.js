import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Sheet from "../../../components/Sheet";
import { useUpdateStock } from "../../../hooks/useItems";
import { listSellingOutlets } from "../stock";
import StockRows from "../StockRows";
import { useStockEdits } from "../useStockEdits";

function StockForm({ item, outlets, onSaved }) {
  const { t } = useTranslation("staff");
  const edits = useStockEdits(item);
  const updateStock = useUpdateStock();

  function saveStock() {
    const changes = edits.listChanges(outlets, item.trackStock);
    updateStock.mutate({ itemId: item.id, changes }, { onSuccess: onSaved, onError: edits.handleSaveError });
  }

  return (
    <>
      <Card>
        <StockRows outlets={outlets} trackStock={item.trackStock} edits={edits} />
      </Card>
      <Button label={t("stock.save")} loading={updateStock.isPending} onPress={saveStock} />
    </>
  );
}

export default function StockSheet({ visible, item, outlets, onClose }) {
  if (!item) return null;
  return (
    <Sheet visible={visible} title={item.name} onClose={onClose}>
      <StockForm key={item.id} item={item} outlets={listSellingOutlets(outlets, item.outletId)} onSaved={onClose} />
    </Sheet>
  );
}
