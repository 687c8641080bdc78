import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "../../../components/Chip";
import { layout, sizes } from "../../../theme";

export default function ViewChips({ viewName, agentCount, onChange }) {
  const { t } = useTranslation("staff");

  return (
    <View style={[layout.wrappingRow, layout.fill, styles.chips]}>
      <Chip label={t("delivery.map")} selected={viewName === "map"} onPress={() => onChange("map")} />
      <Chip
        label={t("agents.title")}
        count={agentCount}
        selected={viewName === "agents"}
        onPress={() => onChange("agents")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { alignContent: "center", minHeight: sizes.touchTarget },
});
