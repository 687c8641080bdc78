import { useTranslation } from "react-i18next";

import StoreCard, { STORE_CARD_HEIGHT } from "./FindStore/StoreCard";
import EmptyState from "../../components/EmptyState";
import GradientHeader from "../../components/GradientHeader";
import GradientTitleBar from "../../components/GradientTitleBar";
import NoResults from "../../components/NoResults";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import Skeleton from "../../components/Skeleton";
import { SkeletonPicture } from "../../components/SkeletonShapes";
import { useSearchText } from "../../hooks/useSearchText";
import { useStoreSearch } from "../../hooks/useStores";
import { openStorefront } from "../../state/workspace";

export default function FindStoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { typedText, setTypedText, searchText } = useSearchText();
  const query = useStoreSearch(searchText);

  function openStore(store) {
    navigation.popToTop();
    openStorefront(store.slug);
  }

  return (
    <Screen
      scrollable={false}
      header={
        <GradientHeader>
          <GradientTitleBar title={t("account.findStore")} />
          <SearchField value={typedText} onChangeText={setTypedText} placeholder={t("account.searchStores")} />
        </GradientHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={
          <Skeleton>
            {[0, 1, 2, 3].map((index) => (
              <SkeletonPicture key={index} height={STORE_CARD_HEIGHT} />
            ))}
          </Skeleton>
        }
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState illustration="other" title={t("shop.emptyTitle")} message={t("shop.emptyMessage")} />
          )
        }
        renderItem={({ item: store }) => <StoreCard store={store} onPress={() => openStore(store)} />}
      />
    </Screen>
  );
}
