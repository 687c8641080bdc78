import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "../../../components/Button";
import Chip from "../../../components/Chip";
import HorizontalScroller from "../../../components/HorizontalScroller";
import SearchField from "../../../components/SearchField";
import { useStore } from "../../../state/store";
import { layout } from "../../../theme";
import { ENDED_STATUSES, OPEN_STATUSES } from "../../../utils/orders";

/** The `listOrders` parameters of each filter chip. */
export const ORDER_FILTERS = {
  open: { status: OPEN_STATUSES },
  placed: { status: ["placed"] },
  accepted: { status: ["accepted"] },
  ready: { status: ["ready"] },
  out_for_delivery: { status: ["out_for_delivery"] },
  late: { late: true },
  delivered: { status: ["delivered"] },
  cancelled: { status: ENDED_STATUSES },
  all: {},
};
const LABEL_KEYS = { open: "orders.open", placed: "orders.new", late: "orders.late", all: "orders.all" };

const FilterChip = memo(function FilterChip({ name, onSelect, ...chipProps }) {
  return <Chip onPress={() => onSelect(name)} {...chipProps} />;
});

export default function OrderFilters({ dashboard, filterName, onFilterChange, searchText, onSearchTextChange }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { fulfillmentType } = useStore();
  const [isSearching, setIsSearching] = useState(false);
  const counts = {
    ...dashboard?.openOrderCountsByStatus,
    open: dashboard?.openOrderCount,
    late: dashboard?.lateOrderCount,
  };

  function closeSearch() {
    setIsSearching(false);
    onSearchTextChange("");
  }

  if (isSearching) {
    return (
      <View style={layout.tightRow}>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t("orders.searchPlaceholder")}
          style={layout.fill}
        />
        <Button variant="link" label={t("common.cancel")} onPress={closeSearch} />
      </View>
    );
  }

  return (
    <HorizontalScroller>
      <Chip icon="search-outline" aria-label={t("orders.search")} onPress={() => setIsSearching(true)} />
      <Chip
        icon="calendar-outline"
        aria-label={t("schedule.title")}
        label={fulfillmentType === "delivery" ? undefined : t("schedule.title")}
        onPress={() => navigation.navigate("Schedule")}
      />
      {Object.keys(ORDER_FILTERS).map((name) => (
        <FilterChip
          key={name}
          name={name}
          label={t(LABEL_KEYS[name] ?? `order.${name}`)}
          count={counts[name]}
          selected={name === filterName}
          onSelect={onFilterChange}
        />
      ))}
    </HorizontalScroller>
  );
}
