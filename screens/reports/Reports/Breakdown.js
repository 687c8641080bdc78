import { StyleSheet, View } from "react-native";

import Card from "../../../components/Card";
import ProgressBar from "../../../components/ProgressBar";
import SectionHeader from "../../../components/SectionHeader";
import SplitRow from "../../../components/SplitRow";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";

export default function Breakdown({ title, groups }) {
  const { formatMoney, formatNumber } = useFormatters();
  const largestMinor = Math.max(1, ...groups.map((group) => group.amountMinor));

  return (
    <Card>
      <SectionHeader title={title} />
      {groups.map(({ name, amountMinor, qty }, index) => (
        <View key={index} accessible style={styles.group}>
          <SplitRow trailing={<Text variant="label">{formatMoney(amountMinor)}</Text>}>
            <Text>{qty ? `${formatNumber(qty)} × ${name}` : name}</Text>
          </SplitRow>
          <ProgressBar fraction={amountMinor / largestMinor} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
});
