import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "../../../components/Chip";
import { useStore } from "../../../state/store";
import { layout } from "../../../theme";

export default function ViewChips({ viewName, agentCount, onChange }) {
  const { t } = useTranslation("staff");
  const context = useStore().fulfillmentType;

  return (
    <View style={[layout.wrappingRow, layout.fill]}>
      <Chip label={t("delivery.map")} selected={viewName === "map"} onPress={() => onChange("map")} />
      <Chip
        label={t("agents.title", { context })}
        count={agentCount}
        selected={viewName === "agents"}
        onPress={() => onChange("agents")}
      />
    </View>
  );
}
