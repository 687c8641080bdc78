import { useTranslation } from "react-i18next";

import ItemGrid from "./ItemGrid";
import ItemGridSkeleton from "./ItemGridSkeleton";
import CategoryRail from "./Shop/CategoryRail";
import DashboardNotice from "./Shop/DashboardNotice";
import OpenOrderCard from "./Shop/OpenOrderCard";
import OrderAgainRail from "./Shop/OrderAgainRail";
import ShopHeader from "./Shop/ShopHeader";
import ShopSkeleton from "./Shop/ShopSkeleton";
import { queryClient } from "../../api/queryClient";
import BannerCarousel from "../../components/BannerCarousel";
import OutletNotice from "../../components/OutletNotice";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { useCatalogOutlet, useShopCategories, useShopItems } from "../../hooks/useShopCatalog";

// Pulling the list refreshes the banners, categories and opening status too.
const refetchScreen = () => queryClient.refetchQueries({ type: "active" });

export default function ShopScreen() {
  const { t } = useTranslation();
  const outlet = useCatalogOutlet();
  const query = useShopItems();
  const areCategoriesLoading = useShopCategories().isLoading;

  return (
    <Screen header={<ShopHeader />} scrollable={false}>
      <ItemGrid
        query={query}
        onRefresh={refetchScreen}
        skeleton={areCategoriesLoading ? <ShopSkeleton /> : <ItemGridSkeleton />}
        header={
          <>
            <DashboardNotice />
            <OutletNotice outlet={outlet} />
            <OpenOrderCard />
            <BannerCarousel />
            <CategoryRail />
            <OrderAgainRail />
            {query.data?.length > 0 && <SectionHeader title={t("shop.allItems")} />}
          </>
        }
      />
    </Screen>
  );
}
