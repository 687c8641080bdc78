import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "../../../state/adapters";
import { layout } from "../../../theme";

// Keeps the pins clear of the header's buttons, and of the panel that overlaps the map.
const MAP_PADDING = { top: 76, right: 56, bottom: 52, left: 56 };

export default function TrackingMap({ order, tracking, storeName }) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const { outlet, agent } = tracking ?? {};
  const address = { lat: order.addressLat, lon: order.addressLon };
  const origin = agent ?? outlet;
  const markers = [
    outlet && { id: "outlet", ...outlet, icon: "storefront", color: "text", label: storeName },
    { id: "address", ...address, icon: "home", color: "magenta", label: order.addressLine },
    agent && {
      id: "agent",
      lat: agent.lat,
      lon: agent.lon,
      icon: order.fulfillmentType === "visit" ? "person" : "bicycle",
      label: order.task?.agentName,
      highlighted: true,
    },
  ].filter(Boolean);

  return (
    <View style={layout.fill} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MapView
        accessibilityLabel={t("location.map")}
        markers={markers}
        lines={origin ? [{ id: "route", points: [origin, address], dotted: true }] : []}
        fitKey={`${markers.length}:${height}`}
        padding={{ ...MAP_PADDING, top: insets.top + MAP_PADDING.top }}
        style={layout.fill}
      />
    </View>
  );
}
