import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useFormatters } from "../../../hooks/useFormatters";

export default function OutletSettingsLinks({ outlet }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { formatDistance, formatMoney } = useFormatters();
  const { id: outletId, hours, deliveryFeeMinor, minOrderMinor } = outlet;

  const areaDetails = [
    formatDistance(outlet.deliveryRadiusKm),
    deliveryFeeMinor > 0 ? t("outlets.feeFact", { fee: formatMoney(deliveryFeeMinor) }) : t("outlets.noFeeFact"),
    minOrderMinor > 0 && t("outlets.minimumFact", { minimum: formatMoney(minOrderMinor) }),
  ];
  const hoursDetails = [
    hours
      ? t("outlets.openDayCount", { count: new Set(hours.map(({ weekday }) => weekday)).size })
      : t("hours.alwaysOpen"),
    t("outlets.hoursFact", { minutes: outlet.slotLengthMin }),
  ];

  return (
    <RowGroup>
      <ListRow
        icon="location-outline"
        title={t("outlets.details")}
        subtitle={outlet.address}
        onPress={() => navigation.navigate("OutletEditor", { outletId })}
      />
      <ListRow
        icon="bicycle-outline"
        title={t("outlets.delivery")}
        subtitle={areaDetails.filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("OutletArea", { outletId })}
      />
      <ListRow
        icon="time-outline"
        title={t("outlets.hours")}
        subtitle={hoursDetails.join(" · ")}
        onPress={() => navigation.navigate("OutletHours", { outletId })}
      />
    </RowGroup>
  );
}
