import { useTranslation } from "react-i18next";

import ItemRail from "../../../components/ItemRail";
import SectionHeader from "../../../components/SectionHeader";
import { useShopItems } from "../../../hooks/useShopCatalog";
import { findOwningOutletId } from "../../../utils/cartLines";

const MAX_SUGGESTION_COUNT = 8;

/** Items of the cart's outlet that are not among `lines`. */
export default function SuggestedItems({ lines }) {
  const { t } = useTranslation();
  const vendorId = findOwningOutletId(lines);
  // A refetch would request every page that the shop has loaded.
  const { data: items = [] } = useShopItems({ vendorId }, { refetchOnMount: false });
  const suggestedItems = items.filter(({ id, soldOut }) => !soldOut && !lines.some(({ itemId }) => itemId === id));

  if (suggestedItems.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("website.related")} />
      <ItemRail items={suggestedItems.slice(0, MAX_SUGGESTION_COUNT)} vendorId={vendorId} />
    </>
  );
}
