import { useTranslation } from "react-i18next";

import { useApiList, useApiMutation, useApiQuery } from "./useApi";
import { useFormatters } from "./useFormatters";
import { api } from "../api/client";
import { queryClient } from "../api/queryClient";
import { useStore } from "../state/store";

const OPENING_STATUS_REFRESH_MS = 60_000;

export function useOutlets(options) {
  const storeId = useStore().id;
  return useApiList(
    "listOutlets",
    { storeId },
    { persist: true, staleTime: OPENING_STATUS_REFRESH_MS, refetchInterval: OPENING_STATUS_REFRESH_MS, ...options },
  );
}

export function useOutlet(outletId) {
  const select = ({ items }) => items.find(({ id }) => id === outletId);
  return useApiQuery("listOutlets", { storeId: useStore().id }, { persist: true, refetchOnMount: false, select });
}

export function useTimeZones() {
  return useApiList("listTimeZones", {}, { staleTime: Infinity });
}

function mergeOutlet(outlets, outlet) {
  const isListed = outlets.some(({ id }) => id === outlet.id);
  return isListed ? outlets.map((other) => (other.id === outlet.id ? outlet : other)) : [...outlets, outlet];
}

/** A mutation for an operation that takes `{outletId, ...body}` and returns the outlet, such as `updateOutlet`. */
export function useOutletAction(operationId) {
  const storeId = useStore().id;
  return useApiMutation({
    request: ({ outletId, ...body }) => api[operationId]({ storeId, id: outletId }, body),
    invalidates: ["listOutlets", "getStorefront"],
    onSuccess: (outlet) => {
      queryClient.setQueryData(
        ["listOutlets", { storeId }],
        (page) => page && { ...page, items: mergeOutlet(page.items, outlet) },
      );
    },
  });
}

export function describeOutletStatus(t, outlet) {
  if (!outlet.active) return t("header.inactive");
  if (outlet.paused) return t("header.paused");
  return t(outlet.openingStatus.open ? "header.open" : "header.closed");
}

/** Returns the `label` and `tone` of an outlet's badge, and a `description` that says when it next opens or closes. */
export function useOutletStatus(outlet) {
  const { active, paused, openingStatus, timeZone } = outlet;
  const { t } = useTranslation("staff");
  const { formatTime, formatDayAndTime } = useFormatters(timeZone);
  const { open, opensAt, closesAt } = openingStatus;
  const label = describeOutletStatus(t, outlet);

  if (!active) return { tone: "neutral", label, description: t("outletStatus.inactive") };
  if (paused) return { tone: "warning", label, description: t("outletStatus.paused") };
  if (open) {
    const description = closesAt ? t("outletStatus.openUntil", { time: formatTime(closesAt) }) : t("outletStatus.open");
    return { tone: "success", label, description };
  }
  const description = opensAt
    ? t("outletStatus.opensAt", { time: formatDayAndTime(opensAt) })
    : t("outletStatus.noHours");
  return { tone: "neutral", label, description };
}
