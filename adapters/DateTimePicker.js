import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Button from "../components/Button";
import Sheet from "../components/Sheet";
import { colors } from "../theme";

/** Opens the dialog once. The library's component reopens it on every render, which resets the user's selection. */
function AndroidPicker({ mode, value, onSelect, onClose }) {
  const [initialValue] = useState(value);
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (event, date) => handleSelect(date),
      onDismiss: () => handleClose(),
    });
    return () => DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

function IosPicker({ mode, value, onSelect }) {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <>
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        themeVariant="light"
        accentColor={colors.primary}
        value={draftValue}
        onValueChange={(event, date) => setDraftValue(date)}
        style={styles.picker}
      />
      <Button label={t("common.done")} onPress={() => onSelect(draftValue)} />
    </>
  );
}

/** Asks for a `date` or a `time` while `visible`. `value` and the argument of `onSelect` are local `Date`s. */
export default function DateTimePicker({ visible, title, mode, value, onSelect, onClose }) {
  if (Platform.OS === "android") {
    return visible && <AndroidPicker mode={mode} value={value} onSelect={onSelect} onClose={onClose} />;
  }
  return (
    <Sheet visible={visible} title={title} hasOwnGestures onClose={onClose}>
      <IosPicker mode={mode} value={value} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
