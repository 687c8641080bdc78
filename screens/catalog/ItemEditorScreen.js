import ItemForm from "./ItemEditor/ItemForm";
import QueryScreen from "../../components/QueryScreen";
import { useItem } from "../../hooks/useItems";
import { useOutlets } from "../../hooks/useOutlets";

export default function ItemEditorScreen({ route }) {
  const { itemId, categoryId } = route.params ?? {};
  const itemQuery = useItem(itemId);
  const outletsQuery = useOutlets();

  if (itemId && !itemQuery.data) return <QueryScreen query={itemQuery} />;
  if (!outletsQuery.data) return <QueryScreen query={outletsQuery} />;
  return <ItemForm item={itemQuery.data} outlets={outletsQuery.data} initialCategoryId={categoryId} />;
}
