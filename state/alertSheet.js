import { create } from "zustand";

export const useAlertSheetStore = create(() => ({ alert: null, resolve: null }));

/**
 * Shows the alert sheet, and resolves to whether the user confirmed.
 *
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, destructive?: boolean,
 *   illustration?: string}} alert
 * @returns {Promise<boolean>}
 */
export function showAlertSheet(alert) {
  answerAlertSheet(false);
  return new Promise((resolve) => useAlertSheetStore.setState({ alert, resolve }));
}

export function answerAlertSheet(isConfirmed) {
  useAlertSheetStore.getState().resolve?.(isConfirmed);
  useAlertSheetStore.setState({ resolve: null });
}
