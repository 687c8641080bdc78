import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CatalogFilters, { LOW_STOCK_FILTER } from "./Catalog/CatalogFilters";
import EmptyCatalog from "./Catalog/EmptyCatalog";
import ItemCard from "./Catalog/ItemCard";
import StockSheet from "./Catalog/StockSheet";
import { useSheetSubject } from "./useSheetSubject";
import NoResults from "../../components/NoResults";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Skeleton from "../../components/Skeleton";
import StaffHeader from "../../components/StaffHeader";
import { useCategories } from "../../hooks/useCategories";
import { useCatalogSummary, useItems, useLiveStock, usePrefetchItem } from "../../hooks/useItems";
import { useOutlets } from "../../hooks/useOutlets";
import { useSearchText } from "../../hooks/useSearchText";
import { useSelectedOutletId } from "../../state/outlet";
import { spacing } from "../../theme";

export default function CatalogScreen() {
  const { t } = useTranslation("staff");
  const outletId = useSelectedOutletId();
  // A category id, `LOW_STOCK_FILTER`, or null for every item.
  const [filter, setFilter] = useState(null);
  const { typedText, setTypedText, searchText } = useSearchText();
  const stockSheet = useSheetSubject();
  const { data: outlets = [] } = useOutlets();
  const { data: categories = [] } = useCategories(outletId);
  const { data: summary } = useCatalogSummary(outletId);

  const findCategory = (id) => categories.find((category) => category.id === id);
  const filterParams = { categoryId: findCategory(filter)?.id, lowStock: filter === LOW_STOCK_FILTER || undefined };
  const query = useItems({ outletId, ...(searchText ? { q: searchText } : filterParams) });
  const shownOutlets = useMemo(() => outlets.filter(({ id }) => !outletId || id === outletId), [outlets, outletId]);
  const prefetchItem = usePrefetchItem();
  useLiveStock();

  function renderCategoryHeader(categoryId) {
    const category = findCategory(categoryId);
    const count = category ? category.itemCount : summary?.uncategorizedCount;
    const isWholeCategory = !searchText && !filterParams.lowStock;
    return (
      <SectionHeader
        title={category?.name ?? t(count === summary?.itemCount ? "catalog.allItems" : "catalog.otherItems")}
        caption={isWholeCategory && count > 0 && t("catalog.itemCount", { count })}
      />
    );
  }

  return (
    <Screen header={<StaffHeader />} scrollable={false}>
      <PagedList
        query={query}
        header={
          <CatalogFilters
            summary={summary}
            categories={categories}
            filter={filterParams.categoryId || filterParams.lowStock ? filter : null}
            onFilterChange={setFilter}
            searchText={typedText}
            onSearchTextChange={setTypedText}
          />
        }
        renderItem={({ item, index }) => (
          <View style={styles.entry}>
            {item.categoryId !== query.data[index - 1]?.categoryId && renderCategoryHeader(item.categoryId)}
            <ItemCard item={item} outlets={shownOutlets} onEditStock={stockSheet.openSheet} />
          </View>
        )}
        onItemVisible={prefetchItem}
        skeleton={<Skeleton cardHeights={[86, 86, 86, 86, 86]} />}
        empty={searchText ? <NoResults /> : <EmptyCatalog {...filterParams} onShowAll={() => setFilter(null)} />}
      />
      <StockSheet
        visible={stockSheet.isOpen}
        item={stockSheet.subject}
        outlets={shownOutlets}
        onClose={stockSheet.closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});
