import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/useFormatters";
import { useStore } from "../../state/store";
import { layout, sizes } from "../../theme";
import { localizeName } from "../../utils/languages";
import Photo from "../Photo";
import Text from "../Text";

export default function OrderLines({ lines }) {
  const { t, i18n } = useTranslation();
  const { defaultLang } = useStore();
  const { formatMoney } = useFormatters();
  const getName = ({ names }) => localizeName(names, i18n.language, defaultLang);

  return lines.map((line) => {
    const duration = line.durationMin && t("common.minutes", { minutes: line.durationMin });
    const details = [line.packSize, duration, ...line.options.map(getName)].filter(Boolean).join(" · ");
    return (
      <View key={line.id} style={[layout.row, styles.line]}>
        <Photo url={line.photoUrl} size={sizes.touchTarget} />
        <View style={styles.details}>
          <Text variant="label">{`${line.qty} × ${getName(line)}`}</Text>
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
});
