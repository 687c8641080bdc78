import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";
import { showAlertSheet } from "../state/alertSheet";

/** A header button that asks `question` before it calls `onConfirm`. */
export default function DeleteButton({ question, message, confirmLabel, onConfirm, ...buttonProps }) {
  const { t } = useTranslation();

  async function confirmDeletion() {
    const alert = { title: question, message, confirmLabel: confirmLabel ?? t("common.delete"), destructive: true };
    if (await showAlertSheet(alert)) onConfirm();
  }

  return <IconButton icon="trash-outline" label={t("common.delete")} onPress={confirmDeletion} {...buttonProps} />;
}
