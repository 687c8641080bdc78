import { StyleSheet } from "react-native";

import HorizontalScroller from "./HorizontalScroller";
import ItemTile from "./ItemTile";
import { useHasLargeText } from "../hooks/useHasLargeText";
import { spacing } from "../theme";

export default function ItemRail({ items, vendorId }) {
  const tileStyle = useHasLargeText() ? styles.wideTile : styles.tile;

  return (
    <HorizontalScroller>
      {items.map((item) => (
        <ItemTile key={item.id} item={item} vendorId={vendorId} style={tileStyle} />
      ))}
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  tile: { width: 152, marginEnd: spacing.xs },
  wideTile: { width: 230, marginEnd: spacing.xs },
});
