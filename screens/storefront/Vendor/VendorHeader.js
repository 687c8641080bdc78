import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "../../../components/Card";
import GradientHeader from "../../../components/GradientHeader";
import IconButton from "../../../components/IconButton";
import Photo from "../../../components/Photo";
import Text from "../../../components/Text";
import { useStore } from "../../../state/store";
import { layout, shadows } from "../../../theme";

export default function VendorHeader({ vendor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <View style={layout.row}>
        <IconButton
          icon="arrow-back"
          variant="onPrimary"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text variant="heading" color="onPrimary" numberOfLines={1} style={layout.fill}>
          {store.name}
        </Text>
      </View>
    </GradientHeader>
  );
}
