import { useTranslation } from "react-i18next";

import CartBar, { CART_BAR_CLEARANCE } from "./CartBar";
import { EmptyCatalog } from "./ItemGrid";
import CategoryRail from "./Shop/CategoryRail";
import DashboardNotice from "./Shop/DashboardNotice";
import OpenOrderCard from "./Shop/OpenOrderCard";
import OrderAgainRail from "./Shop/OrderAgainRail";
import ShopHeader from "./Shop/ShopHeader";
import VendorCard from "./Vendor/VendorCard";
import BannerCarousel from "../../components/BannerCarousel";
import { OutsideAreaNotice } from "../../components/OutletNotice";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import Skeleton from "../../components/Skeleton";
import { SkeletonCoverCards } from "../../components/SkeletonShapes";
import { useVendorPreviews } from "../../hooks/useShopCatalog";
import { useStore } from "../../state/store";

/** The Shop tab of a multi-vendor store: the vendors that have items and cover the customer's address. */
export default function MarketplaceScreen() {
  const { t } = useTranslation();
  const { outlets } = useStore();
  const query = useVendorPreviews();
  const previewsById = new Map(query.data?.map((preview) => [preview.id, preview]));
  const vendors = outlets
    .filter(({ id, coversAddress }) => coversAddress && previewsById.has(id))
    .map((outlet) => ({ ...outlet, ...previewsById.get(outlet.id) }));

  return (
    <Screen header={<ShopHeader />} scrollable={false}>
      <PagedList
        query={query}
        data={vendors}
        header={
          <>
            <DashboardNotice />
            {outlets[0]?.coversAddress === false && <OutsideAreaNotice />}
            <OpenOrderCard />
            <BannerCarousel />
            <CategoryRail />
            <OrderAgainRail />
            {vendors.length > 0 && <SectionHeader title={t("shop.vendors")} />}
          </>
        }
        renderItem={({ item }) => <VendorCard vendor={item} />}
        skeleton={
          <Skeleton>
            <SkeletonCoverCards count={3} coverHeight={112} />
          </Skeleton>
        }
        empty={<EmptyCatalog />}
        bottomPadding={CART_BAR_CLEARANCE}
      />
      <CartBar />
    </Screen>
  );
}
