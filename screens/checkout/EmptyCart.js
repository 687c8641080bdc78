import { useTranslation } from "react-i18next";

import BrowsePrompt from "../../components/BrowsePrompt";
import Screen from "../../components/Screen";

export default function EmptyCart() {
  const { t } = useTranslation();

  return (
    <Screen avoidsKeyboard={false} title={t("shop.cart")}>
      <BrowsePrompt illustration="retail" title={t("shop.emptyCart")} />
    </Screen>
  );
}
