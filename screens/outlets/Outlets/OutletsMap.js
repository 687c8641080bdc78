import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "../../../state/adapters";
import { radii } from "../../../theme";

export default function OutletsMap({ outlets }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const markers = outlets.map(({ id, lat, lon, name, active }) => ({
    id,
    lat,
    lon,
    icon: "storefront",
    label: name,
    color: active ? "primary" : "neutral",
  }));

  return (
    <MapView
      accessibilityLabel={t("location.map")}
      interactive={false}
      markers={markers}
      fitKey={markers.map(({ lat, lon }) => [lat, lon]).join()}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radii.card },
});
