import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "./Button";
import TextField from "./form/TextField";

/** An optional note. It is a link until it is pressed or has text. */
export default function NoteField({ value, onChangeText }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(value !== "");

  if (!isOpen) {
    return (
      <Button
        variant="link"
        icon="create-outline"
        label={t("shop.addNote")}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
    );
  }
  return (
    <TextField
      label={t("shop.note")}
      value={value}
      onChangeText={onChangeText}
      autoFocus={value === ""}
      multiline
      maxLength={500}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
