import { useState } from "react";
import { useTranslation } from "react-i18next";

import CodeListScreen from "./CodeListScreen";
import PromoTicket from "./PromoTicket";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { usePromos } from "../../hooks/usePromos";

export default function PromosScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const [searchText, setSearchText] = useState("");
  const debouncedSearchText = useDebouncedValue(searchText);

  return (
    <CodeListScreen
      title={t("promos.title")}
      query={usePromos(debouncedSearchText)}
      isFiltered={debouncedSearchText !== ""}
      search={{ value: searchText, onChangeText: setSearchText, placeholder: t("promos.search") }}
      emptyState={{ illustration: "discounts", title: t("promos.emptyTitle"), message: t("promos.emptyMessage") }}
      createLabel={t("promos.new")}
      onCreate={() => navigation.navigate("PromoEditor")}
      renderItem={({ item }) => (
        <PromoTicket promo={item} onPress={() => navigation.navigate("Promo", { promoId: item.id })} />
      )}
    />
  );
}
