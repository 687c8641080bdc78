import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "../../../components/Chip";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import Spinner from "../../../components/Spinner";
import { useCsvExport } from "../../../hooks/useCsvExport";
import { usePermission, useStore } from "../../../state/store";

export default function CatalogMenu({ hasLabel }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const isAdmin = usePermission("manage_store");
  const catalogExport = useCsvExport();
  const fileName = `${useStore().slug}-catalog.csv`;
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  function openScreen(name) {
    closeMenu();
    navigation.navigate(name);
  }

  return (
    <>
      <Chip
        icon="ellipsis-horizontal"
        label={hasLabel && t("catalog.manage")}
        aria-label={t("catalog.manage")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t("catalog.manage")} onClose={closeMenu}>
        <View>
          {isAdmin && (
            <ListRow
              icon="albums-outline"
              title={t("categories.title")}
              subtitle={t("categories.menuHint")}
              onPress={() => openScreen("Categories")}
            />
          )}
          <ListRow
            icon="cloud-upload-outline"
            title={t("catalogImport.title")}
            subtitle={t("catalogImport.menuHint")}
            onPress={() => openScreen("CatalogImport")}
          />
          <ListRow
            icon="download-outline"
            title={t("catalog.export")}
            subtitle={t("catalog.exportHint")}
            disabled={catalogExport.isPending}
            trailing={catalogExport.isPending ? <Spinner /> : undefined}
            onPress={() => catalogExport.mutate({ operationId: "exportItems", fileName }, { onSuccess: closeMenu })}
          />
        </View>
      </Sheet>
    </>
  );
}
