import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with dividers between them. It renders nothing when every row is left out. */
export default function RowGroup({ children, style }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;

  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
