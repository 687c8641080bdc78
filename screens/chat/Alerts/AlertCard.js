import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import Text from "../../../components/Text";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { layout } from "../../../theme";
import { formatTimeAgo } from "../../../utils/elapsedTime";
import { useAlertDescription } from "../useAlertDescription";

export default function AlertCard({ alert }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const describeAlert = useAlertDescription();
  const { icon, tone, title, detail, message, route } = describeAlert(alert);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate(route.name, route.params)}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.details}>
        <Text variant="label">{title}</Text>
        {detail ? <Text>{detail}</Text> : null}
        <Text color="textMuted">{message}</Text>
        <View style={[layout.tightRow, styles.footer]}>
          <Text variant="caption" color="textMuted" style={layout.fill}>
            {`${alert.params.outletName} · ${formatTimeAgo(t, alert.createdAt, currentTime)}`}
          </Text>
          {!alert.read && <Badge tone="primary" label={t("alerts.new")} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  details: { flex: 1, gap: 2 },
  footer: { minHeight: 25 },
});
