import { useTranslation } from "react-i18next";

import { useApiMutation } from "./useApi";
import { api } from "../api/client";
import { useAdapters } from "../state/adapters";
import { useStore } from "../state/store";

/** Prints the receipt of `order`, or shares it as a PDF file. */
export function useReceipt(order) {
  const { t } = useTranslation("staff");
  const { printer } = useAdapters();
  const storeId = useStore().id;
  const request = () => api.getReceipt({ storeId, id: order.id });
  const printing = useApiMutation({ request, onSuccess: ({ html }) => printer.printHtml(html) });
  const sharing = useApiMutation({
    request,
    onSuccess: ({ html }) => printer.sharePdf(html, t("receipt.fileName", { number: order.number })),
  });

  return { printReceipt: () => printing.mutate(), shareReceipt: () => sharing.mutate() };
}
