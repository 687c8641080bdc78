import { useTranslation } from "react-i18next";

import CategoryChips from "./CategoryChips";
import ItemGrid from "./ItemGrid";
import Screen from "../../components/Screen";
import { useShopCategories, useShopItems } from "../../hooks/useShopCatalog";

export default function CategoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const category = useShopCategories().data?.find(({ id }) => id === categoryId);
  const query = useShopItems({ categoryId });

  return (
    <Screen title={categoryId ? category?.name : t("shop.allItems")} scrollable={false}>
      <ItemGrid
        query={query}
        header={<CategoryChips value={categoryId} onChange={(id) => navigation.setParams({ categoryId: id })} />}
      />
    </Screen>
  );
}
