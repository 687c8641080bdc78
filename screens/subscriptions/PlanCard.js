import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PlanHeading from "./PlanHeading";
import Badge from "../../components/Badge";
import Card from "../../components/Card";
import { layout } from "../../theme";

export default function PlanCard({ plan, onPress }) {
  const { t } = useTranslation("staff");

  return (
    <Card onPress={onPress}>
      <PlanHeading plan={plan} usualPriceMinor={plan.itemPriceMinor} />
      <View style={layout.wrappingRow}>
        <Badge
          tone="primary"
          icon="people-outline"
          label={t("plans.subscriberCount", { count: plan.subscriberCount })}
        />
        {!plan.active && <Badge icon="lock-closed-outline" label={t("plans.closed")} />}
        {!plan.itemId && <Badge tone="danger" label={t("plans.itemDeleted")} />}
      </View>
    </Card>
  );
}
