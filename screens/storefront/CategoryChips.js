import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Chip from "../../components/Chip";
import HorizontalScroller from "../../components/HorizontalScroller";
import { useShopCategories } from "../../hooks/useShopCatalog";
import { sizes } from "../../theme";

/** Selects a category id, or undefined for all items. The selected chip scrolls into view. */
export default function CategoryChips({ vendorId, value, onChange }) {
  const { t } = useTranslation();
  const { data: categories = [] } = useShopCategories(vendorId);
  const scrollerRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const selectedOffset = offsetsById[value];

  useEffect(() => {
    if (selectedOffset) scrollerRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.control) });
  }, [selectedOffset]);

  if (categories.length <= 1) return null;

  return (
    <HorizontalScroller ref={scrollerRef}>
      <Chip label={t("shop.all")} selected={value === undefined} onPress={() => onChange(undefined)} />
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === value}
          onPress={() => onChange(id)}
          onLayout={({ nativeEvent }) => setOffsetsById((offsets) => ({ ...offsets, [id]: nativeEvent.layout.x }))}
        />
      ))}
    </HorizontalScroller>
  );
}
