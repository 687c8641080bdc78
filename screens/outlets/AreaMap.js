import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../state/adapters";
import { radii, spacing } from "../../theme";

/** The outlet's pin inside the circle that it serves. */
export default function AreaMap({ outlet: { lat, lon }, radiusKm }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();

  return (
    <MapView
      accessibilityLabel={t("location.map")}
      interactive={false}
      markers={[{ id: "outlet", lat, lon, icon: "storefront" }]}
      circle={{ lat, lon, radiusKm }}
      fitKey={`${lat}:${lon}:${radiusKm}`}
      padding={{ top: spacing.md, bottom: spacing.md }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radii.card },
});
