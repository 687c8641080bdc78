import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "./Badge";
import ChoiceRow from "./ChoiceRow";
import Divider from "./Divider";
import { FieldMessage } from "./form/FieldFrame";
import SectionHeader from "./SectionHeader";
import { useFormatters } from "../hooks/useFormatters";
import { listSelectedOptions, toggleOption } from "../utils/itemOptions";

function describeSelectionRange(t, { minSelections, maxSelections }) {
  if (maxSelections === 1) return t(minSelections === 1 ? "shop.chooseOne" : "shop.optional");
  const maxLabel = t("shop.chooseUpTo", { max: maxSelections });
  return minSelections > 0 ? `${t("shop.chooseAtLeast", { min: minSelections })} · ${maxLabel}` : maxLabel;
}

function OptionGroup({ group, value, onChange, showsErrors }) {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatters();
  const selectedCount = listSelectedOptions([group], value).length;
  const hasError = showsErrors && selectedCount < group.minSelections;
  const isAtMaximum = group.maxSelections > 1 && selectedCount >= group.maxSelections;

  return (
    <View>
      <SectionHeader
        title={formatName(group.names)}
        trailing={
          <Badge tone={hasError ? "danger" : "neutral"} label={describeSelectionRange(t, group)} style={styles.badge} />
        }
      />
      <FieldMessage error={hasError && t("shop.choiceRequired")} />
      {group.options.map((option, index) => {
        const isSelected = value.includes(option.id);
        const isDisabled = isAtMaximum && !isSelected;
        return (
          <Fragment key={option.id}>
            {index > 0 && <Divider />}
            <ChoiceRow
              title={formatName(option.names)}
              subtitle={option.priceMinor > 0 && `+${formatMoney(option.priceMinor)}`}
              multiple={group.maxSelections > 1 || group.minSelections === 0}
              selected={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(toggleOption(group, value, option.id))}
              style={isDisabled && styles.disabled}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

/** An item's option groups. `value` is the selected option ids; `showsErrors` marks groups that lack a selection. */
export default function OptionGroups({ groups, ...groupProps }) {
  return groups.map((group) => <OptionGroup key={group.id} group={group} {...groupProps} />);
}

const styles = StyleSheet.create({
  badge: { maxWidth: "60%" },
  disabled: { opacity: 0.45 },
});
