import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";
import { answerAlertSheet, useAlertSheetStore } from "../state/alertSheet";
import { spacing } from "../theme";

const cancelAlert = () => answerAlertSheet(false);

/** Renders the alert that `showAlertSheet` asked for. */
export default function AlertSheet() {
  const { t } = useTranslation();
  const { alert, resolve } = useAlertSheetStore();

  // An open question belongs to its workspace, and must not reappear in the next one.
  useEffect(() => cancelAlert, []);

  if (!alert) return null;

  return (
    <Sheet visible={resolve !== null} title={alert.title} illustration={alert.illustration} onClose={cancelAlert}>
      {alert.message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {alert.message}
        </Text>
      ) : null}
      <Button
        label={alert.confirmLabel}
        variant={alert.destructive ? "danger" : "primary"}
        onPress={() => answerAlertSheet(true)}
      />
      <Button label={alert.cancelLabel ?? t("common.cancel")} variant="mutedLink" onPress={cancelAlert} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
