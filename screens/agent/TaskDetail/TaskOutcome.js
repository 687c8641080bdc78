import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import EmptyState from "../../../components/EmptyState";

function describeOutcome(taskState) {
  if (!taskState) return { illustration: "map", titleKey: "withdrawn", messageKey: "noActionMessage" };
  if (taskState.status === "delivered") {
    return { illustration: "success", titleKey: "delivered", messageKey: "deliveredMessage" };
  }
  return {
    illustration: taskState.returnRequired ? "delivery" : "map",
    titleKey: taskState.cancelled ? "cancelled" : "failed",
    messageKey: taskState.returnRequired ? "returnMessage" : "noActionMessage",
  };
}

/** How a task left the agent's route. `taskState` is undefined for one that staff gave to someone else. */
export default function TaskOutcome({ taskState }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const { illustration, titleKey, messageKey } = describeOutcome(taskState);

  return (
    <EmptyState
      illustration={illustration}
      title={t(`agent.outcome.${titleKey}`, { number: taskState?.orderNumber })}
      message={t(`agent.outcome.${messageKey}`)}
      actionLabel={t("agent.outcome.backToTasks")}
      onAction={() => navigation.goBack()}
      style={styles.outcome}
    />
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 0.7, justifyContent: "center" },
});
