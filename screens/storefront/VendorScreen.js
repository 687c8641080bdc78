import { useState } from "react";

import CategoryChips from "./CategoryChips";
import ItemGrid from "./ItemGrid";
import VendorFacts from "./Vendor/VendorFacts";
import VendorHeader from "./Vendor/VendorHeader";
import OutletNotice from "../../components/OutletNotice";
import Screen from "../../components/Screen";
import { useCatalogOutlet, useShopItems } from "../../hooks/useShopCatalog";

export default function VendorScreen({ route }) {
  const { vendorId } = route.params;
  const vendor = useCatalogOutlet(vendorId);
  const [categoryId, setCategoryId] = useState();
  const query = useShopItems({ vendorId, categoryId });

  if (!vendor) {
    return (
      <Screen>
        <OutletNotice />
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
