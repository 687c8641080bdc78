import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Avatar from "../../../components/Avatar";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import Text from "../../../components/Text";
import { layout } from "../../../theme";

export default function ProfileCard({ user, onPress }) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={layout.row}>
      <Avatar name={user.name || user.email} size={64} />
      <View style={layout.fill}>
        <Text variant="title" numberOfLines={2}>
          {user.name || t("account.profile")}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <Icon name="create-outline" color="primaryDark" />
    </Card>
  );
}
