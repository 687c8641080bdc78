import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import NoResults from "../../components/NoResults";
import PagedList from "../../components/PagedList";
import Photo from "../../components/Photo";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useStoreSearch } from "../../hooks/useStores";
import { openStorefront } from "../../state/workspace";

export default function FindStoreScreen({ navigation }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  const query = useStoreSearch(searchText);

  function openStore(store) {
    navigation.popToTop();
    openStorefront(store.slug);
  }

  return (
    <Screen title={t("account.findStore")} scrollable={false}>
      <PagedList
        query={query}
        header={<SearchField value={typedText} onChangeText={setTypedText} placeholder={t("account.searchStores")} />}
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState illustration="other" title={t("shop.emptyTitle")} message={t("shop.emptyMessage")} />
          )
        }
        renderItem={({ item: store }) => (
          <RowGroup>
            <ListRow
              leading={<Photo url={store.logoUrl} businessType={store.businessType} size={56} />}
              title={store.name}
              subtitle={store.address}
              onPress={() => openStore(store)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
