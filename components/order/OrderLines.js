import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { layout, sizes } from "../../theme";
import { describeItemSize } from "../../utils/cartLines";
import Photo from "../Photo";
import Text from "../Text";

export default function OrderLines({ lines }) {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatters();
  const hasLargeText = useHasLargeText();

  return lines.map((line) => {
    const details = [describeItemSize(t, line), ...line.options.map(({ names }) => formatName(names))]
      .filter(Boolean)
      .join(" · ");
    return (
      <View key={line.id} style={[layout.row, styles.line]}>
        <Photo url={line.photoUrl} size={sizes.touchTarget} />
        <View style={[styles.details, hasLargeText && styles.wideDetails]}>
          <Text variant="label">{`${line.qty} × ${formatName(line.names)}`}</Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
          {line.note ? (
            <Text variant="caption" color="warning">
              {line.note}
            </Text>
          ) : null}
        </View>
        <Text variant="label">{formatMoney(line.totalMinor)}</Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  details: { flexGrow: 1, flexBasis: 120 },
  wideDetails: { flexBasis: "70%" },
});
