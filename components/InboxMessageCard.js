import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "./Badge";
import Card from "./Card";
import Photo from "./Photo";
import Text from "./Text";
import { useStore } from "../state/store";
import { layout, sizes } from "../theme";

export default function InboxMessageCard({ title, body, timeText, isUnread, hasLink, onPress }) {
  const { t } = useTranslation();
  const { logoUrl } = useStore();

  return (
    <Card onPress={hasLink ? onPress : undefined}>
      <View style={layout.row}>
        <Photo url={logoUrl} size={sizes.touchTarget} />
        <View style={layout.fill}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {timeText}
          </Text>
        </View>
        {isUnread && <Badge tone="primary" label={t("inbox.new")} />}
      </View>
      {body ? <Text>{body}</Text> : null}
      {hasLink && (
        <Text variant="label" color="primaryDark">
          {t("inbox.open")}
        </Text>
      )}
    </Card>
  );
}
