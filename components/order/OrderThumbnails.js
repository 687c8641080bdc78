import { StyleSheet, View } from "react-native";

import { sizes } from "../../theme";
import Photo from "../Photo";

/** The first photos of an order. It fills its row, and shows as many as fit. */
export default function OrderThumbnails({ photoUrls, style }) {
  return (
    <View style={[styles.row, style]}>
      {(photoUrls.length > 0 ? photoUrls : [null]).map((url, index) => (
        <Photo key={index} url={url} size={sizes.chip} style={styles.photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 6, height: sizes.chip, overflow: "hidden" },
  photo: { borderRadius: 11 },
});
