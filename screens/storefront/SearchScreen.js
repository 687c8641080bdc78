import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ItemGrid, { getCellStyle, useColumnCount } from "./ItemGrid";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import GradientHeader from "../../components/GradientHeader";
import NoResults from "../../components/NoResults";
import Photo from "../../components/Photo";
import QueryFallback from "../../components/QueryFallback";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import SectionHeader from "../../components/SectionHeader";
import Text from "../../components/Text";
import { useSearchText } from "../../hooks/useSearchText";
import { useShopCategories, useShopSearch } from "../../hooks/useShopCatalog";
import { useStore } from "../../state/store";
import { spacing } from "../../theme";

function SearchResults({ searchText }) {
  const query = useShopSearch(searchText);
  if (query.isPaused && query.isPlaceholderData) return <QueryFallback query={query} />;
  return <ItemGrid query={query} empty={<NoResults />} />;
}

function CategoryGrid({ emptyTitle, onSelect }) {
  const { t } = useTranslation();
  const query = useShopCategories();
  const columnCount = useColumnCount();

  return (
    <ItemGrid
      query={query}
      header={query.data?.length > 0 && <SectionHeader title={t("shop.categories")} />}
      empty={<EmptyState illustration="search" title={emptyTitle} />}
      renderItem={({ item: category, index }) => (
        <Card onPress={() => onSelect(category.id)} style={[getCellStyle(index, columnCount), styles.category]}>
          <Photo url={category.photoUrl} style={styles.categoryPhoto} />
          <View style={styles.categoryCaption}>
            <Text variant="label" numberOfLines={2}>
              {category.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {t("common.itemCount", { count: category.itemCount })}
            </Text>
          </View>
        </Card>
      )}
    />
  );
}

/** `route.params.focusesInput` opens the keyboard on arrival. */
export default function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const { typedText, setTypedText, searchText } = useSearchText();
  const prompt = t("shop.searchIn", { storeName: useStore().name });

  useEffect(() => {
    if (route.params?.focusesInput) inputRef.current?.focus();
  }, [route.params]);

  return (
    <Screen
      scrollable={false}
      header={
        <GradientHeader>
          <SearchField ref={inputRef} value={typedText} onChangeText={setTypedText} placeholder={prompt} />
        </GradientHeader>
      }
    >
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <CategoryGrid emptyTitle={prompt} onSelect={(categoryId) => navigation.navigate("Category", { categoryId })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  category: { gap: 0, padding: 0, overflow: "hidden" },
  categoryPhoto: { width: "100%", aspectRatio: 1.4, borderRadius: 0 },
  categoryCaption: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
