import { useTranslation } from "react-i18next";

import IconButton from "../../components/IconButton";
import { showAlertSheet } from "../../state/alertSheet";

/** A header button that asks `question` before it calls `onConfirm`. */
export default function DeleteButton({ question, message, disabled, onConfirm }) {
  const { t } = useTranslation();

  async function confirmDeletion() {
    const alert = { title: question, message, confirmLabel: t("common.delete"), destructive: true };
    if (await showAlertSheet(alert)) onConfirm();
  }

  return <IconButton icon="trash-outline" label={t("common.delete")} disabled={disabled} onPress={confirmDeletion} />;
}
