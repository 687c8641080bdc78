import { useDeferredValue } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import HorizontalScroller from "./HorizontalScroller";
import ItemTile from "./ItemTile";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { spacing } from "../theme";

export default function ItemRail({ items, vendorId }) {
  const tileStyle = useHasLargeText() ? styles.wideTile : styles.tile;
  const visibleCount = Math.ceil(useWindowDimensions().width / tileStyle.width);
  // The tiles beyond the window's edge mount after the first frame.
  const mountedCount = useDeferredValue(items.length, visibleCount);

  return (
    <HorizontalScroller>
      {items.slice(0, mountedCount).map((item) => (
        <ItemTile key={item.id} item={item} vendorId={vendorId} style={tileStyle} />
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  tile: { width: 152, marginEnd: spacing.xs },
  wideTile: { width: 230, marginEnd: spacing.xs },
});
