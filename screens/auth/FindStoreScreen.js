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
  const { t } = useTranslation("staff");
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  const query = useStoreSearch(searchText);

  function openStore(store) {
    navigation.popToTop();
    openStorefront(store.slug);
  }

  return (
    <Screen title={t("findStore.title")} scrollable={false}>
      <PagedList
        query={query}
        header={<SearchField value={typedText} onChangeText={setTypedText} placeholder={t("findStore.search")} />}
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState illustration="other" title={t("findStore.emptyTitle")} message={t("findStore.emptyMessage")} />
          )
        }
        renderItem={({ item: store }) => (
          <RowGroup>
            <ListRow
              leading={<Photo url={store.logoUrl} businessType={store.businessType} size={56} />}
              title={store.name}
              subtitle={`${t(`businessTypes.${store.businessType}`)} · ${store.address}`}
              onPress={() => openStore(store)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
