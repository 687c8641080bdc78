import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "../../../components/Badge";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";
import { useDeliveryEstimate } from "../useDeliveryEstimate";

export default function VendorFacts({ vendor, style }) {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatters();
  const estimate = useDeliveryEstimate(vendor);
  const fee = vendor.deliveryFeeMinor > 0 ? formatMoney(vendor.deliveryFeeMinor) : t("order.free");

  return (
    <View style={[layout.wrappingRow, style]}>
      {estimate && <Badge tone="primary" icon="time-outline" label={estimate} />}
      <Badge label={`${t("order.deliveryFee")} · ${fee}`} />
      {vendor.distanceKm !== null && <Badge label={formatDistance(vendor.distanceKm)} />}
    </View>
  );
}
