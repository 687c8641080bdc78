import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import LastOrderCard from "./LastOrderCard";
import ItemRail from "../../../components/ItemRail";
import SectionHeader from "../../../components/SectionHeader";
import { useOrderedItems } from "../../../hooks/useShopCatalog";

export default function OrderAgainRail() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items = [] } = useOrderedItems();

  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("shop.orderAgain")}
        actionLabel={t("shop.seeAll")}
        onAction={() => navigation.navigate("Orders")}
      />
      <LastOrderCard />
      <ItemRail items={items} />
    </>
  );
}
