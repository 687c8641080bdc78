import { useTranslation } from "react-i18next";

import ItemForm from "./ItemEditor/ItemForm";
import QueryScreen from "../../components/QueryScreen";
import { SkeletonFields, SkeletonPicture, SkeletonRows } from "../../components/SkeletonShapes";
import { useItem } from "../../hooks/useItems";
import { useOutlets } from "../../hooks/useOutlets";

export default function ItemEditorScreen({ route }) {
  const { t } = useTranslation("staff");
  const { itemId, categoryId } = route.params ?? {};
  const itemQuery = useItem(itemId);
  const outletsQuery = useOutlets();

  const pendingQuery = (itemId ? [itemQuery, outletsQuery] : [outletsQuery]).find((query) => !query.data);

  if (pendingQuery) {
    return (
      <QueryScreen query={pendingQuery} title={t(itemId ? "itemEditor.editTitle" : "itemEditor.newTitle")}>
        <SkeletonPicture width={96} height={96} />
        <SkeletonFields count={2} />
        <SkeletonRows count={3} />
        <SkeletonRows count={2} />
      </QueryScreen>
    );
  }
  return <ItemForm item={itemQuery.data} outlets={outletsQuery.data} initialCategoryId={categoryId} />;
}
