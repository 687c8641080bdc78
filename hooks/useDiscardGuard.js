import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { showAlertSheet } from "../state/alertSheet";

export function confirmDiscard(t) {
  return showAlertSheet({
    title: t("common.discardTitle"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.keepEditing"),
    destructive: true,
  });
}

/** Asks before leaving a screen while `isDirty`. Returns a function that goes back without asking, as after a save. */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
