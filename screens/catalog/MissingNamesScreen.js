import { useTranslation } from "react-i18next";

import NamesSheet from "./NamesSheet";
import { useSheetSubject } from "./useSheetSubject";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import Photo from "../../components/Photo";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useCategories, useSaveCategory } from "../../hooks/useCategories";
import { useItems, useUpdateItem } from "../../hooks/useItems";
import { sizes } from "../../theme";
import { getLanguage } from "../../utils/languages";

/** Lists the categories and items that have no name in `lang`. */
export default function MissingNamesScreen({ navigation, route }) {
  const { t } = useTranslation("staff");
  const { lang } = route.params;
  const language = getLanguage(lang).englishName;
  const query = useItems({ missingLang: lang });
  const { data: categories = [] } = useCategories();
  const updateItem = useUpdateItem();
  const saveCategory = useSaveCategory();
  const sheet = useSheetSubject();

  const categoryEntries = categories
    .filter((category) => !category.names[lang])
    .map((category) => ({ ...category, isCategory: true }));

  function saveNames(names) {
    const { id, isCategory } = sheet.subject;
    if (isCategory) saveCategory.mutate({ categoryId: id, names }, { onSuccess: sheet.closeSheet });
    else updateItem.mutate({ itemId: id, names }, { onSuccess: sheet.closeSheet });
  }

  const renderEntry = ({ item: entry }) => (
    <RowGroup>
      <ListRow
        title={entry.name}
        subtitle={entry.isCategory ? t("itemEditor.category") : entry.packSize}
        icon={entry.isCategory && "albums-outline"}
        leading={<Photo url={entry.photoUrl} size={sizes.touchTarget} />}
        trailing={
          <Text variant="label" color="primaryDark">
            {t("languages.addName")}
          </Text>
        }
        onPress={() => sheet.openSheet(entry)}
      />
    </RowGroup>
  );

  return (
    <Screen title={t("languages.missingNames")} subtitle={language} scrollable={false}>
      <PagedList
        query={query}
        data={query.data && [...categoryEntries, ...query.data]}
        renderItem={renderEntry}
        empty={
          <EmptyState
            illustration="success"
            title={t("languages.completeTitle")}
            message={t("languages.completeMessage", { language })}
            actionLabel={t("common.done")}
            onAction={() => navigation.goBack()}
          />
        }
      />
      <NamesSheet
        visible={sheet.isOpen}
        title={sheet.subject?.name}
        names={sheet.subject?.names}
        langs={[lang]}
        loading={updateItem.isPending || saveCategory.isPending}
        onSubmit={saveNames}
        onClose={sheet.closeSheet}
      />
    </Screen>
  );
}
