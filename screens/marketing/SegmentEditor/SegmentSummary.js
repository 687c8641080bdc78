import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import IntroCard from "../../../components/IntroCard";
import { useFilterLabels } from "../useSegmentFilters";

/** The unsaved name and filters in words. */
export default function SegmentSummary({ control }) {
  const { t } = useTranslation("staff");
  const listFilterLabels = useFilterLabels();
  const { name, filters } = useWatch({ control });

  return (
    <IntroCard
      illustration="mail"
      title={name.trim() || t("segments.introTitle")}
      message={listFilterLabels(filters).join(" · ") || t("segments.hint")}
    />
  );
}
