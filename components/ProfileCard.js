import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "./Avatar";
import BrandGradient from "./BrandGradient";
import Card from "./Card";
import Icon from "./Icon";
import Text from "./Text";
import { usePalette } from "../state/store";
import { layout, spacing } from "../theme";

/** A person's initials, name and email on the brand gradient. With `onPress`, it opens their editor. */
export default function ProfileCard({ user: { name, email }, onPress }) {
  const { t } = useTranslation();
  const { primaryDark } = usePalette();

  return (
    <Card onPress={onPress} style={[layout.row, styles.card, { backgroundColor: primaryDark }]}>
      <BrandGradient />
      <Avatar name={name || email} size={64} fill="surface" />
      <View style={layout.fill}>
        <Text variant="title" color="onPrimary" numberOfLines={2}>
          {name || t("account.profile")}
        </Text>
        <Text variant="caption" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
          {email}
        </Text>
      </View>
      {onPress && <Icon name="create-outline" color="onPrimary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl, borderWidth: 0, overflow: "hidden" },
});
