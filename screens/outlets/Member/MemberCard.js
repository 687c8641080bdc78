import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "sonner-native";

import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import CallButton from "../../../components/CallButton";
import Card from "../../../components/Card";
import Text from "../../../components/Text";
import { useFormatters } from "../../../hooks/useFormatters";
import { useMemberAction } from "../../../hooks/useMembers";
import { layout } from "../../../theme";
import { getDisplayName } from "../../../utils/displayName";

export default function MemberCard({ member }) {
  const { t } = useTranslation("staff");
  const { formatDayAndTime } = useFormatters();
  const resendInvite = useMemberAction("resendInvite", { onSuccess: () => toast.success(t("team.inviteSent")) });
  const isInvited = member.status === "invited";

  return (
    <Card>
      <View style={layout.row}>
        <Avatar name={getDisplayName(member)} size={56} />
        <View style={layout.fill}>
          <Text variant="heading">{member.name || t(`team.roles.${member.role}`)}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {member.email}
          </Text>
          {isInvited && (
            <Text variant="captionStrong" color="warning">
              {t("team.invitedAt", { time: formatDayAndTime(member.invitedAt) })}
            </Text>
          )}
        </View>
        <CallButton phone={member.phone} />
      </View>
      {isInvited && (
        <Button
          small
          variant="tint"
          icon="mail-outline"
          label={t("team.resend")}
          loading={resendInvite.isPending}
          onPress={() => resendInvite.mutate({ memberId: member.id })}
        />
      )}
    </Card>
  );
}
