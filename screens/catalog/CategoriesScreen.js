import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import CategorySheet from "./CategorySheet";
import { useSheetSubject } from "./useSheetSubject";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import PagedList from "../../components/PagedList";
import Photo from "../../components/Photo";
import Screen from "../../components/Screen";
import {
  useCategories,
  useDeleteCategory,
  usePublishedCategories,
  useReorderCategories,
} from "../../hooks/useCategories";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { showAlertSheet } from "../../state/alertSheet";
import { layout, sizes, spacing } from "../../theme";

export default function CategoriesScreen() {
  const { t } = useTranslation("staff");
  const query = useCategories();
  const { data: publishedCategories } = usePublishedCategories();
  const reorderCategories = useReorderCategories();
  const deleteCategory = useDeleteCategory();
  const sheet = useSheetSubject();
  const hasLargeText = useHasLargeText();
  const categories = reorderCategories.isPending ? reorderCategories.variables : query.data;

  function moveCategory(index, targetIndex) {
    const reordered = [...categories];
    reordered.splice(targetIndex, 0, ...reordered.splice(index, 1));
    reorderCategories.mutate(reordered);
  }

  async function confirmDeletion(category) {
    sheet.closeSheet();
    const isConfirmed = await showAlertSheet({
      title: t("categories.deleteTitle", { name: category.name }),
      message: t("categories.deleteMessage", { count: category.itemCount }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (isConfirmed) deleteCategory.mutate(category.id);
  }

  const renderCategory = ({ item: category, index }) => (
    <Card style={[styles.card, hasLargeText && styles.stackedCard]}>
      <ListRow
        leading={
          <Photo url={publishedCategories?.find(({ id }) => id === category.id)?.photoUrl} size={sizes.touchTarget} />
        }
        title={category.name}
        subtitle={t("catalog.itemCount", { count: category.itemCount })}
        trailing={false}
        onPress={() => sheet.openSheet(category)}
        style={hasLargeText ? styles.wideRow : layout.fill}
      />
      <IconButton
        variant="tint"
        icon="arrow-up"
        label={t("categories.moveUp", { name: category.name })}
        disabled={index === 0}
        onPress={() => moveCategory(index, index - 1)}
      />
      <IconButton
        variant="tint"
        icon="arrow-down"
        label={t("categories.moveDown", { name: category.name })}
        disabled={index === categories.length - 1}
        onPress={() => moveCategory(index, index + 1)}
      />
    </Card>
  );

  return (
    <Screen
      title={t("categories.title")}
      subtitle={t("categories.subtitle")}
      scrollable={false}
      footer={
        query.data?.length > 0 && (
          <Button icon="add" label={t("categories.add")} onPress={() => sheet.openSheet(null)} />
        )
      }
    >
      <PagedList
        query={query}
        data={categories}
        renderItem={renderCategory}
        empty={
          <EmptyState
            illustration="catalog"
            title={t("categories.emptyTitle")}
            message={t("categories.emptyMessage")}
            actionLabel={t("categories.add")}
            actionIcon="add"
            onAction={() => sheet.openSheet(null)}
          />
        }
      />
      <CategorySheet visible={sheet.isOpen} category={sheet.subject} onClose={sheet.closeSheet}>
        {sheet.subject && (
          <Button variant="dangerLink" label={t("categories.delete")} onPress={() => confirmDeletion(sheet.subject)} />
        )}
      </CategorySheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: 0 },
  stackedCard: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0, paddingBottom: spacing.md },
  wideRow: { width: "100%" },
});
