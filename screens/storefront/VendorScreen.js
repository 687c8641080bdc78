import { useState } from "react";
import { useTranslation } from "react-i18next";

import CategoryChips from "./CategoryChips";
import ItemGrid from "./ItemGrid";
import VendorFacts from "./Vendor/VendorFacts";
import VendorHeader from "./Vendor/VendorHeader";
import BrowsePrompt from "../../components/BrowsePrompt";
import OutletNotice from "../../components/OutletNotice";
import Screen from "../../components/Screen";
import { useCatalogOutlet, useShopItems } from "../../hooks/useShopCatalog";

export default function VendorScreen({ route }) {
  const { t } = useTranslation();
  const { vendorId } = route.params;
  const vendor = useCatalogOutlet(vendorId);
  const [categoryId, setCategoryId] = useState();
  const query = useShopItems({ vendorId, categoryId });

  if (!vendor) {
    return (
      <Screen>
        <BrowsePrompt illustration="marketplace" title={t("shop.unavailable")} />
      </Screen>
    );
  }

  return (
    <Screen header={<VendorHeader vendor={vendor} />} scrollable={false}>
      <ItemGrid
        query={query}
        vendorId={vendorId}
        header={
          <>
            <VendorFacts vendor={vendor} />
            <OutletNotice outlet={vendor} />
            <CategoryChips vendorId={vendorId} value={categoryId} onChange={setCategoryId} />
          </>
        }
      />
    </Screen>
  );
}
