import { View } from "react-native";

import Card from "../../../components/Card";
import GradientHeader from "../../../components/GradientHeader";
import GradientTitleBar from "../../../components/GradientTitleBar";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { layout, shadows } from "../../../theme";

export default function VendorHeader({ vendor }) {
  const store = useStore();

  return (
    <GradientHeader
      card={
        <Card style={shadows.raised}>
          <View style={layout.row}>
            <Photo url={vendor.imageUrl} size={64} />
            <View style={layout.fill}>
              <Text variant="title" role="heading" numberOfLines={2}>
                {vendor.name}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {vendor.description || vendor.address}
              </Text>
            </View>
          </View>
        </Card>
      }
    >
      <GradientTitleBar title={store.name} />
    </GradientHeader>
  );
}
