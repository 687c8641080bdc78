import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ROLE_APPEARANCES } from "./roles";
import Avatar from "../../components/Avatar";
import Badge from "../../components/Badge";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import Touchable from "../../components/Touchable";
import { useOutlet } from "../../hooks/useOutlets";
import { useMembership } from "../../state/store";
import { layout, spacing } from "../../theme";
import { getDisplayName } from "../../utils/displayName";

export default function MemberRow({ member }) {
  const { t } = useTranslation("staff");
  const navigation = useNavigation();
  const isCurrentUser = useMembership().id === member.id;
  const { data: outlet } = useOutlet(member.outletId);
  const { icon, tone } = ROLE_APPEARANCES[member.role];
  const name = getDisplayName(member);

  return (
    <Touchable onPress={() => navigation.navigate("Member", { memberId: member.id })} style={[layout.row, styles.row]}>
      <Avatar name={name} />
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {isCurrentUser ? t("team.you", { name }) : name}
        </Text>
        <View style={styles.badges}>
          <Badge tone={tone} icon={icon} label={t(`team.roles.${member.role}`)} />
          {outlet && <Badge label={outlet.name} />}
          {!member.outletId && <Badge label={t("team.wholeStore")} />}
          {member.status === "invited" && <Badge tone="warning" label={t("team.invited")} />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
