import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";

export default function ItemSummary({ item }) {
  const { t } = useTranslation();
  const { mode, outlets } = useStore();
  const { formatMoney } = useFormatters();
  const vendor = mode === "multi" && outlets.find(({ id }) => id === item.outletId);
  const badges = [
    item.packSize && { label: item.packSize },
    item.durationMin && { icon: "time-outline", label: t("common.minutes", { minutes: item.durationMin }) },
    vendor && { icon: "storefront-outline", label: vendor.name },
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <View style={[layout.spreadRow, styles.titleRow]}>
        <Text variant="metric" role="heading" style={styles.name}>
          {item.name}
        </Text>
        <Text variant="metric" color="primaryDark">
          {formatMoney(item.priceMinor)}
        </Text>
      </View>
      {item.description ? <Text color="textMuted">{item.description}</Text> : null}
      {badges.length > 0 && (
        <View style={layout.wrappingRow}>
          {badges.map((badge) => (
            <Badge key={badge.label} tone="primary" {...badge} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { flexWrap: "wrap", alignItems: "flex-start", rowGap: 0, marginBottom: -spacing.xs },
  name: { flexGrow: 1, flexBasis: 180, minWidth: 0 },
});
