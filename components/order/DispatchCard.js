import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AgentPickerSheet from "./AgentPickerSheet";
import { useAssignAgent } from "../../hooks/useAgents";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, layout, spacing } from "../../theme";
import Button from "../Button";
import Card from "../Card";
import ListRow from "../ListRow";

/** An unassigned task with its two ways to get an agent. `urgent` tints it. Other props go to its `ListRow`. */
export default function DispatchCard({ task, outletId, pickupPoint, urgent, style, ...rowProps }) {
  const { t } = useTranslation("staff");
  const isOnline = useIsOnline();
  const assignment = useAssignAgent();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card style={[urgent && styles.urgent, style]}>
      <ListRow
        icon={urgent ? "alert-circle-outline" : "person-add-outline"}
        tone={urgent ? "warning" : "primary"}
        unpadded
        {...rowProps}
      />
      <View style={layout.wrappingRow}>
        <Button
          small
          variant="secondary"
          label={t("delivery.choose")}
          onPress={() => setIsPickerOpen(true)}
          style={styles.chooseButton}
        />
        <Button
          small
          variant={urgent ? "primary" : "tint"}
          icon="flash"
          label={t("delivery.autoDispatch")}
          dimmed={!isOnline}
          loading={assignment.isPending}
          onPress={() => assignment.mutate({ orderId: task.orderId })}
          style={styles.dispatchButton}
        />
      </View>
      <AgentPickerSheet
        visible={isPickerOpen}
        task={task}
        outletId={outletId}
        pickupPoint={pickupPoint}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  urgent: { borderColor: colors.warningBorder, backgroundColor: `${colors.warningTint}59` },
  chooseButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  dispatchButton: { flexGrow: 4, paddingHorizontal: 12 },
});
