import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import ButtonRow from "../../../components/ButtonRow";
import Card from "../../../components/Card";
import Text from "../../../components/Text";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useAdapters } from "../../../state/adapters";
import { layout, spacing } from "../../../theme";
import { openDirections } from "../../../utils/directions";
import { calculateDistanceKm } from "../../../utils/distance";
import { isTaskLate } from "../../../utils/tasks";

export default function NextStopCard({ stop, position }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { MapView } = useAdapters();
  const { task, contact } = stop;
  const { formatDayAndTime, formatDistance, formatTime } = useFormatters(task.timeZone);
  const isLate = isTaskLate(task, useCurrentTime());

  const stopPin = stop.atCustomer ? { icon: "home", color: "magenta" } : { icon: "storefront", color: "text" };
  const agentIcon = task.fulfillmentType === "visit" ? "person" : "bicycle";
  const markers = [
    { id: "stop", lat: contact.lat, lon: contact.lon, label: contact.name, ...stopPin },
    position && { id: "agent", lat: position.lat, lon: position.lon, icon: agentIcon, label: t("agent.yourPosition") },
  ].filter(Boolean);
  const summaryParts = [
    t(`agent.stop.${stop.type}`, { number: task.orderNumber, context: task.kind }),
    contact.name,
    position && formatDistance(calculateDistanceKm(position, contact)),
    position && !task.slotStart && stop.etaMin > 0 && t("common.minutes", { minutes: stop.etaMin }),
  ];

  return (
    <Card style={styles.card}>
      <MapView
        markers={markers}
        lines={position ? [{ id: "leg", points: [position, contact], dotted: true }] : []}
        fitKey={[task.id, stop.type, stop.etaMin, markers.length].join()}
        padding={{ top: spacing.lg, bottom: spacing.lg }}
        interactive={false}
        accessibilityLabel={t("agent.nextStopMap")}
        style={styles.map}
      />
      <View style={styles.body}>
        <View style={layout.wrappingRow}>
          <Text variant="title" style={styles.address}>
            {contact.address}
          </Text>
          <Badge
            tone={isLate ? "danger" : "info"}
            label={task.slotStart ? formatDayAndTime(task.slotStart) : t("agent.by", { time: formatTime(task.dueAt) })}
          />
        </View>
        <Text variant="caption" color="textMuted">
          {summaryParts.filter(Boolean).join(" · ")}
        </Text>
        <ButtonRow style={styles.actions}>
          <Button
            small
            variant="secondary"
            label={t("agent.details")}
            onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
          />
          <Button small icon="navigate" label={t("agent.navigate")} onPress={() => openDirections(contact)} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  map: { height: 150 },
  body: { gap: spacing.xs, padding: spacing.card },
  address: { flexGrow: 1, flexBasis: 180 },
  actions: { marginTop: spacing.sm },
});
