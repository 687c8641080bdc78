import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import EmptyState from "./EmptyState";
import ListRow from "./ListRow";
import NoResults from "./NoResults";
import Photo from "./Photo";
import QueryFallback from "./QueryFallback";
import SearchField from "./SearchField";
import Sheet from "./Sheet";
import Text from "./Text";
import { useFormatters } from "../hooks/useFormatters";
import { useItems } from "../hooks/useItems";
import { useSearchText } from "../hooks/useSearchText";
import { layout, sizes } from "../theme";
import RowsSkeleton from "./RowsSkeleton";

const MAX_RESULT_COUNT = 30;

function ItemResults({ searchText, outletId, onSelect }) {
  const { t } = useTranslation("staff");
  const { formatMoney } = useFormatters();
  const query = useItems({ q: searchText, outletId, active: true, limit: MAX_RESULT_COUNT });

  if (!query.data) return <QueryFallback query={query} skeleton={<RowsSkeleton count={5} />} />;
  if (query.data.length === 0 && searchText) return <NoResults />;
  if (query.data.length === 0) {
    return <EmptyState illustration="catalog" title={t("catalog.emptyTitle")} message={t("itemPicker.emptyMessage")} />;
  }

  return (
    <View>
      {query.data.map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          subtitle={item.packSize}
          leading={<Photo url={item.photoUrl} size={sizes.touchTarget} />}
          trailing={<Text variant="label">{formatMoney(item.priceMinor)}</Text>}
          onPress={() => onSelect(item)}
        />
      ))}
      {query.hasNextPage && (
        <Text variant="caption" color="textMuted" align="center">
          {t("itemPicker.searchForMore")}
        </Text>
      )}
    </View>
  );
}

function ItemSearch(props) {
  const { t } = useTranslation("staff");
  const { height } = useWindowDimensions();
  const { typedText, setTypedText, searchText } = useSearchText();

  return (
    // The minimum height stops the sheet from resizing with each typed character.
    <View style={[layout.stack, { minHeight: height * 0.85 }]}>
      <SearchField value={typedText} onChangeText={setTypedText} placeholder={t("catalog.search")} />
      <ItemResults searchText={searchText} {...props} />
    </View>
  );
}

/** Asks for one visible item, sold at `outletId` if that is given. `onSelect` gets its `ItemSummary`. */
export default function ItemPickerSheet({ visible, title, outletId, onSelect, onClose }) {
  function selectItem(item) {
    onClose();
    onSelect(item);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <ItemSearch outletId={outletId} onSelect={selectItem} />
    </Sheet>
  );
}
