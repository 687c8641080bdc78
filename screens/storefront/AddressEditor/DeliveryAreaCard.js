import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import HorizontalScroller from "../../../components/HorizontalScroller";
import ListRow from "../../../components/ListRow";
import SectionHeader from "../../../components/SectionHeader";
import { useFormatters } from "../../../hooks/useFormatters";
import { useAdapters } from "../../../state/adapters";
import { useStore } from "../../../state/store";
import { spacing } from "../../../theme";

const MAX_OUTLET_COUNT = 20;
const MAP_PADDING = { top: spacing.lg, right: spacing.lg, bottom: spacing.lg, left: spacing.lg };

/** The radius that each outlet serves, on a map. */
export default function DeliveryAreaCard() {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { formatDistance } = useFormatters();
  const { outlets } = useStore();
  const [selectedId, setSelectedId] = useState(null);
  const outlet = outlets.find(({ id }) => id === selectedId) ?? outlets[0];

  if (!outlet) return null;

  const { lat, lon, deliveryRadiusKm: radiusKm } = outlet;
  return (
    <>
      <SectionHeader title={t("location.deliveryArea")} style={styles.header} />
      {outlets.length > 1 && (
        <HorizontalScroller>
          {outlets.slice(0, MAX_OUTLET_COUNT).map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === outlet.id} onPress={() => setSelectedId(id)} />
          ))}
        </HorizontalScroller>
      )}
      <Card style={styles.card}>
        <MapView
          accessibilityLabel={t("location.deliveryArea")}
          interactive={false}
          markers={[{ id: outlet.id, lat, lon, icon: "storefront" }]}
          circle={{ lat, lon, radiusKm }}
          fitKey={outlet.id}
          padding={MAP_PADDING}
          style={styles.map}
        />
        <ListRow
          title={outlet.name}
          subtitle={outlet.address}
          trailing={<Badge tone="primary" icon="radio-button-on" label={formatDistance(radiusKm)} />}
          style={styles.caption}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  card: { gap: 0, padding: 0, overflow: "hidden" },
  map: { height: 260 },
  caption: { paddingHorizontal: spacing.card },
});
