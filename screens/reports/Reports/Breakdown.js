import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import ProgressBar from "../../../components/ProgressBar";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { layout } from "../../../theme";

export default function Breakdown({ title, groups }) {
  const { formatMoney, formatNumber } = useFormatters();
  const largestMinor = Math.max(1, ...groups.map((group) => group.amountMinor));

  return (
    <Card>
      <SectionHeader title={title} />
      {groups.map(({ name, amountMinor, qty }, index) => (
        <View key={index} accessible style={styles.group}>
          <View style={layout.spreadRow}>
            <Text style={layout.fill}>{qty ? `${formatNumber(qty)} × ${name}` : name}</Text>
            <Text variant="label">{formatMoney(amountMinor)}</Text>
          </View>
          <ProgressBar fraction={amountMinor / largestMinor} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
});
