import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

/** An `EmptyState` whose action returns the customer to the shop. */
export default function BrowsePrompt(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      message={t("shop.browseHint")}
      actionLabel={t("shop.browse")}
      onAction={() => navigation.popTo("Tabs", { screen: "Shop" })}
      {...props}
    />
  );
}
