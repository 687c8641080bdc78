import GiftCardEditorScreen from "./GiftCardEditorScreen";
import GiftCardScreen from "./GiftCardScreen";
import GiftCardsScreen from "./GiftCardsScreen";
import PromoEditorScreen from "./PromoEditorScreen";
import PromoScreen from "./PromoScreen";
import PromosScreen from "./PromosScreen";

export const promotionScreens = {
  Promos: PromosScreen,
  Promo: PromoScreen,
  PromoEditor: PromoEditorScreen,
  GiftCards: GiftCardsScreen,
  GiftCard: GiftCardScreen,
  GiftCardEditor: GiftCardEditorScreen,
};
