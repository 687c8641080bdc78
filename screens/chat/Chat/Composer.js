import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "../../../components/Chip";
import HorizontalScroller from "../../../components/HorizontalScroller";
import IconButton from "../../../components/IconButton";
import Text from "../../../components/Text";
import TextInput from "../../../components/TextInput";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useFormatters } from "../../../hooks/useFormatters";
import { colors, radii, sizes, spacing } from "../../../theme";
import { playTapHaptic } from "../../../utils/haptics";

const MAX_MESSAGE_LENGTH = 2000;
const MIN_COUNTED_LENGTH = 1800;

export default function Composer({ quickReplies, onSend }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [typedText, setTypedText] = useState("");
  const text = typedText.trim();
  // The input has no `maxLength`, which would truncate pasted text without a message.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  useDiscardGuard(text !== "");

  function sendText() {
    playTapHaptic();
    onSend(text);
    setTypedText("");
  }

  return (
    <>
      {quickReplies && !typedText && (
        <HorizontalScroller>
          {quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => setTypedText(reply)} />
          ))}
        </HorizontalScroller>
      )}
      {text.length >= MIN_COUNTED_LENGTH && (
        <Text variant="captionStrong" color={isTooLong ? "danger" : "textMuted"} style={styles.counter}>
          {`${formatNumber(text.length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          value={typedText}
          onChangeText={setTypedText}
          numberOfLines={typedText ? undefined : 1}
          style={styles.input}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t("chat.send")}
          disabled={!text || isTooLong}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: "flex-end" },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
});
