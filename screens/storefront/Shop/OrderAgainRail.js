import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import LastOrderCard from "./LastOrderCard";
import HorizontalScroller from "../../../components/HorizontalScroller";
import ItemTile from "../../../components/ItemTile";
import SectionHeader from "../../../components/SectionHeader";
import { useOrderedItems } from "../../../hooks/useShopCatalog";
import { spacing } from "../../../theme";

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
      <HorizontalScroller>
        {items.map((item) => (
          <ItemTile key={item.id} item={item} style={styles.tile} />
        ))}
      </HorizontalScroller>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 156, marginEnd: spacing.xs },
});
