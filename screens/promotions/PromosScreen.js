import { useTranslation } from "react-i18next";

import CodeListScreen from "./CodeListScreen";
import PromoTicket from "./PromoTicket";
import { usePromos } from "../../hooks/usePromos";
import { useSearchText } from "../../hooks/useSearchText";

export default function PromosScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { typedText, setTypedText, searchText } = useSearchText();

  return (
    <CodeListScreen
      title={t("promos.title")}
      query={usePromos(searchText)}
      isFiltered={searchText !== ""}
      search={{ value: typedText, onChangeText: setTypedText, placeholder: t("promos.search") }}
      emptyState={{ illustration: "discounts", title: t("promos.emptyTitle"), message: t("promos.emptyMessage") }}
      createLabel={t("promos.new")}
      onCreate={() => navigation.navigate("PromoEditor")}
      renderItem={({ item }) => (
        <PromoTicket promo={item} onPress={() => navigation.navigate("Promo", { promoId: item.id })} />
      )}
    />
  );
}
