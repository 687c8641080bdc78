import { useState } from "react";
import { useTranslation } from "react-i18next";

import Badge from "../../../components/Badge";
import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SectionHeader from "../../../components/SectionHeader";
import Text from "../../../components/Text";

const COLLAPSED_PROBLEM_COUNT = 5;

/** Lists import errors or warnings by row and column. `count` covers the file, of which `problems` are the first. */
export default function ProblemList({ title, tone, problems, count }) {
  const { t } = useTranslation("staff");
  const [isExpanded, setIsExpanded] = useState(false);
  const shownProblems = isExpanded ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);

  if (problems.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} trailing={<Badge tone={tone} label={count} />} />
      <RowGroup>
        {shownProblems.map((problem, index) => (
          <ListRow
            key={index}
            leading={<Icon name={tone === "danger" ? "close-circle" : "alert-circle"} color={tone} />}
            title={[t("catalogImport.row", { row: problem.row }), problem.column].filter(Boolean).join(" · ")}
            subtitle={t(`catalogImport.problems.${problem.code}`, { replace: problem })}
          />
        ))}
        {shownProblems.length < problems.length && (
          <Button variant="link" label={t("catalogImport.showMore")} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
      {isExpanded && count > problems.length && (
        <Text variant="caption" color="textMuted" align="center">
          {t("catalogImport.truncated", { shownCount: problems.length })}
        </Text>
      )}
    </>
  );
}
