import { useCategories } from "../../hooks/useCategories";
import { useCatalogSummary, useItems } from "../../hooks/useItems";
import { useSelectedOutletId } from "../../state/outlet";

/** Loads what the Catalog tab opens with, which also makes it readable offline before its first visit. */
export default function CatalogPrefetcher() {
  const outletId = useSelectedOutletId();
  useItems({ outletId });
  useCategories(outletId);
  useCatalogSummary(outletId);
  return null;
}
