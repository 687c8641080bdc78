import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import PickerField from "./PickerField";
import { useItem } from "../../hooks/useItems";
import { useStore } from "../../state/store";
import { localizeName } from "../../utils/languages";
import Button from "../Button";
import ItemPickerSheet from "../ItemPickerSheet";

/** A react-hook-form field whose value is an item id, or null. `onSelect` also gets the chosen `ItemSummary`. */
export default function FormItemField({ control, name, label, outletId, required, onSelect, ...props }) {
  const { t } = useTranslation("staff");
  const { defaultLang } = useStore();
  const [isOpen, setIsOpen] = useState(false);
  const [pickedItem, setPickedItem] = useState(null);
  const { field, fieldState } = useController({ control, name, rules: { required: required && t("common.required") } });
  const isPicked = pickedItem?.id === field.value;
  const { data: savedItem } = useItem(isPicked ? undefined : field.value);
  const item = isPicked ? pickedItem : savedItem;

  function selectItem(selectedItem) {
    setPickedItem(selectedItem);
    field.onChange(selectedItem.id);
    onSelect?.(selectedItem);
  }

  return (
    <View>
      <PickerField
        label={label}
        valueText={item && localizeName(item.names, defaultLang)}
        placeholder={t("itemPicker.placeholder")}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {field.value && !required ? (
        <Button variant="link" label={t("common.clear")} onPress={() => field.onChange(null)} style={styles.clear} />
      ) : null}
      <ItemPickerSheet
        visible={isOpen}
        title={label}
        outletId={outletId}
        onSelect={selectItem}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: "flex-end" },
});
