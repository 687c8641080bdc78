import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";

export default function EmptyCart() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t("shop.cart")}>
      <EmptyState
        illustration="retail"
        title={t("shop.emptyCart")}
        message={t("shop.browseHint")}
        actionLabel={t("shop.browse")}
        onAction={() => navigation.popTo("Tabs", { screen: "Shop" })}
      />
    </Screen>
  );
}
