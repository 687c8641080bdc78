import { useTranslation } from "react-i18next";

import ItemGrid from "./ItemGrid";
import CategoryRail from "./Shop/CategoryRail";
import DashboardNotice from "./Shop/DashboardNotice";
import OpenOrderCard from "./Shop/OpenOrderCard";
import OrderAgainRail from "./Shop/OrderAgainRail";
import ShopHeader from "./Shop/ShopHeader";
import { queryClient } from "../../api/queryClient";
import BannerCarousel from "../../components/BannerCarousel";
import OutletNotice from "../../components/OutletNotice";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { useCatalogOutlet, useShopItems } from "../../hooks/useShopCatalog";
import { useStore } from "../../state/store";

// Pulling the list refreshes the banners, categories and opening status too.
const refetchScreen = () => queryClient.refetchQueries({ type: "active" });

export default function ShopScreen() {
  const { t } = useTranslation();
  const { kind } = useStore();
  const outlet = useCatalogOutlet();
  const query = useShopItems();

  return (
    <Screen header={<ShopHeader />} scrollable={false}>
      <ItemGrid
        query={{ ...query, refetch: refetchScreen }}
        header={
          <>
            <DashboardNotice />
            <OutletNotice outlet={outlet} />
            <OpenOrderCard />
            <BannerCarousel />
            <CategoryRail />
            <OrderAgainRail />
            {query.data?.length > 0 && (
              <SectionHeader title={t(kind === "service" ? "shop.services" : "shop.allItems")} />
            )}
          </>
        }
      />
    </Screen>
  );
}
