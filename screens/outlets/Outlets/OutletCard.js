import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import Photo from "../../../components/Photo";
import SplitRow from "../../../components/SplitRow";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOutletStatus } from "../../../hooks/useOutlets";
import { useStore } from "../../../state/store";
import { layout, sizes } from "../../../theme";

export default function OutletCard({ outlet }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const isVendor = useStore().mode === "multi";
  const { formatDistance, formatNumber } = useFormatters();
  const status = useOutletStatus(outlet);

  return (
    <Card onPress={() => navigation.navigate("Outlet", { outletId: outlet.id })}>
      <View style={layout.row}>
        {outlet.imageUrl ? (
          <Photo url={outlet.imageUrl} size={sizes.touchTarget} />
        ) : (
          <IconTile icon="storefront-outline" />
        )}
        <SplitRow trailing={<Badge label={status.label} tone={status.tone} />} style={layout.fill}>
          <Text variant="heading" numberOfLines={2}>
            {outlet.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {outlet.address}
          </Text>
        </SplitRow>
      </View>
      <View style={layout.wrappingRow}>
        <Badge icon="time-outline" label={status.description} />
        {isVendor ? (
          <Badge
            tone="primary"
            label={t("outlets.commissionFact", { percent: formatNumber(outlet.commissionRateBps / 100) })}
          />
        ) : (
          <Badge icon="locate-outline" label={formatDistance(outlet.deliveryRadiusKm)} />
        )}
      </View>
    </Card>
  );
}
