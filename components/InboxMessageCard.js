import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "./Badge";
import Card from "./Card";
import Icon from "./Icon";
import Illustration from "./Illustration";
import Photo from "./Photo";
import Text from "./Text";
import { colors, layout, radii, spacing } from "../theme";
import { bannerGradients } from "../theme/bannerGradients";

const PICTURE_SIZE = 72;
const APPEARANCES = {
  news: { gradient: bannerGradients.peach, illustration: "campaigns" },
  subscription: { gradient: bannerGradients.sky, illustration: "subscriptions" },
};

/** `topic` is a key of `APPEARANCES`. `photoUrl` replaces the topic's illustration. */
export default function InboxMessageCard({
  title,
  body,
  timeText,
  topic = "news",
  photoUrl,
  isUnread,
  hasLink,
  onPress,
}) {
  const { t } = useTranslation();
  const { gradient, illustration } = APPEARANCES[topic];

  return (
    <Card onPress={hasLink ? onPress : undefined} style={styles.card}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[layout.row, styles.section]}
      >
        <View style={styles.headline}>
          {isUnread && <Badge tone="primary" label={t("inbox.new")} style={styles.badge} />}
          <Text variant="title">{title}</Text>
        </View>
        {photoUrl ? (
          <Photo url={photoUrl} size={PICTURE_SIZE} style={styles.photo} />
        ) : (
          <Illustration name={illustration} size={PICTURE_SIZE} />
        )}
      </LinearGradient>
      <View style={styles.section}>
        {body ? <Text>{body}</Text> : null}
        <View style={layout.tightRow}>
          <Text variant="caption" color="textMuted" style={layout.fill}>
            {timeText}
          </Text>
          {hasLink && (
            <>
              <Text variant="label" color="primaryDark">
                {t("inbox.open")}
              </Text>
              <Icon name="arrow-forward" size={18} color="primaryDark" />
            </>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  section: { gap: spacing.sm, padding: spacing.card },
  headline: { flex: 1, gap: spacing.sm },
  badge: { alignSelf: "flex-start", backgroundColor: colors.surface },
  photo: { borderRadius: radii.card, borderWidth: 3, borderColor: colors.surface, transform: [{ rotate: "4deg" }] },
});
