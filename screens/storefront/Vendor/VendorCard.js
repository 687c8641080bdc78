import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import VendorFacts from "./VendorFacts";
import Card from "../../../components/Card";
import { useClosureMessage } from "../../../components/OutletNotice";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { layout, sizes, spacing } from "../../../theme";

export default function VendorCard({ vendor }) {
  const navigation = useNavigation();
  const closureMessage = useClosureMessage(vendor);
  const photoUrls = vendor.photoUrls.length > 0 ? vendor.photoUrls : [null];

  return (
    <Card onPress={() => navigation.navigate("Vendor", { vendorId: vendor.id })} style={styles.card}>
      <View style={[styles.photos, closureMessage && styles.closedPhotos]}>
        {photoUrls.map((url, index) => (
          <Photo key={index} url={url} large={photoUrls.length === 1} style={styles.photo} />
        ))}
      </View>
      <View style={styles.details}>
        <View style={layout.row}>
          {vendor.imageUrl && <Photo url={vendor.imageUrl} size={sizes.touchTarget} />}
          <View style={layout.fill}>
            <Text variant="heading">{vendor.name}</Text>
            <Text variant="caption" color={closureMessage ? "warning" : "textMuted"} numberOfLines={2}>
              {closureMessage || vendor.description || vendor.address}
            </Text>
          </View>
        </View>
        <VendorFacts vendor={vendor} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  photos: { flexDirection: "row", gap: 2 },
  closedPhotos: { opacity: 0.45 },
  photo: { flex: 1, height: 112, borderRadius: 0 },
  details: { gap: spacing.sm, padding: spacing.card },
});
