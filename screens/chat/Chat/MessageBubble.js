import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../state/store";
import { removeUnsentMessage } from "../../../state/unsentMessages";
import { layout, radii, spacing } from "../../../theme";

const RECEIVED_APPEARANCE = { fill: "surface", border: "border", text: "text", caption: "textMuted" };
const SENT_APPEARANCE = { fill: "primary", text: "onPrimary", icon: "checkmark" };
const UNSENT_APPEARANCES = {
  sending: { ...SENT_APPEARANCE, icon: "time-outline", captionKey: "chat.sending" },
  failed: {
    fill: "dangerTint",
    border: "dangerBorder",
    text: "text",
    caption: "danger",
    icon: "alert-circle",
    captionKey: "chat.notSent",
  },
};

export default function MessageBubble({ message, isOwn, onResend }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatTime } = useFormatters();
  const appearance = isOwn ? (UNSENT_APPEARANCES[message.status] ?? SENT_APPEARANCE) : RECEIVED_APPEARANCE;
  const { fill, border = fill, text, caption = text, icon, captionKey } = appearance;

  return (
    <View style={isOwn ? styles.ownMessage : styles.receivedMessage}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          { backgroundColor: palette[fill], borderColor: palette[border] },
        ]}
      >
        <Text variant="input" color={text} selectable>
          {message.text}
        </Text>
        <View style={styles.caption}>
          <Text variant="caption" color={caption}>
            {captionKey ? t(captionKey) : formatTime(message.createdAt)}
          </Text>
          {icon && <Icon name={icon} size={14} color={caption} />}
        </View>
      </View>
      {message.status === "failed" && (
        <View style={layout.row}>
          <Button variant="mutedLink" label={t("common.delete")} onPress={() => removeUnsentMessage(message)} />
          <Button small variant="link" icon="refresh" label={t("common.retry")} onPress={() => onResend(message)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: "flex-end" },
  receivedMessage: { alignItems: "flex-start" },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  ownBubble: { borderBottomEndRadius: 6 },
  receivedBubble: { borderBottomStartRadius: 6 },
  caption: { flexDirection: "row", alignItems: "center", alignSelf: "flex-end", gap: spacing.xs },
});
