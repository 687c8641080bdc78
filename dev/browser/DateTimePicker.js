import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import { colors, fonts, radii, spacing } from "../../theme";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const INPUT_STYLE = {
  padding: spacing.card,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  font: `16px ${fonts.regular}`,
};

function BrowserPicker({ title, mode, value, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState(format(value, INPUT_PATTERNS[mode]));

  return (
    <>
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t("common.done")}
        disabled={!text}
        onPress={() => onSelect(parse(text, INPUT_PATTERNS[mode], value))}
      />
    </>
  );
}

export default function DateTimePicker({ visible, onClose, ...pickerProps }) {
  return (
    <Sheet visible={visible} title={pickerProps.title} onClose={onClose}>
      <BrowserPicker {...pickerProps} />
    </Sheet>
  );
}
