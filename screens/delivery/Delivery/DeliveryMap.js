import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import DeferredMap from "./DeferredMap";
import DeliveryToolbar from "./DeliveryToolbar";
import TaskSheet from "./TaskSheet";
import { useMapFrame } from "./useMapFrame";
import { getInitials } from "../../../components/Avatar";
import IconButton from "../../../components/IconButton";
import Illustration from "../../../components/Illustration";
import { useAgentTrails, useUnresolvedTasks } from "../../../hooks/useAgents";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useOutlets } from "../../../hooks/useOutlets";
import { useSelectedOutletId } from "../../../state/outlet";
import { colors, layout } from "../../../theme";
import { getDisplayName } from "../../../utils/displayName";
import { formatElapsedTime } from "../../../utils/elapsedTime";
import { isHeadingToCustomer, isPositionStale } from "../../../utils/tasks";

const SHEET_HEIGHT_RATIO = 0.41;
const TOOLBAR_CLEARANCE = 84;
const MINUTE_MS = 60_000;

/** Returns each located agent's trail, and a dotted line from the agent to the next stop of each of their tasks. */
function listLines(locatedAgents, trails, tasks) {
  return locatedAgents.flatMap((agent) => [
    ...trails.filter((trail) => trail.agentId === agent.id).map(({ points }) => ({ id: `trail-${agent.id}`, points })),
    ...tasks
      .filter((task) => task.agentId === agent.id)
      .map((task) => ({
        id: `task-${task.id}`,
        points: [agent.position, isHeadingToCustomer(task) ? task.customer : task.outlet],
        dotted: true,
      })),
  ]);
}

export default function DeliveryMap({ agentsQuery, chips, onOpenAgent }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const currentTime = useCurrentTime();
  const outletId = useSelectedOutletId();
  const tasksQuery = useUnresolvedTasks(outletId);
  const { data: outlets = [] } = useOutlets();
  const { data: trails = [] } = useAgentTrails(outletId);
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);

  const tasks = (tasksQuery.data ?? []).filter((task) => task.status !== "failed");
  const { data: agents = [] } = agentsQuery;
  const locatedAgents = agents.filter((agent) => agent.position);
  const shownOutlets = outlets.filter((outlet) => (outletId ? outlet.id === outletId : outlet.active));
  const frame = useMapFrame({ outlets: shownOutlets, tasks, agents: locatedAgents });
  const markers = [
    ...shownOutlets.map(({ id, lat, lon, name }) => ({
      id,
      lat,
      lon,
      icon: "storefront",
      color: "text",
      label: name,
      onPress: () => frame.frameOutlet(id),
    })),
    ...tasks.map(({ id, customer, orderId, orderNumber }) => ({
      id,
      lat: customer.lat,
      lon: customer.lon,
      icon: "home",
      color: "magenta",
      label: t("order.title", { number: orderNumber }),
      onPress: () => navigation.navigate("OrderDetail", { orderId }),
    })),
    ...locatedAgents.map(({ position, ...agent }) => ({
      id: agent.id,
      lat: position.lat,
      lon: position.lon,
      initials: getInitials(getDisplayName(agent)),
      caption:
        currentTime - Date.parse(position.at) < MINUTE_MS
          ? t("delivery.now")
          : formatElapsedTime(t, position.at, currentTime),
      color: isPositionStale(position, currentTime) ? "neutral" : "primary",
      label: getDisplayName(agent),
      onPress: () => onOpenAgent(agent.id),
    })),
  ];

  return (
    <View style={[layout.fill, styles.container]}>
      {markers.length > 0 && (
        <DeferredMap
          markers={markers}
          lines={listLines(locatedAgents, trails, tasks)}
          {...frame.mapProps}
          padding={{ top: insets.top + TOOLBAR_CLEARANCE }}
          bottomInset={sheetHeight}
          accessibilityLabel={t("delivery.mapLabel")}
          style={StyleSheet.absoluteFill}
        />
      )}
      {markers.length === 0 && (
        <View style={[StyleSheet.absoluteFill, layout.center, { bottom: sheetHeight }]}>
          <Illustration name="map" />
        </View>
      )}
      <DeliveryToolbar
        chips={chips}
        action={<IconButton icon="scan-outline" label={t("delivery.fitMap")} onPress={frame.frameEverything} />}
      />
      <TaskSheet query={tasksQuery} agents={agents} restingHeight={sheetHeight} currentTime={currentTime} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", backgroundColor: colors.neutralTint },
});
