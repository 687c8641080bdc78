import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import Skeleton, { SkeletonBlock } from "../../../components/Skeleton";
import { layout, radii, sizes } from "../../../theme";

function OrderCardShape() {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <SkeletonBlock width="35%" height={22} />
        <SkeletonBlock width="20%" height={22} />
      </View>
      <SkeletonBlock width="75%" height={12} />
      <SkeletonBlock width="50%" height={sizes.chip} />
      <SkeletonBlock height={sizes.touchTarget} style={styles.button} />
    </Card>
  );
}

export default function OrderListSkeleton() {
  return (
    <Skeleton>
      <OrderCardShape />
      <OrderCardShape />
      <OrderCardShape />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full },
});
