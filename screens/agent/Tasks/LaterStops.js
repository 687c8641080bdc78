import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { colors, layout, radii } from "../../../theme";

function StopRow({ stop, stopNumber }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { task, contact } = stop;
  const { formatDayAndTime, formatMoney } = useFormatters(task.timeZone);
  const arrival =
    stop.atCustomer && task.slotStart
      ? formatDayAndTime(task.slotStart)
      : t("common.minutes", { minutes: stop.etaMin });
  const collectsCash = stop.type === "dropoff" && task.cashDueMinor > 0;

  return (
    <ListRow
      leading={
        <View style={[styles.number, layout.center]}>
          <Text variant="label" color="primaryDark" maxFontSizeMultiplier={1.2}>
            {stopNumber}
          </Text>
        </View>
      }
      title={t(`agent.stop.${stop.type}`, { number: task.orderNumber, context: task.kind })}
      subtitle={`${arrival} · ${contact.address}`}
      trailing={
        collectsCash ? <Badge tone="warning" icon="cash-outline" label={formatMoney(task.cashDueMinor)} /> : null
      }
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
    />
  );
}

/** Lists `stops` from the second one on, under the length of the whole route. */
export default function LaterStops({ stops }) {
  const { t } = useTranslation("staff");
  const { formatDistance } = useFormatters();
  const distance = formatDistance(stops.reduce((totalKm, stop) => totalKm + (stop.distanceKm ?? 0), 0));

  return (
    <>
      <SectionHeader title={t("agent.then")} caption={t("agent.routeLength", { distance })} />
      <RowGroup>
        {stops.slice(1).map((stop, index) => (
          <StopRow key={`${stop.taskId}-${stop.type}`} stop={stop} stopNumber={index + 2} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  number: { width: 34, height: 34, borderRadius: radii.full, backgroundColor: colors.primaryTint },
});
