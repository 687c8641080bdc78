import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CatalogMenu from "./CatalogMenu";
import Button from "../../../components/Button";
import Chip from "../../../components/Chip";
import HorizontalScroller from "../../../components/HorizontalScroller";
import IconButton from "../../../components/IconButton";
import SearchField from "../../../components/SearchField";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { usePermission } from "../../../state/store";
import { layout } from "../../../theme";

export const LOW_STOCK_FILTER = "lowStock";

function AddButton({ onPress }) {
  const { t } = useTranslation("staff");
  const buttonProps = { variant: "primary", icon: "add", label: t("catalog.add"), onPress };
  return useHasLargeText() ? <IconButton {...buttonProps} /> : <Button small {...buttonProps} />;
}

export default function CatalogFilters({
  summary,
  categories,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const canManageCatalog = usePermission("manage_catalog");
  const isLowStock = filter === LOW_STOCK_FILTER;
  const hasLowStockFilter = isLowStock || summary?.lowStockCount > 0;
  const hasFilters = hasLowStockFilter || categories.length > 0;

  const renderChip = (value, label, count) => (
    <Chip key={value} label={label} count={count} selected={value === filter} onPress={() => onFilterChange(value)} />
  );

  return (
    <>
      <View style={layout.tightRow}>
        <SearchField
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={summary?.itemCount > 1 ? t("catalog.searchCount", summary) : t("catalog.search")}
          style={layout.fill}
        />
        {canManageCatalog && (
          <AddButton onPress={() => navigation.navigate("ItemEditor", { categoryId: isLowStock ? null : filter })} />
        )}
      </View>
      {!searchText && (
        <HorizontalScroller>
          {canManageCatalog && <CatalogMenu hasLabel={!hasFilters} />}
          {hasFilters && renderChip(null, t("catalog.all"))}
          {hasLowStockFilter && renderChip(LOW_STOCK_FILTER, t("catalog.lowStock"), summary?.lowStockCount)}
          {categories.map((category) => renderChip(category.id, category.name))}
        </HorizontalScroller>
      )}
    </>
  );
}
