import { useTranslation } from "react-i18next";

import CodeListScreen from "./CodeListScreen";
import GiftCardRow from "./GiftCards/GiftCardRow";
import { useGiftCards } from "../../hooks/useGiftCards";
import { useSearchText } from "../../hooks/useSearchText";

export default function GiftCardsScreen({ navigation }) {
  const { t } = useTranslation("staff");
  const { typedText, setTypedText, searchText } = useSearchText();

  return (
    <CodeListScreen
      title={t("giftCards.title")}
      query={useGiftCards(searchText)}
      isFiltered={searchText !== ""}
      search={{ value: typedText, onChangeText: setTypedText, placeholder: t("giftCards.search") }}
      emptyState={{
        illustration: "gift_cards",
        title: t("giftCards.emptyTitle"),
        message: t("giftCards.emptyMessage"),
      }}
      createLabel={t("giftCards.new")}
      onCreate={() => navigation.navigate("GiftCardEditor")}
      renderItem={({ item }) => (
        <GiftCardRow giftCard={item} onPress={() => navigation.navigate("GiftCard", { giftCardId: item.id })} />
      )}
    />
  );
}
