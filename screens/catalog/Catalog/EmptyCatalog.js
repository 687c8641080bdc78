import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import { usePermission } from "../../../state/store";
import { spacing } from "../../../theme";

export default function EmptyCatalog({ categoryId, lowStock, onShowAll }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const canAddItems = usePermission("manage_catalog");

  if (lowStock) {
    return (
      <EmptyState
        illustration="success"
        title={t("catalog.noLowStockTitle")}
        message={t("catalog.noLowStockMessage")}
        actionLabel={t("catalog.showAll")}
        onAction={onShowAll}
      />
    );
  }

  return (
    <View>
      <EmptyState
        illustration="catalog"
        title={t(categoryId ? "catalog.emptyCategoryTitle" : "catalog.emptyTitle")}
        message={t(canAddItems ? "catalog.emptyMessage" : "catalog.emptyManagerMessage")}
        actionLabel={t("catalog.addItem")}
        actionIcon="add"
        onAction={canAddItems ? () => navigation.navigate("ItemEditor", { categoryId }) : undefined}
        style={styles.emptyState}
      />
      {canAddItems && (
        <Button variant="link" label={t("catalog.importFile")} onPress={() => navigation.navigate("CatalogImport")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingBottom: spacing.sm },
});
