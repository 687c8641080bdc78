import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Notice from "../../../components/Notice";
import { useCustomerCounts } from "../../../hooks/useCustomers";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";

const COUNT_DELAY_MS = 400;

function describeCounts(t, { data: counts, error, isPaused }) {
  if (counts) return t("segments.counts", { count: counts.customerCount, optedInCount: counts.optedInCount });
  if (error?.status === 422) return t("segments.invalidFilters");
  return t(error || isPaused ? "segments.countUnavailable" : "segments.counting");
}

export default function MemberCount({ control }) {
  const { t } = useTranslation("staff");
  const query = useCustomerCounts(useDebouncedValue(useWatch({ control, name: "filters" }), COUNT_DELAY_MS));

  return (
    <View aria-live="polite">
      <Notice tone={query.error ? "warning" : "primary"} icon="people-outline" message={describeCounts(t, query)} />
    </View>
  );
}
