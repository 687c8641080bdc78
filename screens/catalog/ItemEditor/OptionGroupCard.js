import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import FormMoneyField from "../../../components/form/FormMoneyField";
import FormTextField from "../../../components/form/FormTextField";
import IconButton from "../../../components/IconButton";
import ListRow from "../../../components/ListRow";
import Stepper from "../../../components/Stepper";
import { useHasLargeText } from "../../../hooks/useHasLargeText";
import { useStore } from "../../../state/store";
import { layout, spacing } from "../../../theme";
import { fillMissingNames } from "../languageNames";

const MAX_OPTION_COUNT = 50;

function buildEmptyOption(langs) {
  return { names: fillMissingNames({}, langs), priceMinor: 0 };
}

export function buildEmptyGroup(langs) {
  return { names: fillMissingNames({}, langs), minSelections: 0, maxSelections: 1, options: [buildEmptyOption(langs)] };
}

export default function OptionGroupCard({ control, name, onRemove }) {
  const { t } = useTranslation("staff");
  const { langs, defaultLang } = useStore();
  const hasLargeText = useHasLargeText();
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.options`, keyName: "key" });
  const { value: minSelections, onChange: setMin } = useController({ control, name: `${name}.minSelections` }).field;
  const { value: maxSelections, onChange: setMax } = useController({ control, name: `${name}.maxSelections` }).field;

  function changeMinimum(count) {
    setMin(count);
    setMax(Math.max(count, maxSelections));
  }

  function changeMaximum(count) {
    setMax(count);
    setMin(Math.min(count, minSelections));
  }

  function removeOption(index) {
    changeMaximum(Math.min(maxSelections, fields.length - 1));
    remove(index);
  }

  const renderLimit = (label, subtitle, stepperProps) => (
    <ListRow
      title={label}
      subtitle={subtitle}
      trailing={<Stepper label={label} max={fields.length} {...stepperProps} />}
      style={styles.limit}
    />
  );

  return (
    <Card>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name={`${name}.names.${defaultLang}`}
          label={t("optionGroups.groupName")}
          placeholder={t("optionGroups.groupExample")}
          required
          style={layout.fill}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("optionGroups.removeGroup")}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <Divider />
      {fields.map(({ key }, index) => (
        <View key={key} style={styles.row}>
          <View style={[layout.fill, hasLargeText ? layout.stack : styles.row]}>
            <FormTextField
              control={control}
              name={`${name}.options.${index}.names.${defaultLang}`}
              label={t("optionGroups.choice", { number: index + 1 })}
              required
              style={!hasLargeText && layout.fill}
            />
            <FormMoneyField
              control={control}
              name={`${name}.options.${index}.priceMinor`}
              label={t("optionGroups.extraPrice")}
              required
              style={!hasLargeText && styles.price}
            />
          </View>
          <IconButton
            variant="plain"
            icon="close-circle-outline"
            label={t("optionGroups.removeChoice", { number: index + 1 })}
            disabled={fields.length === 1}
            onPress={() => removeOption(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          small
          variant="tint"
          icon="add"
          label={t("optionGroups.addChoice")}
          onPress={() => append(buildEmptyOption(langs))}
        />
      )}
      <Divider />
      <View>
        {renderLimit(
          t("optionGroups.atLeast"),
          t(minSelections > 0 ? "optionGroups.required" : "itemEditor.optional"),
          {
            value: minSelections,
            onChange: changeMinimum,
          },
        )}
        {renderLimit(t("optionGroups.atMost"), null, { value: maxSelections, min: 1, onChange: changeMaximum })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  price: { width: 96 },
  // Level with the input, which sits below its label.
  removeButton: { marginTop: 30, marginHorizontal: -spacing.sm },
  limit: { paddingVertical: spacing.xs },
});
