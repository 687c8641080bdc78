import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Button from "../components/Button";
import Sheet from "../components/Sheet";
import { colors } from "../theme";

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
    return (
      visible && (
        <NativeDateTimePicker
          mode={mode}
          value={value}
          onValueChange={(event, date) => onSelect(date)}
          onDismiss={onClose}
        />
      )
    );
  }
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <IosPicker mode={mode} value={value} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
